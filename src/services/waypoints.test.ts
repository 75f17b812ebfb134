import { buildNamedPosition, createRouteFixture, toPosition } from '../../test/routeFixture';
import { getLiveRecord } from '../db/recordReader';
import { UNKNOWN_INSTANT } from '../domain/records';
import { applyPatches } from './edits';
import { addWaypoint, deleteWaypoints, moveWaypoint } from './waypoints';

const A = buildNamedPosition('A', 0);
const B = buildNamedPosition('B', 10);

async function createRouteWithAddedWaypoint(items, position) {
  const fixture = await createRouteFixture(items);
  const ids = { id: 'new', tourId: fixture.tour.id };
  return { ...fixture, undoPatches: await addWaypoint(fixture.database, ids, position) };
}

test('addWaypoint goes between the two nearest waypoints', async () => {
  const { describeRoute } = await createRouteWithAddedWaypoint([A, 2, 6, 8, B], toPosition(4, 1));

  expect(await describeRoute()).toEqual(['A', 2, 4, 6, 8, 'B']);
});

test('addWaypoint never extends a tour beyond its last place', async () => {
  const { describeRoute } = await createRouteWithAddedWaypoint([A, B], toPosition(12, 1));

  expect(await describeRoute()).toEqual(['A', 12, 'B']);
});

test('addWaypoint extends a path at its open end', async () => {
  const { describeRoute } = await createRouteWithAddedWaypoint([A, 2, 4], toPosition(6));

  expect(await describeRoute()).toEqual(['A', 2, 4, 6]);
});

test('addWaypoint takes the time of the previous waypoint', async () => {
  const { database, waypoints } = await createRouteWithAddedWaypoint([A, 2, B], toPosition(6));

  const { recordedAt } = await getLiveRecord(database, 'waypoints', 'new');
  expect(recordedAt).toBe(waypoints[0].recordedAt);
});

test('addWaypoint takes the epoch when no waypoint precedes it', async () => {
  const { database } = await createRouteWithAddedWaypoint([A, B], toPosition(6));

  const { recordedAt } = await getLiveRecord(database, 'waypoints', 'new');
  expect(recordedAt).toBe(UNKNOWN_INSTANT);
});

test('addWaypoint can be undone', async () => {
  const fixture = await createRouteWithAddedWaypoint([A, 2, 6, B], toPosition(4));

  await applyPatches(fixture.database, fixture.undoPatches);

  expect(await fixture.describeRoute()).toEqual(['A', 2, 6, 'B']);
});

test('undoing addWaypoint restores the seq of the later waypoints', async () => {
  const fixture = await createRouteWithAddedWaypoint([A, 2, 6, B], toPosition(4));
  const { id, seq } = fixture.waypoints[1];

  await applyPatches(fixture.database, fixture.undoPatches);

  expect(await getLiveRecord(fixture.database, 'waypoints', id)).toMatchObject({ seq });
});

test('moveWaypoint keeps the position in the order', async () => {
  const { database, waypoints, describeRoute } = await createRouteFixture([A, 2, 6, B]);

  await moveWaypoint(database, waypoints[0].id, toPosition(8));

  expect(await describeRoute()).toEqual(['A', 8, 6, 'B']);
});

test('deleteWaypoints clears a leg and keeps its places', async () => {
  const { database, waypoints, describeRoute } = await createRouteFixture([A, 2, 6, B]);

  await deleteWaypoints(database, [waypoints[0].id, waypoints[1].id]);

  expect(await describeRoute()).toEqual(['A', 'B']);
});
