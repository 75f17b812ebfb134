import {
  buildFixes,
  createRecordingFixture,
  describeRecordedRoute,
} from '../../../test/recordingFixture';
import { buildNamedPosition, toPosition } from '../../../test/routeFixture';
import { UNKNOWN_INSTANT } from '../../domain/records';
import { recordFixes } from './recorder';

const A = buildNamedPosition('A', 0);
/** After the time of the fixtures' waypoints, and before the recording. */
const EVENING = '2026-01-01T20:00:00.000Z';

test('a second day starts in the leg of the place where the first ended', async () => {
  const items = [A, 2, 4, buildNamedPosition('B', 5), buildNamedPosition('C', 20)];

  const route = await describeRecordedRoute(items, [5.1, 6, 7]);

  expect(route).toEqual(['A', 2, 4, 'B', 5.1, 6, 7, 'C']);
});

describe('the way home, after a second night at a hotel', () => {
  const items = [A, 2, 4, buildNamedPosition('Hotel', 5), 7, buildNamedPosition('Lake', 9), 7, 5];
  const earlierDays = ['A', 2, 4, 'Hotel', 7, 'Lake', 7, 5];

  test('follows the earlier days when it starts at the hotel', async () => {
    expect(await describeRecordedRoute(items, [4.9, 4, 3])).toEqual([...earlierDays, 4.9, 4, 3]);
  });

  test('follows the earlier days when it starts on the road of the first day', async () => {
    expect(await describeRecordedRoute(items, [3, 2, 1])).toEqual([...earlierDays, 3, 2, 1]);
  });
});

test('an unfinished earlier leg is continued, although a later one is recorded', async () => {
  const items = [A, 1, 2, buildNamedPosition('B', 10), 12, 19, buildNamedPosition('C', 20)];

  const route = await describeRecordedRoute(items, [2.1, 3, 4]);

  expect(route).toEqual(['A', 1, 2, 2.1, 3, 4, 'B', 12, 19, 'C']);
});

test('a day trip from a hotel that is planned three times starts at its next stay', async () => {
  const hotel = buildNamedPosition('Hotel', 0);
  const items = [
    hotel,
    2,
    buildNamedPosition('S', 3),
    1,
    hotel,
    buildNamedPosition('T', -9),
    hotel,
  ];

  const { context, describeRoute } = await createRecordingFixture(items);

  await recordFixes(context, buildFixes([-0.1, -1, -2]));

  expect(await describeRoute()).toEqual(['Hotel', 2, 'S', 1, 'Hotel', -0.1, -1, -2, 'T', 'Hotel']);
});

test('a second day starts after a hotel that lies some way from the road', async () => {
  const { context, describeRoute } = await createRecordingFixture([
    A,
    2,
    4,
    buildNamedPosition('Hotel', 4, 0.5),
  ]);

  await recordFixes(context, buildFixes([4.1, 6, 8]));

  expect(await describeRoute()).toEqual(['A', 2, 4, 'Hotel', 4.1, 6, 8]);
});

test('a place that an earlier day skipped moves to the day that visits it', async () => {
  const castle = { ...buildNamedPosition('Castle', 6.5), updatedAt: '2020-01-01T00:00:00.000Z' };
  const items = [A, 1, castle, 2, 3];

  expect(await describeRecordedRoute(items, [4, 5, 6, 7])).toEqual([
    ...['A', 1, 2, 3],
    ...[4, 5, 6, 'Castle', 7],
  ]);
});

