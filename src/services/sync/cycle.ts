import { pullChanges } from './pull';
import { pushOutbox, resendPendingPush } from './push';
import { SyncApiError } from './syncApi';
import type { SyncContext } from './syncContext';
import { runWithSyncLock } from './syncLock';

const MAX_ATTEMPT_COUNT = 10;

/**
 * Pulls, then pushes. The server accepts a push only from a device that has pulled everything, so
 * the device has always seen and merged what it overwrites.
 */
export function runSyncCycle(context: SyncContext): Promise<void> {
  return runWithSyncLock(context.database, async () => {
    await resendPendingPush(context);
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
      await pullChanges(context);
      if (await pushOutbox(context)) return;
    }
    throw new SyncApiError(409);
  });
}
