import fc from 'fast-check';

import { seedRecords } from '../../../test/database';
import { buildTour } from '../../../test/factories';
import { createFakeLocation } from '../../../test/fakes/location';
import { buildFixes, createRecordingFixture, DETAIL } from '../../../test/recordingFixture';
import { buildNamedPosition, toPosition } from '../../../test/routeFixture';
import { getRecording } from '../../db/recording';
import { storeRemoteRecords, writeRecords } from '../../db/recordWriter';
import { getTourSummary } from '../../db/tourSummaries';
import { RECORDING_TIMEOUT_MS } from '../../domain/recording/recording';
import { deleteRecord } from '../edits';
import { recordFixes, resumeRecording, startRecording, stopRecording } from './recorder';

const STEPS = [1, 2, 3, 4, 5, 6];

afterEach(() => jest.restoreAllMocks());

function advancePastTimeout() {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + RECORDING_TIMEOUT_MS + 1);
}

describe('batches', () => {
  test('a batch is processed in time order', async () => {
    const { context, describeRoute } = await createRecordingFixture([]);

    await recordFixes(context, buildFixes(STEPS).reverse());

    expect(await describeRoute()).toEqual(STEPS);
  });

  test('a batch that arrives twice is stored once', async () => {
    const { context, describeRoute } = await createRecordingFixture([]);
    const fixes = buildFixes(STEPS);

    await recordFixes(context, fixes);
    await recordFixes(context, fixes);

    expect(await describeRoute()).toEqual(STEPS);
  });

  test('batches that arrive late give the same path in any order', async () => {
    const anyOrder = fc.shuffledSubarray([0, 2, 4], { minLength: 3 });
    const property = fc.asyncProperty(anyOrder, async (batchStarts) => {
      const { context, describeRoute } = await createRecordingFixture([]);
      const fixes = buildFixes(STEPS);

      for (const start of batchStarts) await recordFixes(context, fixes.slice(start, start + 2));
      await stopRecording(context);

      expect(await describeRoute()).toEqual(STEPS);
    });

    await fc.assert(property, { seed: 1, numRuns: 25 });
  });

  test('a late fix after the last waypoint is stored before a fix that is still held', async () => {
    const { context, describeRoute } = await createRecordingFixture([]);
    const [first, second, third] = buildFixes([1, 2, 3]);
    await recordFixes(context, [first, third]);

    await recordFixes(context, [second]);
    await stopRecording(context);

    expect(await describeRoute()).toEqual([1, 2, 3]);
  });

  test('a late fix adds its detour to the distance', async () => {
    const { context, database, tour } = await createRecordingFixture([]);
    const [first, detour, ...laterFixes] = buildFixes([0, [0.8, 0.6], 1.6, 2.6]);
    await recordFixes(context, [first, ...laterFixes]);

    await recordFixes(context, [detour]);

    expect((await getTourSummary(database, tour.id)).distanceM).toBeCloseTo(3000, -1);
  });

  test('a cached fix from before the start is ignored', async () => {
    const { context, describeRoute } = await createRecordingFixture([]);

    await recordFixes(context, [...buildFixes([-5], -5), ...buildFixes([1, 2, 3])]);

    expect(await describeRoute()).toEqual([1, 2, 3]);
  });

  test('the distance stays exact when sync moves the next place', async () => {
    const items = [buildNamedPosition('A', 0), buildNamedPosition('B', 8)];
    const { context, database, tour, places } = await createRecordingFixture(items);
    await recordFixes(context, buildFixes([0, 1, 2]));
    const movedPlace = { ...places[1], ...toPosition(4, 3), updatedAt: new Date().toISOString() };
    await writeRecords(database, (transaction) =>
      storeRemoteRecords(transaction, { places: [movedPlace] }),
    );

    await recordFixes(context, buildFixes([3, 4], 4));

    expect((await getTourSummary(database, tour.id)).distanceM).toBeCloseTo(7000, -1);
  });

  test('a fix with an accuracy worse than 100 m is ignored', async () => {
    const { context, describeRoute } = await createRecordingFixture([]);
    const fixes = buildFixes([1, 2, 3, 4]);
    fixes[1].accuracyM = 101;

    await recordFixes(context, fixes);

    expect(await describeRoute()).toEqual([1, 3, 4]);
  });

  test('a phone lying still for an hour with drifting fixes adds no distance', async () => {
    const { context, database, tour } = await createRecordingFixture([]);
    await startRecording(context, tour, { intervalS: 15, minMoveM: 25 });
    const fixes = Array.from({ length: 60 }, (_, minute) => {
      const accuracyM = 20 + ((minute * 37) % 200);
      const driftKm = (0.9 * accuracyM) / 1000;
      const [fix] = buildFixes([[driftKm * Math.cos(minute), driftKm * Math.sin(minute)]], minute);
      return { ...fix, accuracyM };
    });

    await recordFixes(context, fixes);
    await stopRecording(context);

    expect(await getTourSummary(database, tour.id)).toMatchObject({ distanceM: 0 });
  });

  test('the distance is up to date before Stop', async () => {
    const places = [buildNamedPosition('A', 0), buildNamedPosition('B', 8)];
    const { context, database, tour } = await createRecordingFixture(places);

    await recordFixes(context, buildFixes([0, [2, 1.5], [4, 3]]));

    const { distanceM } = await getTourSummary(database, tour.id);
    expect(distanceM).toBeCloseTo(10_000, -1);
  });
});

