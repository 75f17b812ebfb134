import type { DistanceUnit } from '../config/settings';
import { formatDistance, formatNumber } from './numbers';

const METERS_PER_YARD = 0.9144;

/** A radius or step: "200 m" or "220 yd", and from 1 km on in the long unit. */
export function formatShortDistance(distanceM: number, unit: DistanceUnit): string {
  if (distanceM >= 1000) return formatDistance(distanceM, unit);
  if (unit === 'km') return `${formatNumber(distanceM)} m`;
  return `${formatNumber(Math.round(distanceM / METERS_PER_YARD / 5) * 5)} yd`;
}
