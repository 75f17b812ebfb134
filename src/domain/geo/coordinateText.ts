import type { LatLon } from './coordinates';

const MINUS_SIGNS = /[\u2212\u2012-\u2014]/g;
const DECIMAL = String.raw`\d+(?:[.,]\d+)?`;
const MINUTES = String.raw`(?:\s*(${DECIMAL})\s*['′’])?`;
const SECONDS = String.raw`(?:\s*(${DECIMAL})\s*(?:["″”]|''))?`;
const COORDINATE_PATTERN = new RegExp(
  String.raw`^([NSEW+-])?\s*(${DECIMAL})[.,]?(?:\s*°${MINUTES}${SECONDS})?\s*([NSEW])?$`,
);
const PAIR_SEPARATORS = /\s*[,;/]\s*|\s+/g;
const HEMISPHERES = { lat: 'NS', lon: 'EW' };

export type Axis = keyof LatLon;

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

/**
 * Parses `48.137`, `−16,18`, `16.18° W` or `48°08'13"N`. Returns null for any other text. The range
 * is not checked.
 */
export function parseCoordinate(text: string, axis: Axis): number | null {
  const match = COORDINATE_PATTERN.exec(text.trim().toUpperCase().replace(MINUS_SIGNS, '-'));
  if (!match) return null;
  const [, prefix, degreeText, minuteText, secondText, suffix] = match;
  const sign = prefix ?? suffix ?? '+';
  if ((prefix && suffix) || !`+-${HEMISPHERES[axis]}`.includes(sign)) return null;

  const minutes = parseDecimal(minuteText);
  const seconds = parseDecimal(secondText);
  if (minutes >= 60 || seconds >= 60) return null;
  const degrees = parseDecimal(degreeText) + minutes / 60 + seconds / 3600;
  const magnitude = minuteText || secondText ? Number(degrees.toFixed(6)) : degrees;
  return '-SW'.includes(sign) && magnitude > 0 ? -magnitude : magnitude;
}

/**
 * Parses a latitude followed by a longitude. Returns null if the text is one coordinate (`48,137`)
 * or can be split in more than one way (`48,1,11`). The ranges are not checked.
 */
export function parseCoordinatePair(text: string): LatLon | null {
  const pairText = text.trim().replace(/^\((.*)\)$/, '$1');
  if (parseCoordinate(pairText, 'lat') !== null) return null;

  const pairs = Array.from(pairText.matchAll(PAIR_SEPARATORS)).flatMap(
    ({ 0: separator, index }) => {
      const lat = parseCoordinate(pairText.slice(0, index), 'lat');
      const lon = parseCoordinate(pairText.slice(index + separator.length), 'lon');
      return lat === null || lon === null ? [] : [{ lat, lon }];
    },
  );
  return pairs.length === 1 ? (pairs[0] ?? null) : null;
}

/** Writes a coordinate without an exponent, which `String` would use below 0.000001. */
export function stringifyCoordinate(degrees: number): string {
  return Math.abs(degrees) < 1e-6 ? '0' : String(degrees);
}

/** Writes the pair in the form that map apps accept. */
export function stringifyCoordinatePair({ lat, lon }: LatLon): string {
  return `${stringifyCoordinate(lat)}, ${stringifyCoordinate(lon)}`;
}
