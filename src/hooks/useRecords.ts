import type { UseQueryResult } from '@tanstack/react-query';

import { getLiveRecord, getRoute } from '../db/recordReader';
import { getRouteTopic, LOGBOOK_TOPIC } from '../db/topics';
import { getTourSummary, listTourSummaries } from '../db/tourSummaries';
import type { Place } from '../domain/records';
import type { Leg } from '../domain/route/route';
import type { TourSummary } from '../domain/route/summary';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useTours(): UseQueryResult<TourSummary[]> {
  return useDatabaseQuery([LOGBOOK_TOPIC, 'tours'], listTourSummaries);
}

/** The data is null if the tour is deleted, or if `tourId` is not given. */
export function useTour(tourId: string | undefined): UseQueryResult<TourSummary | null> {
  return useDatabaseQuery([LOGBOOK_TOPIC, 'tour', tourId], async (database) =>
    tourId ? getTourSummary(database, tourId) : null,
  );
}

/** The data is null if the place or its tour is deleted, or if `placeId` is not given. */
export function usePlace(placeId: string | undefined): UseQueryResult<Place | null> {
  return useDatabaseQuery([LOGBOOK_TOPIC, 'place', placeId], async (database) =>
    placeId ? getLiveRecord(database, 'places', placeId) : null,
  );
}

export function useTourRoute(tourId: string): UseQueryResult<Leg[]> {
  return useDatabaseQuery([getRouteTopic(tourId)], (database) => getRoute(database, tourId), {
    // Comparing 50,000 waypoints with their previous versions costs more than it saves.
    structuralSharing: false,
  });
}
