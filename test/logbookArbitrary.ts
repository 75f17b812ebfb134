import fc from 'fast-check';

import { createRandom, generateId } from '../bench/logbook/random';
import { PLACE_KINDS, TOUR_TYPES, type RecordSet } from '../src/domain/records';
import { sanitizeText } from '../src/domain/text';

const text = fc.string({ unit: 'binary', maxLength: 20 }).map(sanitizeText);
const name = text.map((suffix) => `A${suffix}`);
const instant = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2200-01-01'), noInvalidDate: true })
  .map((value) => value.toISOString());
const date = instant.map((value) => value.slice(0, 10));
const color = fc.stringMatching(/^#[0-9A-F]{6}$/);
// A narrow range, so that ties occur.
const sortKey = fc.integer({ min: -1, max: 2 });
// JSON has no negative zero.
const defineDegrees = (max: number) =>
  fc.double({ min: -max, max, noNaN: true }).map((value) => value + 0);
const position = { lat: defineDegrees(90), lon: defineDegrees(180) };

function defineRange(value: fc.Arbitrary<string>) {
  return fc
    .tuple(fc.option(value), fc.option(value))
    .map(([from, to]) => (from && to && from > to ? ([to, from] as const) : ([from, to] as const)));
}

function defineTourTree(deleted: fc.Arbitrary<boolean>) {
  const common = { updatedAt: instant, deleted };
  const described = { name, symbol: name, notes: text, ...common };
  const defineList = <Item>(item: fc.Arbitrary<Item>) => fc.array(item, { maxLength: 4 });
  const plain = { noNullPrototype: true };
  return fc.record({
    tour: fc.record(
      {
        ...described,
        type: fc.constantFrom(...TOUR_TYPES),
        color,
        tags: defineList(name),
        createdAt: instant,
        range: defineRange(date),
      },
      plain,
    ),
    places: defineList(
      fc.record(
        {
          ...described,
          ...position,
          order: sortKey,
          kind: fc.constantFrom(...PLACE_KINDS),
          color: fc.option(color),
          range: defineRange(instant),
        },
        plain,
      ),
    ),
    waypoints: defineList(
      fc.record(
        {
          ...common,
          ...position,
          seq: sortKey,
          recordedAt: instant,
          hidden: fc.boolean(),
          placeIndex: fc.nat(4),
        },
        plain,
      ),
    ),
    diary: defineList(fc.record({ ...common, date, text, placeIndex: fc.nat(4) }, plain)),
  });
}

/** An id depends only on the record's position, so two logbooks hold versions of the same records. */
function getId(tourIndex: number, collectionIndex: number, index: number): string {
  return generateId(createRandom(1 + tourIndex * 100 + collectionIndex * 10 + index));
}

/** Valid logbooks with arbitrary values in every field. */
export function defineLogbook({
  hasTombstones,
}: {
  hasTombstones: boolean;
}): fc.Arbitrary<RecordSet> {
  const deleted = hasTombstones ? fc.constantFrom(false, false, true) : fc.constant(false);
  return fc.array(defineTourTree(deleted), { minLength: 1, maxLength: 3 }).map((trees) => {
    const records: RecordSet = { tours: [], places: [], waypoints: [], diary: [] };
    trees.forEach(({ tour: { range, ...tour }, places, waypoints, diary }, tourIndex) => {
      const tourId = getId(tourIndex, 0, 0);
      const getPlaceId = (index: number) => (places[index] ? getId(tourIndex, 1, index) : null);
      records.tours.push({ ...tour, id: tourId, startDate: range[0], endDate: range[1] });
      places.forEach(({ range: [arrivedAt, leftAt], ...place }, index) => {
        records.places.push({
          ...place,
          id: getId(tourIndex, 1, index),
          tourId,
          arrivedAt,
          leftAt,
        });
      });
      waypoints.forEach(({ placeIndex, ...waypoint }, index) => {
        const afterPlaceId = getPlaceId(placeIndex);
        records.waypoints.push({
          ...waypoint,
          id: getId(tourIndex, 2, index),
          tourId,
          afterPlaceId,
        });
      });
      diary.forEach(({ placeIndex, ...entry }, index) => {
        const placeId = getPlaceId(placeIndex);
        const id = getId(tourIndex, 3, index);
        records.diary.push({ ...entry, id, tourId: placeId ? null : tourId, placeId });
      });
    });
    return records;
  });
}
