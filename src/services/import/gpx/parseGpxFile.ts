import type { GpxDocument, GpxPlace, GpxTrack } from '../../../domain/gpx/gpxDocument';
import { clearOutlierTimes } from '../../../domain/gpx/times';
import {
  BLOCK_SEGMENT_COUNT,
  createTrackBlock,
  matchPlace,
} from '../../../domain/gpx/trackMatching';
import type { TrackBlock, TrackMatch } from '../../../domain/gpx/trackMatching';
import { arrangeTrackPlaces } from '../../../domain/gpx/trackPlaces';
import { FORMAT_VERSION, type ExportFile } from '../../../domain/records';
import { sanitizeText } from '../../../domain/text';
import { createCheckpoint, getPhaseOptions } from '../../progress';
import type { Checkpoint, TaskOptions } from '../../progress';
import { createRecordSet } from '../importContent';
import { ImportError } from '../ImportError';
import { addPlaceList, addTour, addTrackRoute, type BuildContext } from './buildTour';
import { readGpx } from './readGpx';

const READ_SHARE = 0.8;
const DEFAULT_TITLE = 'Imported tour';

export interface GpxFile extends ExportFile {
  /** The name that the file gives itself, else that of the file. */
  title: string;
  /** Has an entry for each tour that came from a track or route. */
  gapDistanceMByTourId: Map<string, number>;
}

export interface ParseOptions extends TaskOptions {
  /** Supplies the ids for GPX, which has none. An ExportFile keeps its own. */
  createId: () => string;
  /** Names a GPX tour that has no name in the file. */
  fileName?: string;
}

/** A file often holds the same way as both a track and a route. */
function selectTracks({ tracks, routes }: GpxDocument): GpxTrack[] {
  const hasPoints = (track: GpxTrack): boolean => track.points.length > 0;
  return (tracks.some(hasPoints) ? tracks : routes).filter(hasPoints);
}

async function matchPlaces(
  places: readonly GpxPlace[],
  tracks: readonly GpxTrack[],
  checkpoint: Checkpoint,
): Promise<{ matchesByTrack: Map<GpxTrack, TrackMatch[]>; unmatchedPlaces: GpxPlace[] }> {
  const blocks: TrackBlock[] = [];
  for (const track of places.length > 0 ? tracks : []) {
    for (let index = 0; index < track.points.length; index += BLOCK_SEGMENT_COUNT) {
      blocks.push(createTrackBlock(track, index));
      await checkpoint(0);
    }
  }
  const matchesByTrack = new Map(tracks.map((track) => [track, [] as TrackMatch[]]));
  const unmatchedPlaces: GpxPlace[] = [];
  for (const place of places) {
    const match = matchPlace(place, blocks);
    if (match) matchesByTrack.get(match.track)?.push(match);
    else unmatchedPlaces.push(place);
    await checkpoint(1);
  }
  return { matchesByTrack, unmatchedPlaces };
}

function getTitle(document: GpxDocument, fileName = ''): string {
  const title = sanitizeText(document.name || fileName).replace(/\.(gpx|xml)$/i, '');
  return title.trim() || DEFAULT_TITLE;
}

/** Returns the tours of a GPX file as new records, or rejects with an ImportError. */
export async function parseGpxFile(bytes: Uint8Array, options: ParseOptions): Promise<GpxFile> {
  const document = await readGpx(bytes, getPhaseOptions(options, 0, READ_SHARE));
  const tracks = selectTracks(document);
  const pointCount = tracks.reduce(
    (sum, { points }) => sum + points.length,
    document.places.length,
  );
  if (pointCount === 0) throw new ImportError('This GPX file has no tracks, routes or places.');

  const checkpoint = createCheckpoint(pointCount, getPhaseOptions(options, READ_SHARE, 1));
  for (const track of tracks) {
    clearOutlierTimes(track.points);
    await checkpoint(0);
  }
  const now = new Date().toISOString();
  const records = createRecordSet();
  const context: BuildContext = { records, createId: options.createId, now, checkpoint };
  const title = getTitle(document, options.fileName);
  const gapDistanceMByTourId = new Map<string, number>();
  const { matchesByTrack, unmatchedPlaces } = await matchPlaces(
    document.places,
    tracks,
    checkpoint,
  );

  for (const [index, track] of tracks.entries()) {
    const name = track.name || (tracks.length > 1 ? `${title} ${index + 1}` : title);
    const descriptions = [track.desc, track.cmt, document.desc];
    const tour = addTour(context, { ...track, name, descriptions });
    await checkpoint(0);
    const places = arrangeTrackPlaces(track, matchesByTrack.get(track) ?? []);
    await addTrackRoute(context, tour.id, track, places);
    gapDistanceMByTourId.set(tour.id, track.gapDistanceM);
  }

  if (unmatchedPlaces.length > 0) {
    const tour = addTour(context, {
      name: tracks.length > 0 ? `Places from ${title}` : title,
      // The times of separate places say nothing about a speed.
      type: 'other',
      points: unmatchedPlaces,
      descriptions: [document.desc],
    });
    await addPlaceList(context, tour.id, unmatchedPlaces);
  }
  return {
    formatVersion: FORMAT_VERSION,
    exportedAt: now,
    ...records,
    title,
    gapDistanceMByTourId,
  };
}
