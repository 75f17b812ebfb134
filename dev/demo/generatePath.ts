import type { Random } from '../../bench/logbook/random';
import { roundPosition, toRadians, type LatLon } from '../../src/domain/geo/coordinates';
import type { TourType } from '../../src/domain/records';

const SUBDIVISION_COUNT = 4;

/** The largest sideways displacement of a midpoint, as a fraction of its segment's length. */
const ROUGHNESS: Record<TourType, number> = {
  hike: 0.22,
  bike: 0.17,
  car: 0.15,
  other: 0.14,
  boat: 0.08,
  train: 0.07,
  flight: 0,
};

function getDisplacedMidpoint(from: LatLon, to: LatLon, displacement: number): LatLon {
  const lonScale = Math.cos(toRadians(from.lat));
  return roundPosition({
    lat: (from.lat + to.lat) / 2 + displacement * (to.lon - from.lon) * lonScale,
    lon: (from.lon + to.lon) / 2 - (displacement * (to.lat - from.lat)) / lonScale,
  });
}

/** Returns the points of a winding line through `controlPoints`, without its two ends. */
export function generatePath(random: Random, controlPoints: LatLon[], type: TourType): LatLon[] {
  let line = controlPoints;
  for (let pass = 0; pass < SUBDIVISION_COUNT; pass++) {
    line = line.flatMap((point, index, points) => {
      const next = points[index + 1];
      const displacement = (random() * 2 - 1) * ROUGHNESS[type];
      return next ? [point, getDisplacedMidpoint(point, next, displacement)] : [point];
    });
  }
  return line.slice(1, -1);
}
