import { randomUUID } from 'node:crypto';

import { createSqlJsDriver, createTestDatabase } from '../../../test/database';
import { buildPlace, buildWaypoint } from '../../../test/factories';
import { dumpTables, exportRecords, importCopies, mergeRecords } from '../../../test/transfer';
import { buildExportFile, buildTourFixture } from '../../../test/transferFixtures';
import { openDatabase } from '../../db/database';
import { getRecords, getRoute } from '../../db/recordReader';
import { searchTourIds } from '../../db/search';
import { getTourSummary, listTourSummaries } from '../../db/tourSummaries';
import { deleteRecord } from '../edits';
import { updateTour } from '../tours';
import { previewImport } from './importPreview';

const EARLIER = '2020-01-01T00:00:00.000Z';
const LATER = '2025-01-01T00:00:00.000Z';
const FUTURE = '2199-01-01T00:00:00.000Z';
const { tour, start, end, records } = buildTourFixture();

function changeTour(changes: Partial<typeof tour>) {
  return { ...records, tours: [{ ...tour, ...changes }] };
}

describe('importAsNew', () => {
  test('shares no id with the file', async () => {
    const database = await createTestDatabase();

    await importCopies(database, records);

    const ids = JSON.stringify(await exportRecords(database)).match(/[0-9a-f-]{36}/g) ?? [];
    expect(ids.filter((id) => JSON.stringify(records).includes(id))).toEqual([]);
    expect(new Set(ids).size).toBe(7);
  });

  test('gives the copy the summary of the original', async () => {
    const database = await createTestDatabase(records);

    await importCopies(database, records);

    const [first, second] = await listTourSummaries(database);
    expect(second).toEqual({ ...first, id: expect.any(String) });
  });

  test('queues every copy for sync', async () => {
    const database = await createTestDatabase();

    await importCopies(database, records);

    expect(await database.getAll('SELECT base FROM outbox')).toEqual(Array(7).fill({ base: null }));
  });

  test('makes the copy searchable', async () => {
    const database = await createTestDatabase();

    await importCopies(database, changeTour({ name: 'Marmots' }));

    expect(await searchTourIds(database, ['marmot'])).toHaveLength(1);
  });

  test('keeps the order of waypoints with an equal seq', async () => {
    const database = await createTestDatabase();
    const ids = Array.from({ length: 20 }, () => randomUUID()).sort();
    const waypoints = ids.map((id, lat) => buildWaypoint({ id, tourId: tour.id, seq: 0, lat }));

    await importCopies(database, { ...records, waypoints: [...waypoints].reverse() });

    const [copy] = await listTourSummaries(database);
    const copies = (await getRoute(database, copy.id)).flatMap((leg) => leg.waypoints);
    expect(copies.map(({ lat }) => lat)).toEqual(waypoints.map(({ lat }) => lat));
  });

  test('maps an afterPlaceId that names no place to one new id', async () => {
    const database = await createTestDatabase();

    await importCopies(database, { ...records, places: [end] });

    const rows = await database.getAll(
      `SELECT DISTINCT data ->> 'afterPlaceId' AS id FROM waypoints`,
    );
    expect(rows).toEqual([{ id: expect.not.stringMatching(start.id) }]);
  });

  test('skips a tombstone and its children', async () => {
    const database = await createTestDatabase();

    await importCopies(database, { ...records, places: [start, { ...end, deleted: true }] });

    expect(await dumpTables(database)).toMatchObject({
      places: { length: 1 },
      diary: { length: 1 },
    });
  });

  test('dates no copy in the future', async () => {
    const database = await createTestDatabase();

    await importCopies(database, changeTour({ updatedAt: FUTURE }));

    const [copy] = await listTourSummaries(database);
    expect(Date.parse(copy?.updatedAt ?? '')).toBeLessThanOrEqual(Date.now());
  });
});

