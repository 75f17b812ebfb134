import { TOUR_TYPES, type Tour } from '../records';
import { getTourYear } from '../tourDates';

export const FACETS = ['year', 'type', 'color', 'tag'] as const;
export type Facet = (typeof FACETS)[number];

/** The selected values of each facet. A facet without any does not restrict. */
export type FacetSelection = Record<Facet, readonly string[]>;

export const EMPTY_SELECTION: FacetSelection = { year: [], type: [], color: [], tag: [] };

/** The value of the year facet for a tour without dates. */
export const NO_YEAR = 'none';

export interface FacetOption {
  value: string;
  tourCount: number;
}

function getFacetValues(tour: Tour, facet: Facet): string[] {
  switch (facet) {
    case 'year':
      return [String(getTourYear(tour) ?? NO_YEAR)];
    case 'type':
      return [tour.type];
    case 'color':
      return [tour.color.toUpperCase()];
    case 'tag':
      return [...new Set(tour.tags)];
  }
}

/** The values of one facet combine with OR, and the facets with AND. */
export function filterTours<T extends Tour>(tours: readonly T[], selection: FacetSelection): T[] {
  const activeFacets = FACETS.filter((facet) => selection[facet].length > 0);
  return tours.filter((tour) =>
    activeFacets.every((facet) =>
      getFacetValues(tour, facet).some((value) => selection[facet].includes(value)),
    ),
  );
}

function countFacetValues(tours: readonly Tour[], facet: Facet): Map<string, number> {
  const counts = new Map<string, number>();
  for (const value of tours.flatMap((tour) => getFacetValues(tour, facet))) {
    counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return counts;
}

/** Lower ranks are listed first: recent years, types in their usual order, else the most used. */
function getValueRank(facet: Facet, value: string, useCount: number): number {
  if (facet === 'year') return value === NO_YEAR ? 1 : -Number(value);
  if (facet === 'type') return TOUR_TYPES.findIndex((type) => type === value);
  return -useCount;
}

/**
 * Returns the values of `facet` that are in use or selected. Each counts the tours among
 * `searchedTours` that have it and pass the other facets, which is what selecting it would add.
 */
export function getFacetOptions(
  facet: Facet,
  allTours: readonly Tour[],
  searchedTours: readonly Tour[],
  selection: FacetSelection,
): FacetOption[] {
  const useCounts = countFacetValues(allTours, facet);
  const counts = countFacetValues(filterTours(searchedTours, { ...selection, [facet]: [] }), facet);
  const getRank = (value: string): number => getValueRank(facet, value, useCounts.get(value) ?? 0);
  return [...new Set([...useCounts.keys(), ...selection[facet]])]
    .sort((a, b) => getRank(a) - getRank(b) || (a < b ? -1 : 1))
    .map((value) => ({ value, tourCount: counts.get(value) ?? 0 }));
}
