import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDatabase } from '../../hooks/useDatabase';
import { useDevice } from '../../hooks/useDevice';
import { navigationRef } from '../../navigation/navigationRef';
import { purgeExpiredRecords } from '../../services/cleanup';

/** The purge reads every row, so it waits until the first screen has loaded its data. */
const CLEANUP_DELAY_MS = 3000;

function useOpenedFiles(): void {
  const { files } = useDevice();
  useEffect(() => {
    let pendingUri: string | null = null;

    // A file can launch the app. It waits for the navigator, and for Sign-in, which resets the stack.
    function openPendingFile(): void {
      if (!pendingUri || !navigationRef.isReady()) return;
      if (navigationRef.getCurrentRoute()?.name === 'SignIn') return;
      const fileUri = pendingUri;
      pendingUri = null;
      navigationRef.dispatch(StackActions.push('Import', { fileUri }));
    }

    const unsubscribeFunctions = [
      navigationRef.addListener('ready', openPendingFile),
      navigationRef.addListener('state', openPendingFile),
      files.subscribeToOpenedFiles((uri) => {
        pendingUri = uri;
        openPendingFile();
      }),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [files]);
}

function useStartupCleanup(): void {
  const database = useDatabase();
  const { files } = useDevice();
  useEffect(() => {
    const warn = (error: unknown) => console.warn('Start-up cleanup failed', error);
    try {
      files.deleteOutgoingFiles();
    } catch (error) {
      warn(error);
    }
    const timeoutId = setTimeout(() => purgeExpiredRecords(database).catch(warn), CLEANUP_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [database, files]);
}

/** Opens files from other apps in Import, and removes old exports and expired tombstones. */
export function TransferController() {
  useOpenedFiles();
  useStartupCleanup();
  return null;
}
