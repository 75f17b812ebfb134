import type { TourSummary } from '../route/summary';

type SortKey = 'date' | 'name' | 'distance' | 'places';
type SortDirection = 'asc' | 'desc';
type Comparator = (a: TourSummary, b: TourSummary) => number;

function compareCodeUnits(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}

function getSortDate(tour: TourSummary): string {
  return tour.startDate ?? tour.endDate ?? '';
}

function createComparator(key: SortKey, locale: string | undefined): Comparator {
  switch (key) {
    case 'date':
      return (a, b) => compareCodeUnits(getSortDate(a), getSortDate(b));
    case 'name': {
      const collator = new Intl.Collator(locale, { numeric: true });
      return (a, b) => collator.compare(a.name, b.name);
    }
    case 'distance':
      return (a, b) => a.distanceM - b.distanceM;
    case 'places':
      return (a, b) => a.placeCount - b.placeCount;
  }
}

/** Undated tours are last in both directions of the date. Among equals, the latest added leads. */
export function sortTours(
  tours: readonly TourSummary[],
  sort: `${SortKey}-${SortDirection}`,
  locale?: string,
): TourSummary[] {
  const [key, direction] = sort.split('-') as [SortKey, SortDirection];
  const compare = createComparator(key, locale);
  const sign = direction === 'asc' ? 1 : -1;
  const sorted = [...tours].sort(
    (a, b) =>
      sign * compare(a, b) ||
      compareCodeUnits(b.createdAt, a.createdAt) ||
      compareCodeUnits(a.id, b.id),
  );
  if (key !== 'date') return sorted;
  return [...sorted.filter(getSortDate), ...sorted.filter((tour) => !getSortDate(tour))];
}
