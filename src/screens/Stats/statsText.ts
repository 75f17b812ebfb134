import type { Totals } from '../../domain/stats/totals';
import { formatCount, formatNumber } from '../../format/numbers';

const EQUATOR_LENGTH_M = 40_075_017;
const MARATHON_LENGTH_M = 42_195;

/** A line never breaks between a number and its noun. */
export function formatTotalCounts({ tourCount, dayCount, placeCount }: Totals): string {
  return [
    formatCount(tourCount, 'tour'),
    formatCount(dayCount, 'day'),
    formatCount(placeCount, 'place'),
  ]
    .map((count) => count.replace(' ', '\u00a0'))
    .join(' · ');
}

/** Compares a distance with one that people can picture. */
export function describeDistance(distanceM: number): string {
  const lapCount = distanceM / EQUATOR_LENGTH_M;
  const marathonCount = Math.floor(distanceM / MARATHON_LENGTH_M);
  if (lapCount >= 1.05) return `${formatNumber(lapCount, 1)} times around the Earth`;
  if (lapCount >= 0.995) return 'Once around the Earth';
  if (lapCount >= 0.05) return `${formatNumber(lapCount * 100)}% of the way around the Earth`;
  if (marathonCount >= 1) return `As far as ${formatCount(marathonCount, 'marathon')}`;
  return distanceM > 0 ? 'The first stretch of many' : 'Add places to a tour to see its distance';
}
