import { subDays } from 'date-fns';

import { generateLogbook } from '../../bench/logbook/generateLogbook';
import { buildDemoLogbook } from '../../dev/demo/buildDemoLogbook';
import type { RecordSet } from '../../src/domain/records';
import {
  buildExportFile,
  buildIncompressibleText,
  buildTourFixture,
} from '../../test/transferFixtures';
import { captureScreen, expect, navigateTo, openApp, runControl, test } from '../support';
import { chooseFile, openShareSheet } from '../support/transfer';

const demo = buildDemoLogbook();

function selectTours(...names: string[]): RecordSet {
  const tours = demo.tours.filter((tour) => names.includes(tour.name));
  const places = demo.places.filter((place) => tours.some(({ id }) => id === place.tourId));
  const ownerIds = new Set<string | null>([...tours, ...places].map(({ id }) => id));
  return {
    tours,
    places,
    waypoints: demo.waypoints.filter(({ tourId }) => ownerIds.has(tourId)),
    diary: demo.diary.filter(({ tourId, placeId }) => ownerIds.has(tourId ?? placeId)),
  };
}

function toFileText(records: Partial<RecordSet>): string {
  return JSON.stringify(buildExportFile(records));
}

function tombstone<Item>(record: Item, ageDays: number) {
  return { ...record, deleted: true, updatedAt: subDays(new Date(), ageDays).toISOString() };
}

const iceland = selectTours('Iceland Ring Road');

test('choosing a source', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, 'Import');
  await captureScreen(page, 'import-sources');

  const places = iceland.places.map((place) => ({ ...place, lat: 200 }));
  await chooseFile(page, 'tours.json', toFileText({ ...iceland, places }));
  await expect(page.getByText('Nothing was imported')).toBeVisible();
  await captureScreen(page, 'import-refused');

  await chooseFile(page, 'tours.json', toFileText({}));
  await expect(page.getByText('No tours inside')).toBeVisible();
  await captureScreen(page, 'import-no-tours');

  await page.getByRole('button', { name: 'Choose something else' }).click();
  await page.getByRole('button', { name: 'Paste' }).click();
  await expect(page.getByLabel('Export or QR code text')).toBeVisible();
  await captureScreen(page, 'import-paste');
});

test('scanning', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, 'Import');
  for (const [control, name] of [
    ['denyCamera', 'denied'],
    ['blockCamera', 'blocked'],
  ] as const) {
    await runControl(page, control);
    await page.getByRole('button', { name: 'Scan a QR code' }).click();
    await captureScreen(page, `import-camera-${name}`);
    await page.getByRole('button', { name: 'Import another way' }).click();
  }
  await runControl(page, 'allowCamera');
  await page.getByRole('button', { name: 'Scan a QR code' }).click();
  await captureScreen(page, 'import-scan');
  await runControl(page, 'scanQrCode', 'https://example.com/menu');
  await captureScreen(page, 'import-scan-foreign-code');
});

test('the preview', async ({ page }) => {
  const tours = iceland.tours.map((tour) => ({ ...tour, updatedAt: '2020-01-01T00:00:00.000Z' }));
  await openApp(page, { records: { ...iceland, tours } });
  await navigateTo(page, 'Import');
  await chooseFile(
    page,
    'summer-tours.json',
    toFileText(selectTours('Iceland Ring Road', 'Alps by Bike')),
  );
  await expect(page.getByRole('radio', { name: 'Merge' })).toBeChecked();
  await captureScreen(page, 'import-preview');

  await page.getByRole('radio', { name: 'Import as new' }).click();
  await expect(page.getByText('already in your logbook')).toBeVisible();
  await captureScreen(page, 'import-preview-duplicates');
});

test('the preview of a backup after deleting', async ({ page }) => {
  await openApp(page, {
    records: { ...iceland, tours: iceland.tours.map((tour) => tombstone(tour, 0)) },
  });
  await navigateTo(page, 'Import');
  await chooseFile(page, 'wendlog-2026-09-03.json', toFileText(demo));
  await page.getByRole('switch', { name: 'Restore what I deleted' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-preview-restore');
});

test('a long import', async ({ page }) => {
  test.slow();
  await openApp(page);
  await navigateTo(page, 'Import');
  await chooseFile(page, 'twenty-years.json', toFileText(generateLogbook('baseline', 1)));
  await page.getByRole('button', { name: 'Import 100 tours' }).click({ timeout: 60_000 });
  await captureScreen(page, 'import-progress');
});

test('sharing', async ({ page }) => {
  await openApp(page, { records: iceland });
  await openShareSheet(page, iceland.tours[0]?.id ?? '', 'Share by QR');
  await captureScreen(page, 'share-qr');

  const code = page.getByRole('img', { name: 'QR code of this tour' });
  await expect(code).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('switch', { name: /^Include diary/ })).toBeInViewport({ ratio: 1 });
});

test('sharing a tour that is too large for a code', async ({ page }) => {
  const { tour, records } = buildTourFixture({ notes: buildIncompressibleText(4000) });
  await openApp(page, { records });
  await openShareSheet(page, tour.id, 'Share by QR');
  await captureScreen(page, 'share-qr-too-large');
});

test('sharing a file', async ({ page }) => {
  await openApp(page, { records: iceland });
  await openShareSheet(page, iceland.tours[0]?.id ?? '', 'Export as file');
  await captureScreen(page, 'share-file');
});

test('your data', async ({ page }) => {
  await openApp(page, { records: iceland });
  await navigateTo(page, 'Settings');
  await page.getByRole('button', { name: 'Delete all data' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-data');
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await captureScreen(page, 'delete-all');
});

test('recently deleted', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, 'RecentlyDeleted');
  await captureScreen(page, 'recently-deleted-empty');

  await runControl(page, 'seedRecords', {
    tours: [
      ...iceland.tours,
      ...selectTours('Alps by Bike').tours.map((tour) => tombstone(tour, 0)),
    ],
    places: iceland.places.map((place, index) => (index === 2 ? tombstone(place, 12) : place)),
    diary: iceland.diary.slice(0, 1).map((entry) => tombstone(entry, 86)),
  });
  await expect(page.getByTestId('deleted-item')).toHaveCount(3);
  await captureScreen(page, 'recently-deleted');
});
