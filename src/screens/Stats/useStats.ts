import { useMemo } from 'react';

import { countPlacesByKind } from '../../db/placeCounts';
import { LOGBOOK_TOPIC } from '../../db/topics';
import type { TourSummary } from '../../domain/route/summary';
import { sumPlaceCounts } from '../../domain/stats/placeCounts';
import { computeTourStats } from '../../domain/stats/totals';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { loadCountryCounts } from '../../services/countries';

// Comparing thousands of counts with their previous versions costs more than it saves.
const QUERY_OPTIONS = { structuralSharing: false };

/**
 * The counts are loaded for the whole logbook, so changing the filter reads nothing. `kinds` and
 * `countries` are undefined until loaded; the first lookup of countries can take some seconds.
 */
export function useStats(tours: TourSummary[]) {
  const kindsQuery = useDatabaseQuery([LOGBOOK_TOPIC, 'kinds'], countPlacesByKind, QUERY_OPTIONS);
  const countriesQuery = useDatabaseQuery(
    [LOGBOOK_TOPIC, 'countries'],
    loadCountryCounts,
    QUERY_OPTIONS,
  );
  const kindCounts = kindsQuery.data;
  const countryCounts = countriesQuery.data;

  const tourStats = useMemo(() => computeTourStats(tours), [tours]);
  const kinds = useMemo(() => kindCounts && sumPlaceCounts(kindCounts, tours), [kindCounts, tours]);
  const countries = useMemo(() => {
    if (!countryCounts) return undefined;
    const names = new Map(countryCounts.map(({ key, name }) => [key, name]));
    return sumPlaceCounts(countryCounts, tours).map((group) => ({
      ...group,
      name: names.get(group.key) ?? group.key,
    }));
  }, [countryCounts, tours]);

  return {
    ...tourStats,
    kinds,
    countries,
    hasPlaceError: kindsQuery.isError || countriesQuery.isError,
    reloadPlaces: () => void Promise.all([kindsQuery.refetch(), countriesQuery.refetch()]),
  };
}
