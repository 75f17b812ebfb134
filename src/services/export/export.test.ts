import { readFileSync } from 'node:fs';

import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import fc from 'fast-check';

import { concatRecordSets } from '../../../bench/logbook/generateLogbook';
import schema from '../../../docs/export-format.schema.json';
import { createTestDatabase } from '../../../test/database';
import { buildLeg } from '../../../test/factories';
import { createFakeFiles } from '../../../test/fakes/files';
import { defineLogbook } from '../../../test/logbookArbitrary';
import { exportRecords, exportText, mergeRecords, parseText } from '../../../test/transfer';
import { buildTourFixture } from '../../../test/transferFixtures';
import { deleteRecord } from '../edits';
import { exportLogbook } from './exportLogbook';
import { exportTour } from './exportTour';
import { readTourRecords, removeDiaryAndNotes } from './tourRecords';

const { tour, start, end, tourEntry, records } = buildTourFixture();
const validate = addFormats(new Ajv()).compile(schema);

function getSchemaErrors(text = '') {
  return validate(JSON.parse(text)) ? [] : validate.errors;
}

describe('the JSON Schema', () => {
  test('accepts the export of any logbook', async () => {
    const property = fc.asyncProperty(defineLogbook({ hasTombstones: true }), async (logbook) => {
      expect(getSchemaErrors(await exportText(await createTestDatabase(logbook)))).toEqual([]);
    });
    await fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('accepts the example in the documentation', () => {
    const example = /```json([^`]+)```/.exec(readFileSync('docs/export-format.md', 'utf8'))?.[1];

    expect(getSchemaErrors(example)).toEqual([]);
  });

  test('refuses a latitude of 200', async () => {
    const text = (await exportText(await createTestDatabase(records))).replace('48.137', '200');

    expect(getSchemaErrors(text)).toMatchObject([{ instancePath: '/places/0/lat' }]);
  });
});

describe('exportLogbook', () => {
  test('leaves out a deleted place and its diary entries', async () => {
    const database = await createTestDatabase(records);

    await deleteRecord(database, 'places', end.id);

    expect(await exportRecords(database)).toEqual({
      ...records,
      places: [start],
      diary: [tourEntry],
    });
  });

  test('writes the resolved leg of waypoints whose place is deleted', async () => {
    const database = await createTestDatabase(records);

    await deleteRecord(database, 'places', start.id);

    const { waypoints } = await exportRecords(database);
    expect(waypoints.map((waypoint) => waypoint.afterPlaceId)).not.toContain(start.id);
    expect(waypoints).toHaveLength(2);
  });

  test('does not depend on the order in which records and fields were stored', async () => {
    const logbook = concatRecordSets([records, buildTourFixture().records]);
    const reversed = JSON.parse(JSON.stringify(logbook), (field, value) => {
      if (Array.isArray(value)) return value.reverse();
      return value?.id ? Object.fromEntries(Object.entries(value).reverse()) : value;
    });

    const exported = await exportRecords(await createTestDatabase(reversed));

    expect(JSON.stringify(exported)).toBe(
      JSON.stringify(await exportRecords(await createTestDatabase(logbook))),
    );
  });

  test('writes a long tour in chunks', async () => {
    const waypoints = buildLeg(tour.id, start.id, Array(3000).fill({ lat: 47, lon: 11 }));
    const files = createFakeFiles();

    await exportLogbook(await createTestDatabase({ ...records, waypoints }), files);

    const [chunks = []] = files.outgoingChunksByName.values();
    const longestLength = Math.max(...chunks.map((chunk) => chunk.length));
    expect(longestLength).toBeLessThan(chunks.join('').length / 5);
  });

  test('splits a large logbook into files of whole tours that import', async () => {
    const logbook = concatRecordSets(Array.from({ length: 5 }, () => buildTourFixture().records));
    const database = await createTestDatabase(logbook);
    const files = createFakeFiles();
    const target = await createTestDatabase();

    await exportLogbook(database, files, { maxFileBytes: 5000 });

    expect(files.sharedFiles.map(({ name }) => name.slice(-16))).toEqual(
      [1, 2, 3].map((part) => `part-${part}-of-3.json`),
    );
    for (const { text } of files.sharedFiles) {
      expect(Buffer.byteLength(text)).toBeLessThanOrEqual(5000);
      await mergeRecords(target, await parseText(text));
    }
    expect(await exportRecords(target)).toEqual(await exportRecords(database));
  });

  test('shares nothing and leaves no file after a cancel', async () => {
    const files = createFakeFiles();

    const exporting = exportLogbook(await createTestDatabase(records), files, {
      signal: AbortSignal.abort(),
    });

    await expect(exporting).rejects.toThrow('aborted');
    expect([files.sharedFiles.length, files.outgoingChunksByName.size]).toEqual([0, 0]);
  });
});

describe('exportTour', () => {
  test('shares the records of that tour alone', async () => {
    const database = await createTestDatabase(
      concatRecordSets([records, buildTourFixture().records]),
    );
    const files = createFakeFiles();

    await exportTour(files, (await readTourRecords(database, tour.id)) ?? concatRecordSets([]));

    expect(await parseText(files.sharedFiles[0]?.text ?? '')).toMatchObject(records);
  });

  test('removes the previous export from the cache', async () => {
    const files = createFakeFiles();
    await exportTour(files, buildTourFixture({ name: 'Iceland' }).records);

    await exportTour(files, records);

    expect([...files.outgoingChunksByName.keys()]).toEqual(['wendlog-alps-by-bike.json']);
  });
});

describe('removeDiaryAndNotes', () => {
  test('leaves no diary text and no notes', async () => {
    expect(JSON.stringify(await removeDiaryAndNotes(records))).not.toMatch(/pump|Gate 4|Rain|Café/);
  });

  test('gives a tour that erases no notes when it is edited and merged back', async () => {
    const database = await createTestDatabase(records);
    const shared = await removeDiaryAndNotes(records);
    const tours = [{ ...shared.tours[0], name: 'Renamed', updatedAt: new Date().toISOString() }];

    await mergeRecords(database, { ...shared, tours });

    expect(await readTourRecords(database, tour.id)).toEqual(records);
  });

  test('keeps the ids of a tour that has no notes', async () => {
    const tours = [{ ...tour, notes: '' }];

    expect(await removeDiaryAndNotes({ ...records, tours, places: [] })).toMatchObject({ tours });
  });
});