describe('lifecycle', () => {
  test('Stop ends the line at the latest fix, although the interval has not passed', async () => {
    const { context, describeRoute } = await createRecordingFixture([]);
    await recordFixes(context, [...buildFixes([1, 2, 3]), ...buildFixes([3.5], 3.5)]);

    await stopRecording(context);

    expect(await describeRoute()).toEqual([1, 2, 3, 3.5]);
  });

  test('Stop derives the sketch of the recorded path', async () => {
    const { context, database, tour } = await createRecordingFixture([]);
    await recordFixes(context, buildFixes([1, 2, 3]));

    await stopRecording(context);

    expect(await getTourSummary(database, tour.id)).toMatchObject({ sketch: '0,50 50,50 100,50' });
  });

  test.each(['isServiceEnabled', 'isPrecise'])('losing %s ends the recording', async (flag) => {
    const { context, database, location } = await createRecordingFixture([]);
    location.access[flag] = false;

    await resumeRecording(context);

    expect(await getRecording(database)).toMatchObject({ status: 'accessLost' });
  });

  test('a recording goes on after the app is killed and restarted', async () => {
    const { context, describeRoute } = await createRecordingFixture([]);
    await recordFixes(context, buildFixes([1, 2]));
    const restartedContext = { ...context, location: createFakeLocation() };

    await resumeRecording(restartedContext);
    await recordFixes(restartedContext, buildFixes([3, 4], 3));

    expect(restartedContext.location.request).toEqual({ ...DETAIL, tourType: 'car' });
    expect(await describeRoute()).toEqual([1, 2, 3, 4]);
  });

  test('a revoked permission ends the recording with a notice, and keeps the path', async () => {
    const { context, database, location, describeRoute } = await createRecordingFixture([]);
    await recordFixes(context, buildFixes([1, 2, 3]));
    location.access.foreground = 'blocked';

    await resumeRecording(context);

    expect(await getRecording(database)).toMatchObject({ status: 'accessLost' });
    expect(await describeRoute()).toEqual([1, 2, 3]);
  });

  test('a timeout that passed while the app was closed leaves a notice', async () => {
    const { context, database, location } = await createRecordingFixture([]);
    advancePastTimeout();

    await resumeRecording(context);

    expect(await getRecording(database)).toMatchObject({ status: 'timedOut' });
    expect(location.request).toBeNull();
  });

  test('a batch that spans the timeout is stored up to it', async () => {
    const { context, describeRoute } = await createRecordingFixture([]);
    const fixes = buildFixes(STEPS, 12 * 60 - 2.5);
    advancePastTimeout();

    await recordFixes(context, fixes);

    expect(await describeRoute()).toEqual([1, 2, 3]);
  });

  test('deleting the tour stops the recording', async () => {
    const { context, database, tour, location } = await createRecordingFixture([]);
    await deleteRecord(database, 'tours', tour.id);

    await recordFixes(context, buildFixes([1]));

    expect([await getRecording(database), location.request]).toEqual([null, null]);
  });

  test('starting another tour ends the first', async () => {
    const { context, database, describeRoute } = await createRecordingFixture([]);
    const otherTour = buildTour();
    await seedRecords(database, { tours: [otherTour] });

    await startRecording(context, otherTour, DETAIL);
    await recordFixes(context, buildFixes([1]));

    expect(await describeRoute()).toEqual([]);
  });

  test('no recording stays stored when the location service refuses to start', async () => {
    const { context, database, tour, location } = await createRecordingFixture([]);
    jest.spyOn(location, 'startUpdates').mockRejectedValue(new Error('refused'));

    await expect(startRecording(context, tour, DETAIL)).rejects.toThrow('refused');

    expect(await getRecording(database)).toBeNull();
  });
});
