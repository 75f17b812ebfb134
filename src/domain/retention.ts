import { millisecondsInDay } from 'date-fns/constants';

import type { Instant } from './records';

/** How long a deleted record can be restored. */
export const RETENTION_DAYS = 90;

/** Tombstones older than the returned instant have expired. */
export function getRetentionCutoff(nowMs: number): Instant {
  return new Date(nowMs - RETENTION_DAYS * millisecondsInDay).toISOString();
}

/** A tombstone can be dated in the future, when the record came from a clock that was ahead. */
export function getRemainingDayCount(deletedAt: Instant, nowMs: number): number {
  const ageDays = Math.floor((nowMs - Date.parse(deletedAt)) / millisecondsInDay);
  return Math.max(1, RETENTION_DAYS - Math.max(0, ageDays));
}
