import type { Bounds } from '../geo/bounds';
import { wrapLongitude } from '../geo/coordinates';
import { getWorldSize, MIN_ZOOM } from './viewport';

const BAND_WIDTH_DEGREES = 5;
/** In points, for the half of a marker at each side of a region. */
const EDGE_MARGIN = 22;

/** Boxes that a map can show at once, and their common bounds. */
interface Region {
  bounds: Bounds;
  boxes: Bounds[];
}

/** Merges the boxes that end within `maxSpan` degrees east of `west`. */
function createRegion(west: number, boxes: readonly Bounds[], maxSpan: number): Region {
  const bounds = { south: 90, north: -90, west, east: west };
  const includedBoxes: Bounds[] = [];
  for (const box of boxes) {
    const east = box.east + 360 * Math.ceil((west - box.west) / 360);
    if (east - west > maxSpan) continue;
    includedBoxes.push(box);
    bounds.east = Math.max(bounds.east, east);
    bounds.south = Math.min(bounds.south, box.south);
    bounds.north = Math.max(bounds.north, box.north);
  }
  return { bounds, boxes: includedBoxes };
}

/** Returns undefined if no box is narrower than `maxSpan`. */
function findLargestRegion(boxes: readonly Bounds[], maxSpan: number): Region | undefined {
  // The bands limit the candidates for the western edge to 72, whatever the number of boxes.
  const westByBand = new Map<number, number>();
  for (const { west } of boxes) {
    const band = Math.floor(wrapLongitude(west) / BAND_WIDTH_DEGREES);
    const current = westByBand.get(band);
    if (current === undefined || wrapLongitude(west) < wrapLongitude(current)) {
      westByBand.set(band, west);
    }
  }
  return [...westByBand.values()]
    .map((west) => createRegion(west, boxes, maxSpan))
    .filter((region) => region.boxes.length > 0)
    .sort((first, second) => second.boxes.length - first.boxes.length)[0];
}

/**
 * At its minimum zoom a phone's map shows a third of the globe. Groups `boxes` into regions that
 * each fit `mapWidth`, the short way around the globe, the largest first. A box that is too wide by
 * itself is a region of its own.
 */
export function splitIntoRegions(boxes: readonly Bounds[], mapWidth: number): Region[] {
  const maxSpan = (360 * (mapWidth - 2 * EDGE_MARGIN)) / getWorldSize(MIN_ZOOM);
  const region = findLargestRegion(boxes, maxSpan);
  if (!region) return boxes.map((box) => ({ bounds: box, boxes: [box] }));
  const includedBoxes = new Set(region.boxes);
  const otherBoxes = boxes.filter((box) => !includedBoxes.has(box));
  return [region, ...splitIntoRegions(otherBoxes, mapWidth)];
}
