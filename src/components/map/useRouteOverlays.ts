import { useMemo, useState } from 'react';

import type { MapDot, MapLine } from '../../device/map';
import { projectDots, selectDots } from '../../domain/map/dots';
import { LINE_WINDOW_MARGIN, ROUTE_VERTEX_BUDGET, selectLineParts } from '../../domain/map/lines';
import type { LatLon } from '../../domain/geo/coordinates';
import { createLineRanker } from '../../domain/map/lineRanker';
import type { Viewport } from '../../domain/map/viewport';
import type { Tour } from '../../domain/records';
import type { Leg } from '../../domain/route/route';
import { useSettingsStore } from '../../stores/settingsStore';
import { useDetailWindow } from './useMapCamera';

const DOT_WINDOW_MARGIN = 64;

/** `drawnLine` comes from `getDrawnLine`. */
export function useRouteLines(
  tour: Pick<Tour, 'id' | 'color'>,
  drawnLine: LatLon[],
  viewport: Viewport | null,
): MapLine[] {
  const width = useSettingsStore((settings) => settings.lineWidth);
  const detailWindow = useDetailWindow(viewport, LINE_WINDOW_MARGIN);
  const [rankLine] = useState(createLineRanker);
  const line = useMemo(() => rankLine(tour.id, drawnLine), [rankLine, tour.id, drawnLine]);
  const parts = useMemo(
    () => (detailWindow ? selectLineParts([line], detailWindow, ROUTE_VERTEX_BUDGET) : []),
    [line, detailWindow],
  );
  return parts.map(({ id, points }) => ({ id, points, color: tour.color, width, zIndex: 1 }));
}

export function useWaypointDots(legs: readonly Leg[], viewport: Viewport | null): MapDot[] {
  const showHidden = useSettingsStore((settings) => settings.showHidden);
  const detailWindow = useDetailWindow(viewport, DOT_WINDOW_MARGIN);
  const dots = useMemo(
    () =>
      projectDots(
        legs.flatMap((leg) => leg.waypoints),
        showHidden,
      ),
    [legs, showHidden],
  );
  return useMemo(
    () =>
      (detailWindow ? selectDots(dots, detailWindow) : []).map((position) => ({
        id: position.id,
        position,
      })),
    [dots, detailWindow],
  );
}
