import { create } from 'zustand';

import {
  EMPTY_SELECTION,
  FACETS,
  type Facet,
  type FacetSelection,
} from '../domain/filter/tourFilter';

interface FilterState {
  query: string;
  selection: FacetSelection;
}

const EMPTY_FILTER: FilterState = { query: '', selection: EMPTY_SELECTION };

/** The one filter of the list, the global map and the statistics. It lasts until the app ends. */
export const useFilterStore = create<FilterState>()(() => EMPTY_FILTER);

export function isFilterActive({ query, selection }: FilterState): boolean {
  return query.trim() !== '' || FACETS.some((facet) => selection[facet].length > 0);
}

export function setSearchQuery(query: string): void {
  useFilterStore.setState({ query });
}

export function toggleFacetValue(facet: Facet, value: string): void {
  useFilterStore.setState(({ selection }) => {
    const values = selection[facet].includes(value)
      ? selection[facet].filter((selectedValue) => selectedValue !== value)
      : [...selection[facet], value];
    return { selection: { ...selection, [facet]: values } };
  });
}

export function clearFacet(facet: Facet): void {
  useFilterStore.setState(({ selection }) => ({ selection: { ...selection, [facet]: [] } }));
}

export function clearFilter(): void {
  useFilterStore.setState(EMPTY_FILTER);
}
