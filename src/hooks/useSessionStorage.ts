import { useMemo } from 'react';

import type { SessionStorage } from '../stores/sessionStore';
import { useDatabase } from './useDatabase';
import { useDevice } from './useDevice';

export function useSessionStorage(): SessionStorage {
  const database = useDatabase();
  const { tokenStorage } = useDevice();
  return useMemo(() => ({ database, tokenStorage }), [database, tokenStorage]);
}
