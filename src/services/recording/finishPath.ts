import type { Transaction } from '../../db/database';
import { listStoredFixes } from '../../db/recording';
import { getRoute } from '../../db/recordReader';
import { refreshTour } from '../../db/tourSummaries';
import { getFinalFix } from '../../domain/recording/fixFilter';
import { splitRecordedPath } from '../../domain/recording/pathSplit';
import type { Recording } from '../../domain/recording/recording';
import { storeLegs } from '../legs';
import { appendFix } from './appendFix';

/** Ends the path at the latest fix, splits it at the places that it passed, and derives the line. */
export async function finishPath(
  transaction: Transaction,
  recording: Recording,
  createId: () => string,
): Promise<void> {
  const finalFix = getFinalFix(recording.filter, recording.detail);
  if (finalFix) await appendFix(transaction, recording, finalFix, createId());

  const recordedIds = new Set((await listStoredFixes(transaction)).map((fix) => fix.waypointId));
  const storedLegs = await getRoute(transaction, recording.tourId);
  const legs = splitRecordedPath(storedLegs, recordedIds);
  await storeLegs(transaction, recording.tourId, legs);
  await refreshTour(transaction, recording.tourId);
}
