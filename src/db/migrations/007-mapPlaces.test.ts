import { createSqlJsDriver, createTestDatabase } from '../../../test/database';
import { buildPlace, buildTour } from '../../../test/factories';
import { openDatabase } from '../database';
import { MIGRATIONS } from './index';

const tour = buildTour();
const places = [
  buildPlace({ tourId: tour.id, order: 10, name: 'The "last" one', lat: 47.123456789012 }),
  buildPlace({ tourId: tour.id, order: 2, color: '#22C55E' }),
  buildPlace({ tourId: tour.id, order: 3, deleted: true }),
];

const selectLines = (database) => database.getAll('SELECT * FROM tour_lines');

async function upgradeDatabase({ tour_id, bounds, overview, line }) {
  const driver = await createSqlJsDriver();
  await driver.execAsync(`${MIGRATIONS.slice(0, 6).join(';')}; PRAGMA user_version = 6`);
  for (const [table, records] of Object.entries({ tours: [tour], places })) {
    await driver.runAsync(
      `INSERT INTO ${table} (id, data) SELECT value ->> 'id', value FROM json_each(?)`,
      [JSON.stringify(records)],
    );
  }
  await driver.runAsync('INSERT INTO tour_lines VALUES (?, ?, ?, ?)', [
    tour_id,
    bounds,
    overview,
    line,
  ]);
  return openDatabase(driver);
}

test('an upgraded tour has the row that a new one has', async () => {
  const [expectedRow] = await selectLines(await createTestDatabase({ tours: [tour], places }));

  const database = await upgradeDatabase(expectedRow);

  expect(await selectLines(database)).toEqual([expectedRow]);
});

test('erasing an upgraded tour erases its row', async () => {
  const row = { tour_id: tour.id, bounds: 'null', overview: '[]', line: '[]' };
  const database = await upgradeDatabase(row);

  await database.run('DELETE FROM tours');

  expect(await selectLines(database)).toEqual([]);
});
