import { getVisit, matchPhoto } from './matching';

const NO_DATES = { arrivedAt: null, leftAt: null, startDate: null, endDate: null };
const TIMES = { arrivedAt: '2024-08-03T12:00:00.000Z', leftAt: '2024-08-03T14:00:00.000Z' };

function buildVisit(overrides, windowH = 12) {
  return getVisit({ id: 'a', lat: 48, lon: 11, ...NO_DATES, ...overrides }, windowH);
}

function formatWindow({ window }) {
  return [new Date(window.startMs).toISOString(), new Date(window.endMs).toISOString()];
}

function buildLocatedPhoto(overrides = {}) {
  return { assetId: 'x', takenAtMs: Date.parse(TIMES.arrivedAt), lat: 48, lon: 11, ...overrides };
}

describe('getVisit', () => {
  test('widens arrival to departure on both sides, and ignores the tour dates', () => {
    const visit = buildVisit({ ...TIMES, startDate: '2024-07-01', endDate: '2024-09-01' });

    expect(formatWindow(visit)).toEqual(['2024-08-03T00:00:00.000Z', '2024-08-04T02:00:00.000Z']);
  });

  test.each(['arrivedAt', 'leftAt'])('uses %s alone as both times', (field) => {
    const visit = buildVisit({ [field]: '2024-08-03T12:00:00.000Z' }, 1);

    expect(formatWindow(visit)).toEqual(['2024-08-03T11:00:00.000Z', '2024-08-03T13:00:00.000Z']);
  });

  test('uses whole local days of the tour, across a daylight saving change', () => {
    const visit = buildVisit({ startDate: '2024-03-30', endDate: '2024-03-31' }, 0);

    expect(formatWindow(visit)).toEqual(['2024-03-29T23:00:00.000Z', '2024-03-31T21:59:59.999Z']);
  });

  test.each(['startDate', 'endDate'])('uses %s alone as one day', (field) => {
    const visit = buildVisit({ [field]: '2024-08-03' }, 0);

    expect(formatWindow(visit)).toEqual(['2024-08-02T22:00:00.000Z', '2024-08-03T21:59:59.999Z']);
  });

  test('returns null without any date', () => {
    expect(buildVisit({})).toBeNull();
  });
});

describe('matchPhoto', () => {
  const visit = buildVisit(TIMES);

  test('matches inside the radius, with the distance', () => {
    expect(matchPhoto(buildLocatedPhoto({ lat: 48.0044 }), visit, [], 500)).toEqual({
      placeId: 'a',
      assetId: 'x',
      takenAt: TIMES.arrivedAt,
      distanceM: expect.closeTo(489.3, 0),
    });
  });

  test('does not match outside the radius', () => {
    expect(matchPhoto(buildLocatedPhoto({ lat: 48.0046 }), visit, [], 500)).toBeNull();
  });

  test.each([
    ['2024-08-02T23:59:59.999Z', false],
    ['2024-08-03T00:00:00.000Z', true],
    ['2024-08-04T02:00:00.000Z', true],
    ['2024-08-04T02:00:00.001Z', false],
  ])('a photo taken at %s matches: %s', (takenAt, isExpected) => {
    const photo = buildLocatedPhoto({ takenAtMs: Date.parse(takenAt) });

    expect(matchPhoto(photo, visit, [], 500) !== null).toBe(isExpected);
  });

  test('ignores a nearer place whose window excludes the photo', () => {
    const laterVisit = buildVisit({ id: 'b', lat: 48.001, startDate: '2025-08-03' });

    expect(matchPhoto(buildLocatedPhoto({ lat: 48.001 }), visit, [laterVisit], 500)).not.toBeNull();
  });

  test.each([
    ['the one nearer in time', { id: '0', arrivedAt: '2024-08-03T20:00:00.000Z' }],
    ['the shorter stay', { id: '0', startDate: '2024-08-03' }],
    ['the lower id', { id: 'b', ...TIMES }],
  ])('of two places at one position, matches only %s', (_, overrides) => {
    const otherVisit = buildVisit(overrides);

    expect(matchPhoto(buildLocatedPhoto(), visit, [otherVisit], 500)).not.toBeNull();
    expect(matchPhoto(buildLocatedPhoto(), otherVisit, [visit], 500)).toBeNull();
  });
});
