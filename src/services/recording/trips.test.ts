import { createRecordingFixture, DETAIL } from '../../../test/recordingFixture';
import { generateTrip } from '../../../test/simulatedTrip';
import { getRoute } from '../../db/recordReader';
import { getTourSummary } from '../../db/tourSummaries';
import { deleteRecord } from '../edits';
import { recordFixes, startRecording, stopRecording } from './recorder';

const DAY_MS = 24 * 60 * 60 * 1000;

const cases = ['one-way', 'loop', 'out-and-back', 'day-trips'].flatMap((shape) =>
  [1, 2, 3, 4, 5, 6].map((seed) => ({ shape, seed })),
);

/** Plans all places of `trip` in advance, then records it day by day. */
async function recordTrip(trip) {
  const fixture = await createRecordingFixture(
    trip.places.map((position, index) => ({ name: `Place ${index}`, ...position })),
  );
  for (const positions of trip.days) {
    jest.advanceTimersByTime(DAY_MS);
    const fixes = positions.map((position, minute) => ({
      ...position,
      accuracyM: 10,
      timestampMs: Date.now() + minute * 60_000,
    }));
    await startRecording(fixture.context, fixture.tour, DETAIL);
    await recordFixes(fixture.context, fixes);
    await stopRecording(fixture.context);
  }
  return fixture;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(cases)('a planned $shape trip measures its length (seed $seed)', async (testCase) => {
  const trip = generateTrip(testCase.seed, testCase.shape);

  const { database, tour } = await recordTrip(trip);

  const { distanceM } = await getTourSummary(database, tour.id);
  expect(distanceM / trip.distanceM).toBeLessThan(1.03);
  expect(distanceM / trip.distanceM).toBeGreaterThan(0.9);
});

test.each(cases)('a $shape trip stays in order without places (seed $seed)', async (testCase) => {
  const { database, tour, places } = await recordTrip(generateTrip(testCase.seed, testCase.shape));

  for (const place of places) await deleteRecord(database, 'places', place.id);

  const [leg] = await getRoute(database, tour.id);
  const times = leg.waypoints.map((waypoint) => waypoint.recordedAt);
  expect(times).toEqual([...times].sort());
});