describe('a place that an earlier day passed, and that is stored after that day', () => {
  const recordedAt = '2025-05-02T10:00:00.000Z';
  const earlierDay = [1, 2, 3].map((eastKm) => ({ ...toPosition(eastKm), recordedAt }));

  function describeRouteAfterNextDay(updatedAt) {
    const inn = { ...buildNamedPosition('Inn', 1.5), updatedAt };
    return describeRecordedRoute([A, ...earlierDay, inn], [3.1, 4, 5]);
  }

  test('moves into that day if it was planned before it', async () => {
    const route = await describeRouteAfterNextDay('2025-05-01T10:00:00.000Z');

    expect(route).toEqual(['A', 1, 'Inn', 2, 3, 3.1, 4, 5]);
  });

  test('stays after that day if the user put it there afterwards', async () => {
    const route = await describeRouteAfterNextDay('2025-05-02T20:00:00.000Z');

    expect(route).toEqual(['A', 1, 2, 3, 'Inn', 3.1, 4, 5]);
  });
});

test('a place that the user put in an earlier day stays, although a later day comes closer', async () => {
  const castle = { ...buildNamedPosition('Castle', 3, 0.9), updatedAt: EVENING };

  const route = await describeRecordedRoute([A, 2, castle, 4, 6], [6.1, [5, 1], [4, 1], [2, 1]]);

  expect(route).toEqual(['A', 2, 'Castle', 4, 6, 6.1, 5, 4, 2]);
});

describe('a recording that starts in an earlier leg without a path', () => {
  const items = [A, buildNamedPosition('B', 6), 7, 8];

  test('fills that leg in when it runs along it', async () => {
    expect(await describeRecordedRoute(items, [2, 3, 4])).toEqual(['A', 2, 3, 4, 'B', 7, 8]);
  });

  test('stays in that leg when it runs up to its end', async () => {
    expect(await describeRecordedRoute(items, [2, 4, 5.9])).toEqual(['A', 2, 4, 5.9, 'B', 7, 8]);
  });

  test('follows the earlier path when it is the way back', async () => {
    expect(await describeRecordedRoute(items, [5, 3, 1])).toEqual(['A', 'B', 7, 8, 5, 3, 1]);
  });
});

test('a return that starts on the road of an earlier day follows all earlier days', async () => {
  const items = [A, 2, 4, 6, buildNamedPosition('B', 7), 20, 30];

  const route = await describeRecordedRoute(items, [3, 2, 1]);

  expect(route).toEqual(['A', 2, 4, 6, 'B', 20, 30, 3, 2, 1]);
});

test('a recording that returns to the place of its leg follows the earlier path', async () => {
  expect(await describeRecordedRoute([A, 1, 2], [9, 5, 1])).toEqual(['A', 1, 2, 9, 5, 1]);
});

test('a place that was edited moves to the first day that comes near it', async () => {
  const castle = { ...buildNamedPosition('Castle', 6.5), updatedAt: EVENING };

  const route = await describeRecordedRoute([A, 1, castle, 2, 3], [4, 5, 6, 7]);

  expect(route).toEqual(['A', 1, 2, 3, 4, 5, 6, 'Castle', 7]);
});

test('a place logged in the evening stays before the next day, however far off', async () => {
  const lake = { ...buildNamedPosition('Lake', 20, 10), updatedAt: EVENING };

  const route = await describeRecordedRoute([A, 10, 20, lake], [20.1, 30, 40]);

  expect(route).toEqual(['A', 10, 20, 'Lake', 20.1, 30, 40]);
});

describe('a waypoint drawn in advance', () => {
  const drawWaypoint = (eastKm, northKm) => ({
    ...toPosition(eastKm, northKm),
    recordedAt: UNKNOWN_INSTANT,
  });

  test('on the way home leaves the way out to the recording', async () => {
    const items = [
      A,
      buildNamedPosition('B', 9),
      drawWaypoint(5, -3),
      buildNamedPosition('End', 0),
    ];

    expect(await describeRecordedRoute(items, [0.1, 2, 4])).toEqual([
      'A',
      0.1,
      2,
      4,
      'B',
      5,
      'End',
    ]);
  });

  test('stays in its leg when that leg is recorded', async () => {
    const items = [A, drawWaypoint(5, 3), buildNamedPosition('B', 9)];

    expect(await describeRecordedRoute(items, [0.1, 2, 4])).toEqual(['A', 5, 0.1, 2, 4, 'B']);
  });
});
