import { formatNumber } from '../../format/numbers';

export function formatWindow(windowH: number): string {
  return `${formatNumber(windowH)} h`;
}

/** "3 of 12". `index` counts from 0. */
export function formatPageNumber(index: number, count: number): string {
  return `${formatNumber(index + 1)} of ${formatNumber(count)}`;
}
