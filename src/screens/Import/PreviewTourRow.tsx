import { useQuery } from '@tanstack/react-query';
import { memo, useId } from 'react';

import { Skeleton } from '../../components/Skeleton';
import { TourRow } from '../../components/TourRow';
import { buildRoute } from '../../domain/route/route';
import { summarizeRoute, summarizeRouteInSteps } from '../../domain/route/summary';
import type { TourRecords } from '../../services/import/importContent';
import { createCheckpoint } from '../../services/progress';

/** A longer route would block the JavaScript thread if it were summarised during a render. */
const MAX_IMMEDIATE_WAYPOINT_COUNT = 3000;

/** Derives its summary when it is shown, so that a file of 1,000 tours previews at once. */
export const PreviewTourRow = memo(function PreviewTourRow({ records }: { records: TourRecords }) {
  const { tours, places, waypoints } = records;
  const isShort = waypoints.length <= MAX_IMMEDIATE_WAYPOINT_COUNT;
  const { data: summary } = useQuery({
    // Not the tour's id, which another open preview may share.
    queryKey: ['previewSummary', useId()],
    queryFn({ signal }) {
      const checkpoint = createCheckpoint(0, { signal });
      return summarizeRouteInSteps(buildRoute(places, waypoints), () => checkpoint(0));
    },
    initialData: () => (isShort ? summarizeRoute(buildRoute(places, waypoints)) : undefined),
    gcTime: 0,
  });
  if (!summary) return <Skeleton />;
  return <TourRow tour={{ ...tours[0], ...summary }} />;
});
