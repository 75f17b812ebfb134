import { concatRecordSets } from '../../bench/logbook/generateLogbook';
import { generateTour } from '../../bench/logbook/generateTour';
import { createRandom } from '../../bench/logbook/random';
import type { RecordSet } from '../../src/domain/records';

// The browser takes minutes to store the 300,000 waypoints of the large benchmark logbook.
const TOUR_SIZE = { placeCount: 4, waypointCount: 4, diaryEntryCount: 2 };

/** Returns 1,000 short tours. */
export function generateLongLogbook(): RecordSet {
  const random = createRandom(1);
  return concatRecordSets(Array.from({ length: 1000 }, () => generateTour(random, TOUR_SIZE)));
}
