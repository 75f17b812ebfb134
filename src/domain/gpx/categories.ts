import { getDistanceM } from '../geo/distance';
import { PLACE_KINDS, type PlaceKind, type TourType } from '../records';
import type { GpxPoint, GpxTexts, GpxTrack } from './gpxDocument';

/** The first match wins: a motorbike is no bike, and "trail_running" is no rail journey. */
const TYPE_PATTERNS: [TourType, RegExp][] = [
  ['boat', /boat|sail|kayak|canoe|paddl|\browing|ferry|\bship/],
  ['car', /\bcar\b|driv|motor|\bauto|\bbus\b|camper/],
  ['bike', /bik(e|ing)|cycl|\bride\b|mtb|gravel/],
  ['hike', /hik(e|ing)|walk|\brun|jog|trek|mountaineer|alpine tour|snowshoe/],
  ['train', /\btrain\b|\brail/],
  ['flight', /flight|fly|plane|glid/],
  ['other', /^other$|\bski|snowboard|skat|swim|horse/],
];

const KIND_PATTERNS: [PlaceKind, RegExp][] = [
  ['overnight', /lodging|hotel|hostel|camp(ground|site|ing)|\bhut\b/],
  ['restaurant', /restaurant|food|\bcafe\b|\bbar\b|\bpub\b/],
  ['fuel', /fuel|gas station/],
  ['sight', /summit|\bpeak\b|scenic|viewpoint|museum|castle|waterfall/],
];

const MAX_SPEEDS_KMH: [TourType, number][] = [
  ['hike', 11],
  ['bike', 35],
  ['car', 160],
  ['train', 330],
];

/** Over a shorter interval, the scatter of GPS fixes reads as movement. */
const MIN_INTERVAL_MS = 20_000;
const MIN_MOVING_SPEED_KMH = 1;
const MAX_SPEED_SAMPLE_COUNT = 2000;
const KMH_PER_METER_PER_MS = 3600;

/** Turns "alpineTour" and "trail_running" into lower-case words. */
function findCategory<Category>(patterns: [Category, RegExp][], text: string): Category | null {
  const words = text
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/_/g, ' ')
    .toLowerCase();
  return patterns.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

/** The median leaves out both the breaks and the jumps of a bad fix. */
function getMedianSpeedKmh(points: readonly GpxPoint[]): number | undefined {
  const stride = Math.ceil(points.length / MAX_SPEED_SAMPLE_COUNT);
  const speedsKmh: number[] = [];
  let previous: GpxPoint | undefined;
  for (let index = 0; index < points.length; index += stride) {
    const point = points[index]!;
    if (point.timeMs === null) continue;
    if (previous?.timeMs) {
      const intervalMs = Math.abs(point.timeMs - previous.timeMs);
      if (intervalMs < MIN_INTERVAL_MS) continue;
      const speedKmh = (getDistanceM(previous, point) / intervalMs) * KMH_PER_METER_PER_MS;
      if (speedKmh >= MIN_MOVING_SPEED_KMH) speedsKmh.push(speedKmh);
    }
    previous = point;
  }
  return speedsKmh.sort((left, right) => left - right)[speedsKmh.length >> 1];
}

export function inferTourType({ type, points }: Pick<GpxTrack, 'type' | 'points'>): TourType {
  const declaredType = findCategory(TYPE_PATTERNS, type);
  if (declaredType) return declaredType;
  const speedKmh = getMedianSpeedKmh(points);
  if (speedKmh === undefined) return 'other';
  return MAX_SPEEDS_KMH.find(([, maxSpeedKmh]) => speedKmh <= maxSpeedKmh)?.[0] ?? 'flight';
}

/** Returns null if neither `type` nor `sym` suggests a kind. */
export function inferPlaceKind({ type, sym }: Pick<GpxTexts, 'type' | 'sym'>): PlaceKind | null {
  const exactKind = PLACE_KINDS.find((kind) => kind === type.toLowerCase());
  return exactKind ?? findCategory(KIND_PATTERNS, `${type} ${sym}`);
}
