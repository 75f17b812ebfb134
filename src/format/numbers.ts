import type { DistanceUnit } from '../config/settings';
import { getNumberFormatter } from './intl';

const METERS_PER_UNIT: Record<DistanceUnit, number> = { km: 1000, mi: 1609.344 };

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return getNumberFormatter({ maximumFractionDigits }).format(value);
}

/** The noun alone: "place" or "places". */
export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 place", "1,940 waypoints". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${pluralizeNoun(count, singular, plural)}`;
}

function convertDistance(distanceM: number, unit: DistanceUnit): number {
  return distanceM / METERS_PER_UNIT[unit];
}

/** The number alone, with one decimal below 100: "74.4", "1,082". */
export function formatDistanceValue(distanceM: number, unit: DistanceUnit): string {
  const value = convertDistance(distanceM, unit);
  return formatNumber(value, value < 100 ? 1 : 0);
}

export function formatDistance(distanceM: number, unit: DistanceUnit): string {
  return `${formatDistanceValue(distanceM, unit)} ${unit}`;
}

/** The two largest units: "45 min", "3 h 35 min", "2 d 4 h". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.floor(durationMs / 60_000));
  const days = Math.floor(totalMinutes / 1440);
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;
  if (days > 0) return hours > 0 ? `${days} d ${hours} h` : `${days} d`;
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  return `${minutes} min`;
}
