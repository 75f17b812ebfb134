import type { Database } from '../../db/database';
import { patchRecords, writeRecords } from '../../db/recordWriter';
import { dismissRemoteDeletion, type RemoteDeletion } from '../../db/remoteDeletions';

export function answerRemoteDeletions(
  database: Database,
  deletions: readonly RemoteDeletion[],
  choice: 'restore' | 'dismiss',
): Promise<void> {
  return writeRecords(database, async (transaction) => {
    for (const deletion of deletions) {
      const patches = { [deletion.collection]: [{ id: deletion.id, deleted: false }] };
      if (choice === 'restore') await patchRecords(transaction, patches);
      await dismissRemoteDeletion(transaction, deletion);
    }
  });
}
