import { toRadians, wrapLongitude, type LatLon } from '../geo/coordinates';
import { EARTH_RADIUS_M } from '../geo/distance';
import { projectPoint, unprojectPoint } from '../geo/mercator';

/** The width of the world at zoom 0, in points. */
export const TILE_SIZE = 256;
/** Google Maps zooms out no further on a phone. */
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 20;

export interface Camera {
  center: LatLon;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Padding {
  top: number;
  bottom: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface MapFrame {
  size: Size;
  padding: Padding;
}

/** The camera's center lies in the middle of the area that `padding` leaves. */
export interface Viewport extends MapFrame {
  camera: Camera;
}

/** In Web Mercator units. `minX` and `maxX` may lie outside 0..1, in a copy of the world. */
export interface WorldRect {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function clampZoom(zoom: number): number {
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function getMetersPerPoint({ center, zoom }: Camera): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(toRadians(center.lat))) / getWorldSize(zoom);
}

export function getScreenCenter({ size, padding }: MapFrame): ScreenPoint {
  return { x: size.width / 2, y: (size.height + padding.top - padding.bottom) / 2 };
}

/** Uses the copy of the world in which `position` is nearest to the camera. */
export function toScreenPoint(viewport: Viewport, position: LatLon): ScreenPoint {
  const { center, zoom } = viewport.camera;
  const screenCenter = getScreenCenter(viewport);
  const worldSize = getWorldSize(zoom);
  return {
    x: screenCenter.x + (wrapLongitude(position.lon - center.lon) / 360) * worldSize,
    y: screenCenter.y + (projectPoint(position).y - projectPoint(center).y) * worldSize,
  };
}

export function getWorldRect(viewport: Viewport): WorldRect {
  const center = projectPoint(viewport.camera.center);
  const screenCenter = getScreenCenter(viewport);
  const worldSize = getWorldSize(viewport.camera.zoom);
  const minX = center.x - screenCenter.x / worldSize;
  const minY = center.y - screenCenter.y / worldSize;
  const { width, height } = viewport.size;
  return { minX, minY, maxX: minX + width / worldSize, maxY: minY + height / worldSize };
}

export function toPosition(viewport: Viewport, point: ScreenPoint): LatLon {
  const { minX, minY } = getWorldRect(viewport);
  const worldSize = getWorldSize(viewport.camera.zoom);
  const y = Math.max(0, Math.min(1, minY + point.y / worldSize));
  const { lat, lon } = unprojectPoint({ x: minX + point.x / worldSize, y });
  return { lat, lon: wrapLongitude(lon) };
}

/** Whether `position` is on the screen, outside the padding and at least `inset` from the edges. */
export function isPositionVisible(viewport: Viewport, position: LatLon, inset = 0): boolean {
  const { x, y } = toScreenPoint(viewport, position);
  const { size, padding } = viewport;
  return (
    x >= inset &&
    x <= size.width - inset &&
    y >= padding.top + inset &&
    y <= size.height - padding.bottom - inset
  );
}
