import type { DistanceUnit } from '../../config/settings';
import type { RecordingDetail } from '../../domain/recording/fix';
import { formatDuration, formatNumber } from '../../format/numbers';
import { formatShortDistance } from '../../format/shortDistance';

export function formatInterval(intervalS: number): string {
  return intervalS < 60 ? `${formatNumber(intervalS)} s` : formatDuration(intervalS * 1000);
}

export function describeDetail(
  { intervalS, minMoveM }: RecordingDetail,
  unit: DistanceUnit,
): string {
  return `A point every ${formatInterval(intervalS)}, at least ${formatShortDistance(minMoveM, unit)} apart.`;
}
