import { buildPlaceFields } from '../../../test/factories';
import { buildFixes, createRecordingFixture } from '../../../test/recordingFixture';
import { buildNamedPosition, createRouteFixture, toPosition } from '../../../test/routeFixture';
import { getRoute } from '../../db/recordReader';
import { getTourSummary } from '../../db/tourSummaries';
import { summarizeRoute } from '../../domain/route/summary';
import { deleteRecord, restoreRecord } from '../edits';
import { addPlace } from '../places';
import { moveWaypoint } from '../waypoints';
import { recordFixes, stopRecording } from './recorder';

const A = buildNamedPosition('A', 0);

test('the path goes on in order after the place of its leg is deleted', async () => {
  const fixture = await createRecordingFixture([A, buildNamedPosition('B', 1.5)]);
  await recordFixes(fixture.context, buildFixes([0.1, 1, 2, 3]));
  await deleteRecord(fixture.database, 'places', fixture.places[1].id);

  await recordFixes(fixture.context, buildFixes([4, 5], 5));

  expect(await fixture.describeRoute()).toEqual(['A', 0.1, 1, 2, 3, 4, 5]);
});

test('a place deleted before a recording is restored where it was', async () => {
  const items = [A, 1, buildNamedPosition('B', 1.5), 2, buildNamedPosition('C', 5.1)];
  const { context, database, places, describeRoute } = await createRecordingFixture(items);
  await deleteRecord(database, 'places', places[1].id);
  await recordFixes(context, buildFixes([3, 4, 5, 6]));
  await stopRecording(context);

  await restoreRecord(database, 'places', places[1].id);

  expect(await describeRoute()).toEqual(['A', 1, 'B', 2, 3, 4, 5, 'C', 6]);
});

test('the live distance stays right after the turning point is deleted', async () => {
  const { context, database, tour, places } = await createRecordingFixture([
    A,
    buildNamedPosition('Summit', 3.1),
  ]);
  await recordFixes(context, buildFixes([1, 2, 3, 2]));
  await deleteRecord(database, 'places', places[1].id);

  await recordFixes(context, buildFixes([1, 0], 5));

  expect((await getTourSummary(database, tour.id)).distanceM).toBeCloseTo(6000, -1);
});

test('the live distance follows a deleted place’s leg that moves in the route', async () => {
  const places = [buildNamedPosition('B', 0), buildNamedPosition('C', 3, 1)];
  const { context, database, tour, ...fixture } = await createRecordingFixture(places);
  await recordFixes(context, buildFixes([0.1, 1, 2]));
  await deleteRecord(database, 'places', fixture.places[0].id);

  await recordFixes(context, buildFixes([3, 5, 7, 9], 4));

  const { distanceM } = summarizeRoute(await getRoute(database, tour.id));
  expect((await getTourSummary(database, tour.id)).distanceM).toBeCloseTo(distanceM);
});

describe('a place that is deleted while the recording passes it', () => {
  async function recordPastDeletedPlace() {
    const fixture = await createRecordingFixture([A, buildNamedPosition('B', 2.5)]);
    await deleteRecord(fixture.database, 'places', fixture.places[1].id);
    await recordFixes(fixture.context, buildFixes([1, 2, 3, 4]));
    return fixture;
  }

  test('splits the path when it is restored after Stop', async () => {
    const { context, database, places, describeRoute } = await recordPastDeletedPlace();
    await stopRecording(context);

    await restoreRecord(database, 'places', places[1].id);

    expect(await describeRoute()).toEqual(['A', 1, 2, 'B', 3, 4]);
  });

  test('splits the path on Stop when it is restored before', async () => {
    const { context, database, places, describeRoute } = await recordPastDeletedPlace();
    await restoreRecord(database, 'places', places[1].id);

    await stopRecording(context);

    expect(await describeRoute()).toEqual(['A', 1, 2, 'B', 3, 4]);
  });
});

test('Undo is exact although the recording has gone on meanwhile', async () => {
  const places = [A, buildNamedPosition('Inn', 2.5, 0.3)];
  const { context, database, describeRoute, ...fixture } = await createRecordingFixture(places);
  await recordFixes(context, buildFixes([1, 2, 3, 4]));
  await deleteRecord(database, 'places', fixture.places[1].id);
  await recordFixes(context, buildFixes([5], 5));

  await restoreRecord(database, 'places', fixture.places[1].id);

  expect(await describeRoute()).toEqual(['A', 1, 2, 3, 4, 5, 'Inn']);
});

test('a place added before a deleted place stays before it on restore', async () => {
  const items = [A, 2, 4, buildNamedPosition('B', 10), 12, buildNamedPosition('C', 20)];
  const { database, tour, places, describeRoute } = await createRouteFixture(items);
  await deleteRecord(database, 'places', places[1].id);
  const fields = buildPlaceFields({ name: 'Cafe', ...toPosition(3) });
  await addPlace(database, { id: 'cafe', tourId: tour.id }, fields);

  await restoreRecord(database, 'places', places[1].id);

  expect(await describeRoute()).toEqual(['A', 2, 'Cafe', 4, 'B', 12, 'C']);
});

test('a restore is exact although the path was corrected meanwhile', async () => {
  const items = [A, 1, 2, 3, buildNamedPosition('Inn', 1.5)];
  const { database, places, waypoints, describeRoute } = await createRouteFixture(items);
  await deleteRecord(database, 'places', places[1].id);
  await moveWaypoint(database, waypoints[2].id, toPosition(4));

  await restoreRecord(database, 'places', places[1].id);

  expect(await describeRoute()).toEqual(['A', 1, 2, 4, 'Inn']);
});
