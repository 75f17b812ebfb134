import { getGapM } from '../../../domain/geo/distance';
import { createGpxTexts } from '../../../domain/gpx/gpxDocument';
import type {
  GpxDocument,
  GpxPlace,
  GpxPoint,
  GpxTexts,
  GpxTrack,
} from '../../../domain/gpx/gpxDocument';
import { sanitizeXmlText } from '../../../domain/gpx/texts';
import { parsePosition, parseTimeMs } from './gpxValues';

/**
 * Reads one element. A child for which `openChild` returns nothing is skipped with all that it
 * holds, so that a `<name>` of an author or in an extension is never taken for a track's.
 */
export interface ElementReader {
  openChild?(name: string, attributes: Attributes, line: number): ElementReader | undefined;
  /** Receives the element's text when the element closes. */
  setText?(text: string): void;
}

type Attributes = Record<string, string>;

const TEXT_FIELDS: readonly (keyof GpxTexts)[] = ['name', 'desc', 'cmt', 'type', 'sym'];

function createTextReader(target: GpxTexts, name: string): ElementReader | undefined {
  const field = TEXT_FIELDS.find((textField) => textField === name);
  return field && { setText: (text) => void (target[field] = sanitizeXmlText(text).trim()) };
}

function createTimeReader(getPoint: () => GpxPoint): ElementReader {
  const nowMs = Date.now();
  return { setText: (text) => void (getPoint().timeMs = parseTimeMs(text.trim(), nowMs)) };
}

function createPlaceReader(place: GpxPlace): ElementReader {
  const indexReader: ElementReader = { setText: (text) => void (place.pointIndex = Number(text)) };
  return {
    openChild(name) {
      if (name === 'time') return createTimeReader(() => place);
      if (name !== 'extensions') return createTextReader(place, name);
      return { openChild: (childName) => (childName === 'pointIndex' ? indexReader : undefined) };
    },
  };
}

function createTrackReader(tracks: GpxTrack[]): ElementReader {
  const track: GpxTrack = { ...createGpxTexts(), points: [], gapDistanceM: 0 };
  tracks.push(track);
  let isSegmentStart = false;
  // All points share these two readers, which spares two closures for each point.
  const timeReader = createTimeReader(() => track.points[track.points.length - 1]!);
  const pointReader: ElementReader = {
    openChild: (name) => (name === 'time' ? timeReader : undefined),
  };

  function openPoint(
    name: string,
    attributes: Attributes,
    line: number,
  ): ElementReader | undefined {
    if (name !== 'trkpt' && name !== 'rtept') return undefined;
    const { lat, lon } = parsePosition(attributes, line);
    const point: GpxPoint = { lat, lon, timeMs: null };
    if (isSegmentStart) track.gapDistanceM += getGapM(track.points.at(-1), point);
    isSegmentStart = false;
    track.points.push(point);
    return pointReader;
  }

  return {
    openChild(name, attributes, line) {
      if (name !== 'trkseg')
        return openPoint(name, attributes, line) ?? createTextReader(track, name);
      isSegmentStart = true;
      return { openChild: openPoint };
    },
  };
}

/** Fills `document` from the children of `<gpx>`. GPX 1.0 has no `<metadata>` around its name. */
export function createRootReader(document: GpxDocument): ElementReader {
  return {
    openChild(name, attributes, line) {
      switch (name) {
        case 'metadata':
          return { openChild: (childName) => createTextReader(document, childName) };
        case 'trk':
          return createTrackReader(document.tracks);
        case 'rte':
          return createTrackReader(document.routes);
        case 'wpt': {
          const position = parsePosition(attributes, line);
          const place = { ...createGpxTexts(), ...position, timeMs: null, pointIndex: null };
          document.places.push(place);
          return createPlaceReader(place);
        }
        default:
          return createTextReader(document, name);
      }
    },
  };
}
