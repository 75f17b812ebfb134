import { extendBounds, getBounds, type Bounds } from '../geo/bounds';
import { wrapLongitude, type LatLon } from '../geo/coordinates';
import { projectPoint, unprojectPoint } from '../geo/mercator';
import { splitIntoRegions } from './regions';
import {
  clampZoom,
  getMetersPerPoint,
  getScreenCenter,
  MIN_ZOOM,
  TILE_SIZE,
  toPosition,
  toScreenPoint,
  type Camera,
  type MapFrame,
  type Viewport,
  type WorldRect,
} from './viewport';

/** Leaves room for a marker and its label at the edge of the bounds. */
const FIT_MARGIN = 44;
const MAX_FIT_ZOOM = 15;
const SINGLE_POINT_ZOOM = 11;
const WORLD_CAMERA: Camera = { center: { lat: 30, lon: 10 }, zoom: MIN_ZOOM };

export function projectBounds({ south, west, north, east }: Bounds): WorldRect {
  const min = projectPoint({ lat: north, lon: west });
  const max = projectPoint({ lat: south, lon: east });
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}

function getUsableLength(length: number): number {
  return Math.max(length - 2 * FIT_MARGIN, length / 2, 1);
}

/** Returns the camera that shows `bounds` in the unpadded area, or the world for null. */
export function fitBounds(bounds: Bounds | null, { size, padding }: MapFrame): Camera {
  if (!bounds) return WORLD_CAMERA;
  const { minX, minY, maxX, maxY } = projectBounds(bounds);
  const { lat, lon } = unprojectPoint({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 });
  const worldSize = Math.min(
    getUsableLength(size.width) / (maxX - minX),
    getUsableLength(size.height - padding.top - padding.bottom) / (maxY - minY),
  );
  const zoom = Number.isFinite(worldSize) ? Math.log2(worldSize / TILE_SIZE) : SINGLE_POINT_ZOOM;
  return {
    center: { lat, lon: wrapLongitude(lon) },
    zoom: clampZoom(Math.min(zoom, MAX_FIT_ZOOM)),
  };
}

/** Fits `line`. One that exceeds the screen even at `MIN_ZOOM` is shown up to its end. */
export function fitLine(line: readonly LatLon[], frame: MapFrame): Camera {
  const viewport = { ...frame, camera: fitBounds(getBounds(line), frame) };
  const end = line.at(-1);
  if (!end || viewport.camera.zoom > MIN_ZOOM) return viewport.camera;

  const { size, padding } = frame;
  const center = getScreenCenter(frame);
  const { x, y } = toScreenPoint(viewport, end);
  const getOverflow = (offset: number, length: number): number =>
    Math.sign(offset) * Math.max(0, Math.abs(offset) - getUsableLength(length) / 2);
  const shiftedCenter = {
    x: center.x + getOverflow(x - center.x, size.width),
    y: center.y + getOverflow(y - center.y, size.height - padding.top - padding.bottom),
  };
  return { center: toPosition(viewport, shiftedCenter), zoom: MIN_ZOOM };
}

/**
 * Fits all `boxes`, or their largest region if they are too far apart. They stay clear of the lowest
 * `bottomInset` points of the unpadded area.
 */
export function fitAllBounds(boxes: readonly Bounds[], frame: MapFrame, bottomInset = 0): Camera {
  const { size, padding } = frame;
  const insetFrame = { size, padding: { ...padding, bottom: padding.bottom + bottomInset } };
  const [region] = splitIntoRegions(boxes, size.width);
  const camera = fitBounds(region?.bounds ?? null, insetFrame);
  return { ...camera, center: toPosition({ ...insetFrame, camera }, getScreenCenter(frame)) };
}

/** Fits a cluster's `positions`, at `expansionZoom` or more, and always nearer than `viewport`. */
export function fitCluster(
  positions: readonly LatLon[],
  expansionZoom: number,
  viewport: Viewport,
): Camera {
  const { center, zoom } = fitBounds(positions.reduce<Bounds | null>(extendBounds, null), viewport);
  return { center, zoom: clampZoom(Math.max(zoom, expansionZoom, viewport.camera.zoom + 1)) };
}

/** Returns the camera at which `spanM` around `center` take up `width` points. */
export function fitWidth({ lat, lon }: LatLon, spanM: number, width: number): Camera {
  const center = { lat, lon };
  const zoom = Math.log2((getMetersPerPoint({ center, zoom: 0 }) * width) / spanM);
  return { center, zoom: clampZoom(zoom) };
}
