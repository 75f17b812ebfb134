import type { WorldPoint } from '../geo/mercator';
import { getWorldRect, getWorldSize, type Viewport, type WorldRect } from './viewport';

/** The area around the viewport for which overlays are selected, and the zoom they are made for. */
export interface DetailWindow extends WorldRect {
  zoom: number;
}

const GRID_CELL_SIZE = 128;

/**
 * Extends the viewport by `margin` points, then snaps it to a grid and a whole zoom level, so that
 * a small camera movement yields an equal window and leaves the native overlays alone.
 */
export function getDetailWindow(viewport: Viewport, margin: number): DetailWindow {
  const zoom = Math.round(viewport.camera.zoom);
  const cellSize = GRID_CELL_SIZE / getWorldSize(zoom);
  const worldMargin = margin / getWorldSize(zoom);
  const snapDown = (value: number) => Math.floor((value - worldMargin) / cellSize) * cellSize;
  const snapUp = (value: number) => Math.ceil((value + worldMargin) / cellSize) * cellSize;
  const { minX, minY, maxX, maxY } = getWorldRect(viewport);
  return {
    zoom,
    minX: snapDown(minX),
    minY: snapDown(minY),
    maxX: snapUp(maxX),
    maxY: snapUp(maxY),
  };
}

/** Whether any copy of `rect`, a whole number of worlds to the east or west, touches `window`. */
export function intersectsWindow(window: WorldRect, rect: WorldRect): boolean {
  if (rect.maxY < window.minY || rect.minY > window.maxY) return false;
  return rect.minX + Math.ceil(window.minX - rect.maxX) <= window.maxX;
}

export function isInWindow(window: WorldRect, { x, y }: WorldPoint): boolean {
  return y >= window.minY && y <= window.maxY && x + Math.ceil(window.minX - x) <= window.maxX;
}
