import type { Transaction } from '../../db/database';
import { linkFixToWaypoint, listStoredFixes } from '../../db/recording';
import { getRoute } from '../../db/recordReader';
import { refreshTour } from '../../db/tourSummaries';
import type { Fix } from '../../domain/recording/fix';
import { filterLateFixes } from '../../domain/recording/fixFilter';
import type { Recording } from '../../domain/recording/recording';
import { locateWaypoint } from '../../domain/route/route';
import { insertWaypoints } from '../waypoints';
import { toPathPoint } from './appendFix';

/** Fits fixes that are older than the last stored one into the gaps between its waypoints. */
export async function insertLateFixes(
  transaction: Transaction,
  { tourId, detail }: Recording,
  lateFixes: readonly Fix[],
  createId: () => string,
): Promise<void> {
  const storedFixes = await listStoredFixes(transaction);
  for (const [index, after] of storedFixes.entries()) {
    const before = storedFixes[index - 1] ?? null;
    const gapFixes = lateFixes.filter(
      ({ timestampMs }) =>
        timestampMs > (before?.timestampMs ?? 0) && timestampMs < after.timestampMs,
    );
    const fixes = filterLateFixes(before, gapFixes, after, detail).map((fix) => ({
      ...fix,
      waypointId: createId(),
    }));
    if (fixes.length === 0) continue;

    const legs = await getRoute(transaction, tourId);
    const neighbor = locateWaypoint(legs, (before ?? after).waypointId);
    // The user has cleared this part of the path meanwhile.
    if (!neighbor) continue;
    const waypointCount = neighbor.waypointIndex + (before ? 1 : 0);
    await insertWaypoints(
      transaction,
      { tourId, leg: legs[neighbor.legIndex]!, waypointCount },
      fixes.map((fix) => toPathPoint(fix.waypointId, fix)),
    );
    for (const fix of fixes) await linkFixToWaypoint(transaction, fix);
  }
  await refreshTour(transaction, tourId);
}
