import { memo } from 'react';

import { TourRow } from '../../components/TourRow';
import { buildRoute } from '../../domain/route/route';
import { summarizeRoute } from '../../domain/route/summary';
import type { TourRecords } from '../../services/import/importContent';

/** Derives its summary when it is shown, so that a file of 1,000 tours previews at once. */
export const PreviewTourRow = memo(function PreviewTourRow({ records }: { records: TourRecords }) {
  const summary = summarizeRoute(buildRoute(records.places, records.waypoints));
  return <TourRow tour={{ ...records.tours[0], ...summary }} />;
});
