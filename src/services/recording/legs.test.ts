import { buildPlaceFields } from '../../../test/factories';
import {
  buildFixes,
  createRecordingFixture,
  describeRecordedRoute,
} from '../../../test/recordingFixture';
import { buildNamedPosition, toPosition } from '../../../test/routeFixture';
import { FINE_DETAIL } from '../../domain/recording/recording';
import { addPlace } from '../places';
import { addWaypoint } from '../waypoints';
import { recordFixes, startRecording, stopRecording } from './recorder';

const A = buildNamedPosition('A', 0);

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

test('a place added between two fixes far apart starts a new leg', async () => {
  const { context, database, tour, describeRoute } = await createRecordingFixture([A]);
  await recordFixes(context, buildFixes([0.1, 2, 4]));
  const fields = buildPlaceFields({ name: 'Lunch', ...toPosition(5.5, 0.4) });
  await addPlace(database, { id: 'lunch', tourId: tour.id }, fields);

  await recordFixes(context, buildFixes([6, 8], 4));

  expect(await describeRoute()).toEqual(['A', 0.1, 2, 4, 'Lunch', 6, 8]);
});

test('a distant place added while recording stays ahead of the path', async () => {
  const { context, database, tour, describeRoute } = await createRecordingFixture([A]);
  await recordFixes(context, buildFixes([0.1, 1, 2]));
  const fields = buildPlaceFields({ name: 'Hotel', ...toPosition(300) });
  await addPlace(database, { id: 'hotel', tourId: tour.id }, fields);

  await recordFixes(context, buildFixes([3, 4], 4));

  expect(await describeRoute()).toEqual(['A', 0.1, 1, 2, 3, 4, 'Hotel']);
});

test('the path stays in its leg when it passes a place at more than 200 m', async () => {
  const places = [A, buildNamedPosition('B', 2.5, 0.25), buildNamedPosition('C', 9)];
  const { context, describeRoute } = await createRecordingFixture(places);

  await recordFixes(context, buildFixes([1, 2, 3, 4]));

  expect(await describeRoute()).toEqual(['A', 1, 2, 3, 4, 'B', 'C']);
});

test('a step that passes several places moves on to the leg of the earliest', async () => {
  const places = [A, buildNamedPosition('B', 2.3), buildNamedPosition('C', 2.6)];
  const { context, describeRoute } = await createRecordingFixture(places);

  await recordFixes(context, buildFixes([1, 2, 3]));

  expect(await describeRoute()).toEqual(['A', 1, 2, 'B', 3, 'C']);
});

test('a loop with a dense start does not reach its end place while leaving', async () => {
  const { context, describeRoute } = await createRecordingFixture([
    A,
    buildNamedPosition('End', 0),
  ]);

  await recordFixes(context, buildFixes([0.05, 1, 2]));

  expect(await describeRoute()).toEqual(['A', 0.05, 1, 2, 'End']);
});

test('a place passed twice keeps the pass that reached it', async () => {
  const places = [A, buildNamedPosition('B', 1.5)];
  const steps = [[1, 0.1], [2, 0.1], 3, 2, 1];

  expect(await describeRecordedRoute(places, steps)).toEqual(['A', 1, 'B', 2, 3, 2, 1]);
});

test('a hotel passed on the way to a sight is put at the return', async () => {
  const places = [A, buildNamedPosition('Sight', 4.2), buildNamedPosition('Hotel', 1.5)];

  const route = await describeRecordedRoute(places, [1, 2, 3, 4, [3, 0.5], 2, 1]);

  expect(route).toEqual(['A', 1, 2, 3, 4, 'Sight', 3, 2, 'Hotel', 1]);
});

test('places less than 200 m apart are each put at their closest approach', async () => {
  const places = [A, buildNamedPosition('B', 0.52), buildNamedPosition('C', 0.62)];
  const { context, tour, describeRoute } = await createRecordingFixture(places);
  await startRecording(context, tour, FINE_DETAIL);

  await recordFixes(context, buildFixes([0.3, 0.35, 0.45, 0.5, 0.55, 0.6, 0.65]));
  await stopRecording(context);

  expect(await describeRoute()).toEqual(['A', 0.3, 0.35, 0.45, 0.5, 'B', 0.55, 0.6, 'C', 0.65]);
});

