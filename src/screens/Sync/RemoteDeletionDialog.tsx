import { useQuery } from '@tanstack/react-query';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { listRemoteDeletions, REMOTE_DELETIONS_TOPIC } from '../../db/remoteDeletions';
import { formatCount } from '../../format/numbers';
import { useDatabase } from '../../hooks/useDatabase';
import { useWriteAction } from '../../hooks/useWriteAction';
import { answerRemoteDeletions } from '../../services/sync/remoteDeletions';

/** Offers to restore what another device deleted while this one had unsent edits to it. */
export function RemoteDeletionDialog() {
  const database = useDatabase();
  const { data: deletions = [] } = useQuery({
    queryKey: [REMOTE_DELETIONS_TOPIC],
    queryFn: () => listRemoteDeletions(database),
  });
  const answer = useWriteAction(
    (choice: 'restore' | 'dismiss') => answerRemoteDeletions(database, deletions, choice),
    { failureMessage: 'Couldn’t save that. Please try again.' },
  );

  const [first] = deletions;
  if (!first) return null;
  const otherCount = deletions.length - 1;
  const message =
    otherCount === 0
      ? `“${first.name}” was deleted before your changes to it were synced. Restore it to get it back, with your changes.`
      : `“${first.name}” and ${formatCount(otherCount, 'other')} were deleted before your changes to them were synced. Restore them to get them back, with your changes.`;

  return (
    <ConfirmDialog
      isOpen
      title="Deleted on another device"
      message={message}
      confirmLabel="Restore"
      cancelLabel="Leave in Recently deleted"
      isLoading={answer.isPending}
      onConfirm={() => void answer.run('restore')}
      onCancel={() => void answer.run('dismiss')}
    />
  );
}
