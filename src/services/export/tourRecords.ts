import type { Connection, Database } from '../../db/database';
import { listLiveTourDiary, listLiveTourPlaces } from '../../db/exportQueries';
import { getLiveRecord, getRoute } from '../../db/recordReader';
import { UNKNOWN_INSTANT, type Place, type RecordSet, type Tour } from '../../domain/records';
import { resolveWaypoints } from '../../domain/route/route';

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

/** The oldest `updatedAt` loses every merge, so the blanked notes never replace the real ones. */
function removeNotes<Item extends Tour | Place>(record: Item): Item {
  return record.notes === '' ? record : { ...record, notes: '', updatedAt: UNKNOWN_INSTANT };
}

export function removeDiaryAndNotes({ tours, places, waypoints }: RecordSet): RecordSet {
  return { tours: tours.map(removeNotes), places: places.map(removeNotes), waypoints, diary: [] };
}
