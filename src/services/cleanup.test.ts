import { subDays } from 'date-fns';

import { createTestDatabase } from '../../test/database';
import { buildTour } from '../../test/factories';
import { dumpTables, exportRecords, mergeRecords } from '../../test/transfer';
import { buildTourFixture } from '../../test/transferFixtures';
import { runBulkTransaction } from '../db/bulkTransaction';
import { listDeletedItems } from '../db/deletedRecords';
import { updateSyncState } from '../db/syncState';
import type { RecordSet } from '../domain/records';
import { getRetentionCutoff } from '../domain/retention';
import { deleteAllData, purgeExpiredRecords } from './cleanup';
import { applyPatches } from './edits';
import { detachAccount } from './sync/account';

const { tour, start, end, tourEntry, placeEntry, records } = buildTourFixture();

function buildTombstone<Item>(record: Item, ageDays: number) {
  return { ...record, deleted: true, updatedAt: subDays(new Date(), ageDays).toISOString() };
}

async function createSyncedDatabase(logbook: Partial<RecordSet>) {
  const database = await createTestDatabase(logbook);
  await updateSyncState(database, { userId: 'user-1' });
  return database;
}

afterEach(() => jest.restoreAllMocks());

describe('deleteAllData', () => {
  test('leaves a device that has never synced as it was installed', async () => {
    const database = await createTestDatabase({
      ...records,
      places: [start, buildTombstone(end, 1)],
    });

    await deleteAllData(database);

    expect(await dumpTables(database)).toEqual(await dumpTables(await createTestDatabase()));
  });

  test('leaves no free page that holds the erased records', async () => {
    const database = await createTestDatabase({ tours: [{ ...tour, notes: 'x'.repeat(50_000) }] });

    await deleteAllData(database);

    expect(await database.getAll('PRAGMA freelist_count')).toEqual([{ freelist_count: 0 }]);
  });

  test('erases with the page cache of a bulk transaction', async () => {
    const database = await createTestDatabase(records);
    await database.run('CREATE TEMP TABLE observed (cache_size)');
    await database.run(`CREATE TEMP TRIGGER observe AFTER DELETE ON tours BEGIN
      INSERT INTO observed SELECT cache_size FROM pragma_cache_size;
    END`);

    await deleteAllData(database);

    expect(await database.getAll('SELECT cache_size FROM observed')).toEqual(
      await runBulkTransaction(database, (transaction) => transaction.getAll('PRAGMA cache_size')),
    );
  });

  test('leaves no trace of a deleted account', async () => {
    const database = await createSyncedDatabase(records);
    await database.run(`INSERT INTO remote_deletions VALUES ('tours', ?)`, [tour.id]);
    await detachAccount(database);

    await deleteAllData(database);

    expect(await dumpTables(database)).toEqual(await dumpTables(await createTestDatabase()));
  });

  test('tombstones the tours of a device that has synced', async () => {
    const database = await createSyncedDatabase(records);

    await deleteAllData(database);

    expect((await dumpTables(database)).tours).toMatchObject([{ id: tour.id, deleted: 1 }]);
  });

  test('can be undone on a device that has synced', async () => {
    const database = await createSyncedDatabase(records);

    await applyPatches(database, (await deleteAllData(database)) ?? {});

    expect(await exportRecords(database)).toEqual({
      ...records,
      tours: [{ ...tour, updatedAt: expect.any(String) }],
    });
  });

  test('is reversed by merging an export on a device that has synced', async () => {
    const database = await createSyncedDatabase(records);
    await deleteAllData(database);

    await mergeRecords(database, records);

    expect(await exportRecords(database)).toEqual({
      ...records,
      tours: [{ ...tour, updatedAt: expect.any(String) }],
    });
  });

  test('leaves no draft behind tombstones', async () => {
    const database = await createSyncedDatabase(records);
    await database.run(`INSERT INTO diary_drafts VALUES (?, '{}')`, [tour.id]);

    await deleteAllData(database);

    expect(await dumpTables(database)).not.toHaveProperty('diary_drafts');
  });
});

describe('purgeExpiredRecords', () => {
  test('erases an expired tour with its children and derived data', async () => {
    const database = await createTestDatabase({ ...records, tours: [buildTombstone(tour, 91)] });

    await purgeExpiredRecords(database);

    expect(await dumpTables(database)).toEqual(await dumpTables(await createTestDatabase()));
  });

  test('erases an expired place with its entries, and keeps the waypoints after it', async () => {
    const places = [buildTombstone(start, 91), buildTombstone(end, 91)];
    const database = await createTestDatabase({ ...records, places });

    await purgeExpiredRecords(database);

    const tables = await dumpTables(database);
    expect(tables).not.toHaveProperty('places');
    expect(tables).toMatchObject({ waypoints: { length: 2 }, diary: [{ id: tourEntry.id }] });
  });

  test.each([
    [
      'a tombstone of 89 days',
      () => createTestDatabase({ ...records, tours: [buildTombstone(tour, 89)] }),
    ],
    [
      'an expired tombstone on a synced device',
      () => createSyncedDatabase({ ...records, tours: [buildTombstone(tour, 91)] }),
    ],
  ])('keeps %s', async (_, createDatabase) => {
    const database = await createDatabase();
    const tablesBefore = await dumpTables(database);

    await purgeExpiredRecords(database);

    expect(await dumpTables(database)).toEqual(tablesBefore);
  });
});

describe('listDeletedItems', () => {
  async function listDeletedIds(changes: Partial<RecordSet>) {
    const database = await createTestDatabase({ ...records, ...changes });
    const items = await listDeletedItems(database, getRetentionCutoff(Date.now()));
    return items.map((item) => item.record.id);
  }

  test('lists the tours of a Delete all by date, the latest first', async () => {
    const tours = ['2021', '2024', '2022', '2023'].map((year, index) =>
      buildTour({ id: `tour-${index}`, startDate: `${year}-05-01`, endDate: null }),
    );
    const database = await createSyncedDatabase({ tours });
    let nowMs = Date.now();
    jest.spyOn(Date, 'now').mockImplementation(() => nowMs++);
    await deleteAllData(database);

    const items = await listDeletedItems(database, getRetentionCutoff(nowMs));

    expect(items.map(({ record }) => record.id)).toEqual(['tour-1', 'tour-3', 'tour-2', 'tour-0']);
  });

  test('lists the latest deletion first', async () => {
    const diary = [buildTombstone(tourEntry, 9), buildTombstone(placeEntry, 1)];

    expect(await listDeletedIds({ places: [buildTombstone(start, 5), end], diary })).toEqual([
      placeEntry.id,
      start.id,
      tourEntry.id,
    ]);
  });

  test('leaves out what is older than 90 days', async () => {
    expect(await listDeletedIds({ tours: [buildTombstone(tour, 91)] })).toEqual([]);
  });

  test('leaves out a record whose parent is deleted too', async () => {
    const changes = {
      places: [start, buildTombstone(end, 1)],
      diary: [buildTombstone(placeEntry, 2)],
    };

    expect(await listDeletedIds(changes)).toEqual([end.id]);
  });
});
