import type { TourGroup } from './totals';

/** A longer run of years without tours shrinks to one column. */
const MAX_EMPTY_YEAR_COUNT = 2;

export interface YearColumn {
  /** Null for a column that stands for a long run of years without tours. */
  year: number | null;
  /** Null for a column without tours. */
  group: TourGroup<number> | null;
}

function createEmptyColumns(firstYear: number, yearCount: number): YearColumn[] {
  if (yearCount > MAX_EMPTY_YEAR_COUNT) return [{ year: null, group: null }];
  return Array.from({ length: yearCount }, (_, index) => ({
    year: firstYear + index,
    group: null,
  }));
}

/** Returns the chart's columns from the first year to the last. Undated tours have none. */
export function buildYearSeries(groups: readonly TourGroup<number | null>[]): YearColumn[] {
  const datedGroups = groups
    .filter((group): group is TourGroup<number> => group.key !== null)
    .sort((a, b) => a.key - b.key);
  return datedGroups.flatMap((group, index) => {
    const gapStart = (datedGroups[index - 1]?.key ?? group.key - 1) + 1;
    return [...createEmptyColumns(gapStart, group.key - gapStart), { year: group.key, group }];
  });
}
