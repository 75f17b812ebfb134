import { buildGpx, buildNorthwardPoints, buildPlaceXml, buildTrackXml } from '../test/gpxFixtures';
import { buildTourFixture } from '../test/transferFixtures';
import { expect, navigateTo, openApp, runControl, test } from './support';
import { chooseFile, chooseFiles, openShareSheet, shareFile } from './support/transfer';

const RIDGE_FILE = buildGpx(
  buildPlaceXml('Hut', [47.045, 11]),
  buildTrackXml('Ridge walk', buildNorthwardPoints(10, { start: '2024-08-03T08:00Z' })),
);

test('a GPX file becomes a tour on the map', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, 'Import');

  await chooseFile(page, 'ridge.gpx', RIDGE_FILE);
  await page.getByRole('button', { name: 'Import 1 tour' }).click();

  await expect(page.getByTestId('map-line').first()).toBeAttached();
  await expect(page.getByTestId('map').getByRole('button', { name: 'Hut' })).toBeVisible();
  await expect(page.getByRole('group', { name: /^10(\.0)? km$/ })).toBeVisible();
});

test('an unreadable file is named while the other one imports', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, 'Import');

  await chooseFiles(page, { 'cut.gpx': RIDGE_FILE.slice(0, 200), 'ridge.gpx': RIDGE_FILE });

  await expect(page.getByText(/cut\.gpx: This file is incomplete/)).toBeVisible();
  await page.getByRole('button', { name: 'Import 1 tour' }).click();
  await expect(page.getByText('Imported 1 tour')).toBeVisible();
});

test('a GPX file from another app opens in the preview', async ({ page }) => {
  await openApp(page);

  await runControl(page, 'openFileFromOtherApp', { name: 'ridge.gpx', text: RIDGE_FILE });

  await expect(page.getByRole('checkbox', { name: /Ridge walk/ })).toBeChecked();
});

test('the diary switch governs the GPX export', async ({ page }) => {
  const { tour, records } = buildTourFixture();
  await openApp(page, { records, settings: { includesDiaryInShare: true } });
  await openShareSheet(page, tour.id, 'Export as GPX');

  const withDiary = await shareFile(page, 'Share as GPX');
  await page.getByRole('switch', { name: /Include diary and notes/ }).click();
  const withoutDiary = await shareFile(page, 'Share as GPX');

  expect(withDiary.name).toBe('wendlog-alps-by-bike.gpx');
  expect(withDiary.text).toContain('Bring a pump.');
  expect(withoutDiary.text).not.toContain('<desc>');
});
