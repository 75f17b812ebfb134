import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync as loadFonts } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';

import { fontAssets } from '../config/theme';
import type { Database } from '../db/database';
import { useSettingsStore } from '../stores/settingsStore';

interface StartupState {
  /** Null until the first screen has everything that it needs. */
  database: Database | null;
  hasFailed: boolean;
}

async function startApp(openDatabase: () => Promise<Database>): Promise<StartupState> {
  // Only the database is essential: the app is usable with system fonts and default settings.
  const [opening] = await Promise.allSettled([
    openDatabase(),
    loadFonts({ ...fontAssets, ...MaterialCommunityIcons.font }),
    useSettingsStore.persist.rehydrate(),
  ]);
  if (opening.status === 'fulfilled') return { database: opening.value, hasFailed: false };
  console.error('openDatabase failed.', opening.reason);
  return { database: null, hasFailed: true };
}

export function useStartup(
  openDatabase: () => Promise<Database>,
): StartupState & { retry: () => Promise<void> } {
  const [state, setState] = useState<StartupState>({ database: null, hasFailed: false });
  const start = useCallback(() => startApp(openDatabase).then(setState), [openDatabase]);
  useEffect(() => void start(), [start]);
  return { ...state, retry: start };
}
