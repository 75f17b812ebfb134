import type { Connection, Database } from '../../db/database';
import { listLiveTourDiary, listLiveTourPlaces } from '../../db/exportQueries';
import { getLiveRecord, getRoute } from '../../db/recordReader';
import { createId } from '../../device/createId';
import type { RecordSet } from '../../domain/records';
import { resolveWaypoints } from '../../domain/route/route';
import { copyRecords } from '../import/copyRecords';
import { createCheckpoint } from '../progress';

type TourReaders = {
  [C in keyof RecordSet]: (connection: Connection, tourId: string) => Promise<RecordSet[C]>;
};

/** Reads one collection of a tour's live records, in the order and form of an export. */
export const TOUR_READERS: TourReaders = {
  async tours(connection, tourId) {
    const tour = await getLiveRecord(connection, 'tours', tourId);
    return tour ? [tour] : [];
  },
  places: listLiveTourPlaces,
  waypoints: async (connection, tourId) => resolveWaypoints(await getRoute(connection, tourId)),
  diary: listLiveTourDiary,
};

/** Returns null if the tour is deleted. */
export function readTourRecords(database: Database, tourId: string): Promise<RecordSet | null> {
  return database.runTransaction(async (transaction) => {
    const tours = await TOUR_READERS.tours(transaction, tourId);
    if (tours.length === 0) return null;
    return {
      tours,
      places: await TOUR_READERS.places(transaction, tourId),
      waypoints: await TOUR_READERS.waypoints(transaction, tourId),
      diary: await TOUR_READERS.diary(transaction, tourId),
    };
  });
}

export function hasNotes({ tours, places }: RecordSet): boolean {
  return [...tours, ...places].some((record) => record.notes !== '');
}

/**
 * If that blanks any notes, the result has new ids. With the old ones, a copy that the recipient
 * edits and sends back would be newer, and merging it would erase the owner's notes.
 */
export async function removeDiaryAndNotes(records: RecordSet): Promise<RecordSet> {
  const { tours, places, waypoints } = records;
  const recordsWithoutText: RecordSet = {
    tours: tours.map((tour) => ({ ...tour, notes: '' })),
    places: places.map((place) => ({ ...place, notes: '' })),
    waypoints,
    diary: [],
  };
  if (!hasNotes(records)) return recordsWithoutText;
  return copyRecords(recordsWithoutText, createId, createCheckpoint(0, {}));
}
