import { useEffect } from 'react';

import { useDatabase } from '../../hooks/useDatabase';
import { refreshStaleToursGradually } from '../../services/sync/staleTours';
import { RemoteDeletionDialog } from './RemoteDeletionDialog';
import { useSyncScheduler } from './useSyncScheduler';

export function SyncController() {
  const database = useDatabase();
  useSyncScheduler();

  // A kill during a pull leaves tours whose distance and line are not yet derived.
  useEffect(() => {
    refreshStaleToursGradually(database).catch((error) =>
      console.warn('refreshStaleToursGradually failed at start-up.', error),
    );
  }, [database]);

  return <RemoteDeletionDialog />;
}
