import { useMemo, useState } from 'react';

import { useDetailWindow } from '../../components/map/useMapCamera';
import { getLineDetails } from '../../db/mapLayers';
import { LOGBOOK_TOPIC } from '../../db/topics';
import type { DetailWindow } from '../../domain/map/detailWindow';
import { LINE_WINDOW_MARGIN, type LinePart } from '../../domain/map/lines';
import {
  selectDetailedTourIds,
  selectLogbookParts,
  type LineDetails,
  type TourLine,
} from '../../domain/map/logbookLines';
import type { Viewport } from '../../domain/map/viewport';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';

const NO_DETAILS: LineDetails = {};

/** Panning yields many sets of tours, and the details of each can be a megabyte. */
const DETAILS_GC_TIME_MS = 3000;

interface DrawnWindow {
  window: DetailWindow | null;
  details: LineDetails;
}

/** Returns the lines to draw for `viewport`. If their details cannot be read, it has overviews. */
export function useLogbookParts(lines: readonly TourLine[], viewport: Viewport | null): LinePart[] {
  const window = useDetailWindow(viewport, LINE_WINDOW_MARGIN);
  const tourIds = useMemo(
    () => (window ? selectDetailedTourIds(lines, window) : []),
    [lines, window],
  );
  const { data: details = NO_DETAILS, isLoading } = useDatabaseQuery<LineDetails>(
    [LOGBOOK_TOPIC, 'lineDetails', tourIds],
    (database) => getLineDetails(database, tourIds),
    { enabled: tourIds.length > 0, gcTime: DETAILS_GC_TIME_MS },
  );

  // A new window waits for its details, so that the map is not handed all of its lines twice.
  const [drawn, setDrawn] = useState<DrawnWindow>({ window: null, details: NO_DETAILS });
  if (!isLoading && (drawn.window !== window || drawn.details !== details))
    setDrawn({ window, details });

  return useMemo(
    () => (drawn.window ? selectLogbookParts(lines, drawn.details, drawn.window) : []),
    [lines, drawn],
  );
}
