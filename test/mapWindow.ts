import type { LatLon } from '../src/domain/geo/coordinates';
import { getDetailWindow, type DetailWindow } from '../src/domain/map/detailWindow';
import type { MapFrame } from '../src/domain/map/viewport';

export const FRAME: MapFrame = {
  size: { width: 390, height: 844 },
  padding: { top: 100, bottom: 300 },
};

export const ZOOM_LEVELS = Array.from({ length: 19 }, (_, index) => index + 2);

export function buildWindow(center: LatLon, zoom: number): DetailWindow {
  return getDetailWindow({ ...FRAME, camera: { center, zoom } }, 400);
}
