import { QUICK_COLORS } from '../../../config/palette';
import type { Connection } from '../../../db/database';
import { getRoute } from '../../../db/recordReader';
import { listTourExtents } from '../../../db/tourExtents';
import { getRoutePoints } from '../../../domain/route/route';
import { createCheckpoint, type TaskOptions } from '../../progress';
import { groupByTour } from '../importContent';
import { findOriginalTour, type KnownTour } from './duplicates';
import { listRoutePoints, measureRouteM, summarizeTour, thinWaypoints } from './gpxTour';
import type { GpxTour } from './gpxTour';
import type { GpxFile } from './parseGpxFile';

async function listStoredTours(connection: Connection): Promise<KnownTour[]> {
  const extents = await listTourExtents(connection);
  return extents.map((extent) => ({
    ...extent,
    loadPoints: async () => getRoutePoints(await getRoute(connection, extent.id)),
  }));
}

/** Lists the tours of `files` in turn, each with its colour, its figures and its original. */
export async function previewGpxFiles(
  connection: Connection,
  files: readonly GpxFile[],
  options: TaskOptions = {},
): Promise<GpxTour[]> {
  const recordCount = files.reduce(
    (sum, file) => sum + file.places.length + file.waypoints.length,
    0,
  );
  const checkpoint = createCheckpoint(recordCount, options);
  const knownTours = await listStoredTours(connection);
  const storedIds = new Set(knownTours.map((tour) => tour.id));
  const gpxTours: GpxTour[] = [];

  for (const [index, file] of files.entries()) {
    for (const group of (await groupByTour(file, checkpoint)).tours) {
      const color = QUICK_COLORS[(storedIds.size + gpxTours.length) % QUICK_COLORS.length]!;
      const records: GpxTour['records'] = { ...group, tours: [{ ...group.tours[0], color }] };
      const points = await listRoutePoints(records, checkpoint);
      const thinnedRecords = thinWaypoints(records);
      const summary = summarizeTour(thinnedRecords, await measureRouteM(points, checkpoint));
      const tour: KnownTour = { ...summary, loadPoints: async () => points };
      const original = await findOriginalTour(tour, knownTours, checkpoint);
      if (!original) knownTours.push(tour);
      gpxTours.push({
        records,
        thinnedRecords,
        summary,
        gapDistanceM: file.gapDistanceMByTourId.get(summary.id) ?? null,
        file: { index, title: file.title },
        original: original
          ? { name: original.name, isInLogbook: storedIds.has(original.id) }
          : null,
      });
    }
  }
  return gpxTours;
}
