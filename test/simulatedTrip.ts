import { createRandom, pickInteger, type Random } from '../bench/logbook/random';
import type { LatLon } from '../src/domain/geo/coordinates';
import { getLineLengthM } from '../src/domain/geo/distance';
import { toPosition } from './routeFixture';

type TripShape = 'one-way' | 'loop' | 'out-and-back' | 'day-trips';

type Offset = [eastKm: number, northKm: number];

interface SimulatedTrip {
  /** The positions of each day's recording, a minute apart. */
  days: LatLon[][];
  /** In the order of the visits. */
  places: LatLon[];
  /** The length of the route with each place where it was visited. */
  distanceM: number;
}

function generateRoad(random: Random, stepCount: number, stepKm: number): Offset[] {
  let [eastKm, northKm] = [0, 0];
  const course = random() * 2 * Math.PI;
  let deviation = 0;
  return Array.from({ length: stepCount }, () => {
    const offset: Offset = [eastKm, northKm];
    deviation = 0.9 * deviation + 0.6 * (random() - 0.5);
    eastKm += stepKm * Math.cos(course + deviation);
    northKm += stepKm * Math.sin(course + deviation);
    return offset;
  });
}

function generateLoop(random: Random, stepCount: number, stepKm: number): Offset[] {
  const radiusKm = (stepCount * stepKm) / (2 * Math.PI);
  const rotation = random() * 2 * Math.PI;
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const angle = rotation + (2 * Math.PI * index) / stepCount;
    return [
      radiusKm * (Math.cos(angle) - Math.cos(rotation)),
      radiusKm * (Math.sin(angle) - Math.sin(rotation)),
    ];
  });
}

function addReturn(road: Offset[]): Offset[] {
  return [...road, ...road.slice(0, -1).reverse()];
}

/** Splits `path` into days, each of which starts where the previous one ended. */
function splitIntoDays(path: Offset[], dayCount: number): Offset[][] {
  const getBoundary = (day: number) => Math.round((day * (path.length - 1)) / dayCount);
  return Array.from({ length: dayCount }, (_, day) =>
    path.slice(getBoundary(day), getBoundary(day + 1) + 1),
  );
}

function generateDays(random: Random, shape: TripShape, stepKm: number): Offset[][] {
  const dayCount = pickInteger(random, 1, 4);
  const stepsPerDay = pickInteger(random, 20, 40);
  const stepCount = dayCount * stepsPerDay;
  switch (shape) {
    case 'one-way':
      return splitIntoDays(generateRoad(random, stepCount, stepKm), dayCount);
    case 'loop':
      return splitIntoDays(generateLoop(random, stepCount, stepKm), dayCount);
    case 'out-and-back':
      return splitIntoDays(
        addReturn(generateRoad(random, Math.floor(stepCount / 2), stepKm)),
        dayCount,
      );
    case 'day-trips':
      return Array.from({ length: dayCount }, () =>
        addReturn(generateRoad(random, Math.floor(stepsPerDay / 2), stepKm)),
      );
  }
}

/** Generates a walk or a drive, with places planned beside the road at about every tenth position. */
export function generateTrip(seed: number, shape: TripShape): SimulatedTrip {
  const random = createRandom(seed);
  const stepKm = seed % 2 === 0 ? 0.25 : 1.2;
  const displace = ([eastKm, northKm]: Offset, maxKm: number): LatLon =>
    toPosition(eastKm + maxKm * (2 * random() - 1), northKm + maxKm * (2 * random() - 1));

  const places: LatLon[] = [];
  const routePoints: LatLon[] = [];
  const days = generateDays(random, shape, stepKm).map((offsets, day) =>
    offsets.map((offset, index) => {
      const isRest = index === offsets.length - 1 || (index === 0 && day === 0);
      const position = displace(offset, 0.01);
      routePoints.push(position);
      if (random() < (isRest ? 0.7 : 0.1)) {
        places.push(displace(offset, random() < 0.8 ? 0.1 : 0.4));
        routePoints.push(places.at(-1)!);
      }
      return position;
    }),
  );
  return { days, places, distanceM: getLineLengthM(routePoints) };
}
