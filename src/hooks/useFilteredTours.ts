import { keepPreviousData } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';

import type { Database } from '../db/database';
import { searchTourIds } from '../db/search';
import { LOGBOOK_TOPIC } from '../db/topics';
import { filterTours } from '../domain/filter/tourFilter';
import type { TourSummary } from '../domain/route/summary';
import { getSearchWords } from '../domain/search/normalize';
import { isFilterActive, useFilterStore } from '../stores/filterStore';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useTours } from './useRecords';

const NO_TOURS: TourSummary[] = [];
const NO_WORDS: string[] = [];

interface SearchResult {
  words: string[];
  /** Null when there are no words, which every tour passes. */
  tourIds: string[] | null;
}

export interface FilteredTours {
  status: 'pending' | 'error' | 'success';
  /** The tours that pass the search and the chips, in no particular order. */
  tours: TourSummary[];
  /** The tours that pass the search alone. */
  searchedTours: TourSummary[];
  allTours: TourSummary[];
  /** The normalised words that `tours` were found with. They lag behind the typed query. */
  words: string[];
  isFiltered: boolean;
  reload: () => void;
}

async function runSearch(database: Database, words: string[]): Promise<SearchResult> {
  return { words, tourIds: words.length > 0 ? await searchTourIds(database, words) : null };
}

export function useFilteredTours(): FilteredTours {
  const words = getSearchWords(useDeferredValue(useFilterStore((filter) => filter.query)));
  const selection = useFilterStore((filter) => filter.selection);
  const isFiltered = useFilterStore(isFilterActive);
  const toursQuery = useTours();
  const searchQuery = useDatabaseQuery<SearchResult>(
    [LOGBOOK_TOPIC, 'search', words],
    (database) => runSearch(database, words),
    { placeholderData: keepPreviousData },
  );

  const allTours = toursQuery.data ?? NO_TOURS;
  const tourIds = searchQuery.data?.tourIds;
  const searchedTours = useMemo(() => {
    if (tourIds === null) return allTours;
    const foundIds = new Set(tourIds);
    return allTours.filter((tour) => foundIds.has(tour.id));
  }, [allTours, tourIds]);
  const tours = useMemo(() => filterTours(searchedTours, selection), [searchedTours, selection]);

  return {
    status: toursQuery.isSuccess ? searchQuery.status : toursQuery.status,
    tours,
    searchedTours,
    allTours,
    words: searchQuery.data?.words ?? NO_WORDS,
    isFiltered,
    reload: () => void Promise.all([toursQuery.refetch(), searchQuery.refetch()]),
  };
}
