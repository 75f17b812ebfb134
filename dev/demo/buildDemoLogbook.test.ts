import { getSymbolIcon } from '../../src/config/symbols';
import { COLLECTIONS, TOUR_TYPES } from '../../src/domain/records';
import { findFieldErrors, RECORD_SCHEMAS } from '../../src/domain/schemas';
import { buildDemoLogbook } from './buildDemoLogbook';

const logbook = buildDemoLogbook();

test.each(COLLECTIONS)('every record in %s is valid', (collection) => {
  const schema = RECORD_SCHEMAS[collection];
  expect(logbook[collection].flatMap((record) => findFieldErrors(schema, record))).toEqual([]);
});

test('has a tour of every type', () => {
  expect(new Set(logbook.tours.map((tour) => tour.type))).toEqual(new Set(TOUR_TYPES));
});

test('uses only symbols from the catalogue', () => {
  const symbols = [...logbook.tours, ...logbook.places].map((record) => record.symbol);
  expect(symbols.map(getSymbolIcon)).toEqual(symbols);
});
