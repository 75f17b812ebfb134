import fc from 'fast-check';

import { closeTestDatabases, createTestDatabase } from '../../../test/database';
import { buildWaypoint } from '../../../test/factories';
import { defineLogbook } from '../../../test/logbookArbitrary';
import {
  dumpTables,
  exportRecords,
  exportText,
  importCopies,
  mergeRecords,
  parseBytes,
  parseText,
} from '../../../test/transfer';
import { buildExportFile, buildTourFixture } from '../../../test/transferFixtures';
import { getFieldNames } from '../../domain/exportFormat';
import { COLLECTIONS, type ExportFile, type LogRecord, type RecordSet } from '../../domain/records';
import { findFieldErrors, RECORD_SCHEMAS } from '../../domain/schemas';
import { isValidWaypoint } from './findRecordError';
import { ImportError } from './ImportError';

const SEED = 20260903;
const liveLogbook = defineLogbook({ hasTombstones: false });
const anyLogbook = defineLogbook({ hasTombstones: true });

const edgeValue = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.uuid(),
  fc.constantFrom(
    undefined,
    null,
    '',
    '1',
    0.5,
    90,
    90.1,
    -180,
    181,
    2 ** 31,
    -(2 ** 31),
    Infinity,
    '2024-02-29T00:00:00.000Z',
    '2023-02-29T00:00:00.000Z',
    '2024-02-29T24:00:00.000Z',
    '0001-01-01T00:00:00+14:00',
    '9999-12-31T23:59:59-12:00',
  ),
);

function sortById(records: RecordSet) {
  return COLLECTIONS.map((collection) =>
    [...records[collection]].sort((left, right) => left.id.localeCompare(right.id)),
  );
}

/** Replaces each id by the position of its first use, which keeps the references comparable. */
function removeIdentity(records: RecordSet) {
  const ids: unknown[] = [];
  return JSON.stringify(records, (field, value) => {
    if (field === 'updatedAt') return undefined;
    if (!/^id$|Id$/.test(field) || value === null) return value;
    return ids.includes(value) ? ids.indexOf(value) : ids.push(value) - 1;
  });
}

async function expectImportOrClearError(parsing: Promise<ExportFile>) {
  const result = await parsing.catch((error: unknown) => error as Error);
  if (result instanceof Error) {
    expect(result).toBeInstanceOf(ImportError);
    expect(result.message).toMatch(/^.{10,300}\.$/su);
    expect(result.message).toContain((result as ImportError).path ?? '');
    return;
  }
  const errors = COLLECTIONS.flatMap((collection) =>
    result[collection].flatMap((record: LogRecord) =>
      findFieldErrors(RECORD_SCHEMAS[collection], record),
    ),
  );
  expect(errors).toEqual([]);
  await mergeRecords(await createTestDatabase(), result);
}

test('export, then import, preserves every field', async () => {
  const property = fc.asyncProperty(liveLogbook, async (records) => {
    const file = await parseText(await exportText(await createTestDatabase(records)));
    const target = await createTestDatabase();

    await mergeRecords(target, file);

    expect(sortById(await exportRecords(target))).toEqual(sortById(records));
  });
  await fc.assert(property.afterEach(closeTestDatabases), { seed: SEED, numRuns: 40 });
});

test('importing as new preserves the order, references and fields of a tour', async () => {
  const property = fc.asyncProperty(anyLogbook, async (records) => {
    const original = await createTestDatabase(records);
    const target = await createTestDatabase();

    await importCopies(target, records);

    expect(removeIdentity(await exportRecords(target))).toBe(
      removeIdentity(await exportRecords(original)),
    );
  });
  await fc.assert(property.afterEach(closeTestDatabases), { seed: SEED, numRuns: 40 });
});

test('merging twice equals merging once', async () => {
  const property = fc.asyncProperty(
    anyLogbook,
    anyLogbook,
    fc.boolean(),
    async (stored, incoming, restoresDeleted) => {
      const database = await createTestDatabase(stored);
      await mergeRecords(database, incoming, { restoresDeleted });
      const tablesAfterFirstMerge = await dumpTables(database);

      await mergeRecords(database, incoming, { restoresDeleted });

      expect(await dumpTables(database)).toEqual(tablesAfterFirstMerge);
    },
  );
  await fc.assert(property.afterEach(closeTestDatabases), { seed: SEED, numRuns: 100 });
});

test('a file with changed bytes imports or gets a clear error', async () => {
  const bytes = Buffer.from(JSON.stringify(buildExportFile(buildTourFixture().records)));
  const splice = [fc.nat(bytes.length), fc.nat(3), fc.uint8Array({ maxLength: 2 })] as const;
  const property = fc.asyncProperty(...splice, (offset, removedCount, inserted) => {
    const parts = [bytes.subarray(0, offset), inserted, bytes.subarray(offset + removedCount)];
    return expectImportOrClearError(parseBytes(Buffer.concat(parts)));
  });
  await fc.assert(property.afterEach(closeTestDatabases), { seed: SEED, numRuns: 300 });
});

test('a file with a changed value imports or gets a clear error', async () => {
  const file = buildExportFile(buildTourFixture().records);
  let valueCount = 0;
  JSON.stringify(file, (_, value) => (valueCount++, value));
  const property = fc.asyncProperty(fc.nat(valueCount - 1), edgeValue, (target, replacement) => {
    let index = 0;
    const text = JSON.stringify(file, (_, value) => (index++ === target ? replacement : value));
    return expectImportOrClearError(parseText(text ?? ''));
  });
  await fc.assert(property.afterEach(closeTestDatabases), { seed: SEED, numRuns: 500 });
});

test('isValidWaypoint agrees with the waypoint schema', () => {
  const fields = fc.constantFrom(...getFieldNames('waypoints'));
  const property = fc.property(fields, edgeValue, (field, value) => {
    const record = { ...buildWaypoint(), [field]: value };

    expect(isValidWaypoint(record)).toBe(
      findFieldErrors(RECORD_SCHEMAS.waypoints, record).length === 0,
    );
  });
  fc.assert(property, { seed: SEED, numRuns: 3000 });
});