test('a round trip that starts nearest its last leg visits the places in order', async () => {
  const places = [
    buildNamedPosition('A', 4.5, 3),
    buildNamedPosition('B', 7.5, 0),
    buildNamedPosition('C', 1.5, -1),
  ];
  const steps = [0, [2, 1.5], [4, 3], [5, 3], [7, 0.5], [7.6, -0.5], [4, -1], [2, -1], [1, -1]];

  const route = await describeRecordedRoute(places, steps);

  expect(route).toEqual([0, 2, 4, 'A', 5, 7, 'B', 7.6, 4, 2, 'C', 1]);
});

test('a tour planned to end at the hotel where the recording starts lies along the path', async () => {
  const places = [
    buildNamedPosition('Lake', 2.5, 1),
    buildNamedPosition('Summit', 3.9, -0.1),
    buildNamedPosition('Hotel', 0),
  ];
  const steps = [0.1, [2, 1], [3, 1], 4, [3, -1], [1, -1], 0.2];

  const route = await describeRecordedRoute(places, steps);

  expect(route).toEqual([0.1, 2, 'Lake', 3, 4, 'Summit', 3, 1, 0.2, 'Hotel']);
});

test('a place planned for the way back stays ahead, although the way out passes it', async () => {
  const places = [A, buildNamedPosition('Hut', 9), buildNamedPosition('Inn', 2.5)];

  const route = await describeRecordedRoute(places, [1, 2, 3, 4]);

  expect(route).toEqual(['A', 1, 2, 3, 4, 'Hut', 'Inn']);
});

test('a recording of only the way home follows the places', async () => {
  const places = [A, buildNamedPosition('Lake', 3, 4), buildNamedPosition('Hotel', 5)];

  const route = await describeRecordedRoute(places, [4.4, 3, 2, 0.1]);

  expect(route).toEqual(['A', 'Lake', 'Hotel', 4.4, 3, 2, 0.1]);
});

test('places that the path never nears stay ahead, although the route is longer so', async () => {
  const places = [A, buildNamedPosition('Far', 9), buildNamedPosition('End', 0)];

  const route = await describeRecordedRoute(places, [-0.1, -2, -4]);

  expect(route).toEqual(['A', -0.1, -2, -4, 'Far', 'End']);
});

test('a way home that starts some kilometres after the last place follows it', async () => {
  const places = [A, buildNamedPosition('B', 100)];

  const route = await describeRecordedRoute(places, [95, 80, 60, 40, 20, 0.1]);

  expect(route).toEqual(['A', 'B', 95, 80, 60, 40, 20, 0.1]);
});

test('a waypoint added by hand while recording keeps its position on Stop', async () => {
  const { context, database, tour, describeRoute } = await createRecordingFixture([A]);
  await recordFixes(context, buildFixes([1, 2, 3, 4]));
  await addWaypoint(database, { id: 'bend', tourId: tour.id }, toPosition(1.5, 0.2));

  await stopRecording(context);

  expect(await describeRoute()).toEqual(['A', 1, 1.5, 2, 3, 4]);
});

test('a recording that starts between the way out and the way back takes the way out', async () => {
  const places = [A, buildNamedPosition('B', 9), buildNamedPosition('End', 0)];

  expect(await describeRecordedRoute(places, [2, 3, 4])).toEqual(['A', 2, 3, 4, 'B', 'End']);
});

test('an end that the path has not reached stays last', async () => {
  const end = { ...buildNamedPosition('End', 0, 0.3), kind: 'end' };

  expect(await describeRecordedRoute([A, end], [0.1, 2, 4])).toEqual(['A', 0.1, 2, 4, 'End']);
});

test('a start stays first, although the path only leads to it', async () => {
  const start = { ...buildNamedPosition('Start', 4), kind: 'start' };

  expect(await describeRecordedRoute([start], [1, 2, 3])).toEqual(['Start', 1, 2, 3]);
});
