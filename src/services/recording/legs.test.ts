import { buildPlaceFields } from '../../../test/factories';
import { buildFixes, createRecordingFixture } from '../../../test/recordingFixture';
import { buildNamedPosition, toPosition } from '../../../test/routeFixture';
import { deleteRecord } from '../edits';
import { addPlace } from '../places';
import { recordFixes, stopRecording } from './recorder';

const A = buildNamedPosition('A', 0);

async function describeRecordedRoute(items, steps) {
  const { context, describeRoute } = await createRecordingFixture(items);
  await recordFixes(context, buildFixes(steps));
  await stopRecording(context);
  return describeRoute();
}

test('a tour without places records one path', async () => {
  expect(await describeRecordedRoute([], [1, 2, 3])).toEqual([1, 2, 3]);
});

test('a detour lies between two places planned in advance', async () => {
  const steps = [0.1, [1, 2], [2, 3], [3, 2], 3.9];

  const route = await describeRecordedRoute([A, buildNamedPosition('B', 4)], steps);

  expect(route).toEqual(['A', 0.1, 1, 2, 3, 3.9, 'B']);
});

test('the path moves on to the leg of a place that it passes, before Stop', async () => {
  const places = [A, buildNamedPosition('B', 2.5, 0.15), buildNamedPosition('C', 9)];
  const { context, describeRoute } = await createRecordingFixture(places);

  await recordFixes(context, buildFixes([1, 2, 3, 4]));

  expect(await describeRoute()).toEqual(['A', 1, 2, 'B', 3, 4, 'C']);
});

test('a skipped stop is put at the closest approach', async () => {
  const places = [A, buildNamedPosition('B', 2.5, 3), buildNamedPosition('C', 4.5)];

  const route = await describeRecordedRoute(places, [1, 2, 3, 4, 5]);

  expect(route).toEqual(['A', 1, 2, 'B', 3, 4, 'C', 5]);
});

test('a stop skipped after the last reached place is put at the closest approach', async () => {
  const places = [A, buildNamedPosition('B', 2.5, 0.5), buildNamedPosition('C', 20)];

  const route = await describeRecordedRoute(places, [1, 2, 3, 4, 5]);

  expect(route).toEqual(['A', 1, 2, 'B', 3, 4, 5, 'C']);
});

test('a place still ahead stays after a path that heads away from it', async () => {
  const route = await describeRecordedRoute([A, buildNamedPosition('B', 50)], [-0.1, -1, -2]);

  expect(route).toEqual(['A', -0.1, -1, -2, 'B']);
});

test('a loop reaches its end place only on the return', async () => {
  const steps = [0.05, 1, [2, 1], [1, 2], [-1, 1], [-0.05, 0.05]];

  const route = await describeRecordedRoute([A, buildNamedPosition('End', 0)], steps);

  expect(route).toEqual(['A', 0.05, 1, 2, 1, -1, -0.05, 'End']);
});

test('a second day starts in the leg of the place where the first ended', async () => {
  const items = [A, 2, 4, buildNamedPosition('B', 5), buildNamedPosition('C', 20)];

  const route = await describeRecordedRoute(items, [5.1, 6, 7]);

  expect(route).toEqual(['A', 2, 4, 'B', 5.1, 6, 7, 'C']);
});

test('a recording on the way to the only place leads to it', async () => {
  const route = await describeRecordedRoute([buildNamedPosition('Hotel', 4)], [1, 2, 3, 3.9]);

  expect(route).toEqual([1, 2, 3, 3.9, 'Hotel']);
});

test('a place added while recording starts a new leg', async () => {
  const { context, database, tour, describeRoute } = await createRecordingFixture([A]);
  await recordFixes(context, buildFixes([0.1, 1, 2]));
  const fields = buildPlaceFields({ name: 'Lunch', ...toPosition(2.3, 0.4) });
  await addPlace(database, { id: 'lunch', tourId: tour.id }, fields);

  await recordFixes(context, buildFixes([3, 4], 4));

  expect(await describeRoute()).toEqual(['A', 0.1, 1, 2, 'Lunch', 3, 4]);
});

test('a distant place added while recording stays ahead of the path', async () => {
  const { context, database, tour, describeRoute } = await createRecordingFixture([A]);
  await recordFixes(context, buildFixes([0.1, 1, 2]));
  const fields = buildPlaceFields({ name: 'Hotel', ...toPosition(300) });
  await addPlace(database, { id: 'hotel', tourId: tour.id }, fields);

  await recordFixes(context, buildFixes([3, 4], 4));

  expect(await describeRoute()).toEqual(['A', 0.1, 1, 2, 3, 4, 'Hotel']);
});

test('the path goes on in order after the place of its leg is deleted', async () => {
  const fixture = await createRecordingFixture([A, buildNamedPosition('B', 1.5)]);
  await recordFixes(fixture.context, buildFixes([0.1, 1, 2, 3]));
  await deleteRecord(fixture.database, 'places', fixture.places[1].id);

  await recordFixes(fixture.context, buildFixes([4, 5], 5));

  expect(await fixture.describeRoute()).toEqual(['A', 0.1, 1, 2, 3, 4, 5]);
});