describe('importByMerge', () => {
  test.each([
    ['newer', LATER, 'From the file'],
    ['older', EARLIER, tour.name],
    ['equally old', tour.updatedAt, tour.name],
  ])('keeps the newer version when the file is %s', async (_, updatedAt, expectedName) => {
    const database = await createTestDatabase(records);

    await mergeRecords(database, changeTour({ name: 'From the file', updatedAt }));

    expect(await getTourSummary(database, tour.id)).toMatchObject({ name: expectedName });
  });

  test('queues what it adds for sync', async () => {
    const database = await createTestDatabase();

    await mergeRecords(database, records);

    expect((await dumpTables(database)).outbox).toHaveLength(7);
  });

  test('measures a new tour through its waypoints that sync delivered before it', async () => {
    const database = await createTestDatabase({ waypoints: records.waypoints });

    await mergeRecords(database, { ...records, waypoints: [] });

    const expected = await getTourSummary(await createTestDatabase(records), tour.id);
    expect(await getTourSummary(database, tour.id)).toEqual(expected);
  });

  test('keeps a newer place that has moved to another tour, when its old tour is new', async () => {
    const movedPlace = { ...end, tourId: randomUUID(), updatedAt: FUTURE };
    const database = await createTestDatabase({ places: [movedPlace] });

    await mergeRecords(database, records);

    expect(await getRecords(database, 'places', [end.id])).toEqual([movedPlace]);
  });

  test('stamps a restored record after its tombstone', async () => {
    const database = await createTestDatabase(changeTour({ deleted: true, updatedAt: FUTURE }));

    await mergeRecords(database, records);

    expect(await getRecords(database, 'tours', [tour.id])).toEqual([
      { ...tour, updatedAt: '2199-01-01T00:00:00.001Z' },
    ]);
  });

  test('restores a record with the edits made after the export', async () => {
    const database = await createTestDatabase(records);
    await updateTour(database, tour.id, { notes: 'Written later' });
    await deleteRecord(database, 'tours', tour.id);

    await mergeRecords(database, records);

    expect(await getTourSummary(database, tour.id)).toMatchObject({ notes: 'Written later' });
  });

  test('leaves a deleted tour and its children alone when restoring is off', async () => {
    const database = await createTestDatabase(changeTour({ deleted: true, updatedAt: LATER }));
    const tablesBefore = await dumpTables(database);
    const places = [...records.places, buildPlace({ tourId: tour.id })];

    await mergeRecords(database, { ...records, places }, { restoresDeleted: false });

    expect(await dumpTables(database)).toEqual(tablesBefore);
  });

  test('applies a newer tombstone, and starts its 90 days now', async () => {
    const database = await createTestDatabase(records);
    const startMs = Date.now();

    await mergeRecords(database, {
      ...records,
      places: [start, { ...end, deleted: true, updatedAt: LATER }],
    });

    const [stored] = await getRecords(database, 'places', [end.id]);
    expect(stored?.deleted).toBe(true);
    expect(Date.parse(stored?.updatedAt ?? '')).toBeGreaterThanOrEqual(startMs);
  });

  test('ignores an older tombstone', async () => {
    const database = await createTestDatabase(records);

    await mergeRecords(database, changeTour({ deleted: true, updatedAt: EARLIER }));

    expect(await exportRecords(database)).toEqual(records);
  });

  test('keeps an edit made after merging a file dated in the future', async () => {
    const database = await createTestDatabase();
    await mergeRecords(database, changeTour({ updatedAt: FUTURE }));
    await updateTour(database, tour.id, { name: 'Renamed' });

    await mergeRecords(database, changeTour({ updatedAt: FUTURE }));

    expect(await getTourSummary(database, tour.id)).toMatchObject({ name: 'Renamed' });
  });
});

describe('an interrupted import', () => {
  async function openInterruptedDatabase(interrupt: () => void) {
    const driver = await createSqlJsDriver();
    return openDatabase({
      ...driver,
      runAsync(sql, parameters) {
        if (sql.includes('INSERT INTO waypoints')) interrupt();
        return driver.runAsync(sql, parameters);
      },
    });
  }

  test('leaves the database as it was after a cancel', async () => {
    const controller = new AbortController();
    const database = await openInterruptedDatabase(() => controller.abort());
    const tablesBefore = await dumpTables(database);

    await expect(mergeRecords(database, records, { signal: controller.signal })).rejects.toThrow(
      'aborted',
    );

    expect(await dumpTables(database)).toEqual(tablesBefore);
  });

  test('leaves the database as it was after a failed write', async () => {
    const database = await openInterruptedDatabase(() => {
      throw new Error('database or disk is full');
    });
    const tablesBefore = await dumpTables(database);

    await expect(importCopies(database, records)).rejects.toThrow('disk is full');

    expect(await dumpTables(database)).toEqual(tablesBefore);
  });
});

describe('previewImport', () => {
  test('counts neither tombstones nor their children', async () => {
    const file = buildExportFile({ ...records, places: [start, { ...end, deleted: true }] });

    const { counts } = await previewImport(await createTestDatabase(), file);

    expect(counts).toEqual({ tours: 1, places: 1, waypoints: 2, diary: 1 });
  });

  test('counts what Merge adds, replaces and leaves unchanged', async () => {
    const places = [start, end, buildPlace({ tourId: tour.id })];
    const file = buildExportFile({ ...changeTour({ updatedAt: LATER }), places });

    const { mergeCounts } = await previewImport(await createTestDatabase(records), file);

    expect(mergeCounts).toMatchObject({
      added: { places: 1 },
      replaced: { tours: 1 },
      unchanged: { tours: 0, places: 2, waypoints: 2, diary: 2 },
    });
  });

  test('counts the children of a deleted tour as restored', async () => {
    const database = await createTestDatabase(changeTour({ deleted: true, updatedAt: LATER }));

    const { mergeCounts } = await previewImport(database, buildExportFile(records));

    expect(mergeCounts.restored).toEqual({ tours: 1, places: 2, waypoints: 2, diary: 2 });
  });

  test('recognises a tour that was imported as new before', async () => {
    const database = await createTestDatabase({ tours: [{ ...tour, id: randomUUID() }] });

    expect(await previewImport(database, buildExportFile(records))).toMatchObject({
      existingTourCount: 1,
    });
  });

  test('reports a replacement that is dated in the future', async () => {
    const file = buildExportFile(changeTour({ updatedAt: FUTURE }));

    expect(await previewImport(await createTestDatabase(records), file)).toMatchObject({
      hasFutureEdits: true,
    });
  });
});
