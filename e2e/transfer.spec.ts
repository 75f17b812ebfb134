import { inflateSync } from 'node:zlib';

import type { Page } from '@playwright/test';
import decodeQrImage from 'jsqr';
import { PNG } from 'pngjs';

import { buildDemoLogbook } from '../dev/demo/buildDemoLogbook';
import { COLLECTIONS, type RecordSet } from '../src/domain/records';
import { createQrShare } from '../src/services/qrPayload';
import {
  buildExportFile,
  buildIncompressibleText,
  buildTourFixture,
} from '../test/transferFixtures';
import { expect, navigateTo, openApp, restartApp, runControl, test } from './support';
import { chooseFile, openShareSheet, shareFile } from './support/transfer';

// A phone's pixel density, which the densest code needs.
test.use({ deviceScaleFactor: 3 });

const { tour, start, end, records } = buildTourFixture();

function sortById(recordSet: RecordSet) {
  return COLLECTIONS.map((collection) =>
    [...recordSet[collection]].sort((left, right) => left.id.localeCompare(right.id)),
  );
}

async function decodeShownCode(page: Page): Promise<string> {
  const picture = await page.getByRole('img', { name: 'QR code of this tour' }).screenshot();
  const { data, width, height } = PNG.sync.read(picture);
  return decodeQrImage(new Uint8ClampedArray(data), width, height)?.data ?? '';
}

async function scanCode(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await page.getByRole('button', { name: 'Scan a QR code' }).click();
  await expect(page.getByTestId('camera')).toBeVisible();
  await runControl(page, 'scanQrCode', text);
}

async function expectCounts(page: Page, names: string[]): Promise<void> {
  for (const name of names)
    await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
}

/** Returns the fixture with the longest notes that fit, less room for another `exportedAt`. */
function buildLargestQrTour(): RecordSet {
  for (let length = 2800; ; length--) {
    const tours = [{ ...tour, notes: buildIncompressibleText(length) }];
    const candidate = { ...records, tours, waypoints: [] };
    if ((createQrShare(candidate)?.payload.length ?? Infinity) <= 2792) return candidate;
  }
}

test('acceptance 9: export, delete everything and import gives the same data', async ({ page }) => {
  const logbook = buildDemoLogbook();
  await openApp(page, { logbook: 'demo' });
  await page.getByRole('button', { name: 'Settings' }).click();
  const backup = await shareFile(page, 'Export all data');

  await page.getByRole('button', { name: 'Delete all data' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText('All data deleted')).toBeVisible();
  await restartApp(page);
  await expect(page.getByText('No tours yet')).toBeVisible();

  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await chooseFile(page, backup.name, backup.text);
  await expectCounts(page, [`${logbook.tours.length} tours`, `${logbook.places.length} places`]);
  await page.getByRole('button', { name: `Import ${logbook.tours.length} tours` }).click();
  await page.getByRole('button', { name: 'Settings' }).click();

  const { text } = await shareFile(page, 'Export all data');
  expect(sortById(JSON.parse(text))).toEqual(sortById(logbook));
});

test('acceptance 10: a file with lat 200 imports nothing and names places[0].lat', async ({
  page,
}) => {
  const file = buildExportFile({ ...records, places: [{ ...start, lat: 200 }, end] });
  await openApp(page);
  await page.getByRole('button', { name: 'Import', exact: true }).click();

  await chooseFile(page, 'tours.json', JSON.stringify(file));

  await expect(
    page.getByText('places[0].lat is 200. Latitude must be between −90 and 90.'),
  ).toBeVisible();
  await restartApp(page);
  await expect(page.getByText('No tours yet')).toBeVisible();
});

test('acceptance 12: a tour shared by QR imports as new on a second device', async ({
  page,
  createDevice,
}) => {
  await openApp(page, { records });
  await openShareSheet(page, tour.id, 'Share by QR');
  await expect(page.getByText('2 places · 2 waypoints · 2 diary entries')).toBeVisible();
  const payload = await decodeShownCode(page);

  const recipient = await createDevice();
  await openApp(recipient);
  await scanCode(recipient, payload);
  await expectCounts(recipient, ['1 tour', '2 places', '2 waypoints', '2 entries']);
  await expect(recipient.getByRole('radio', { name: 'Import as new' })).toBeChecked();
  await recipient.getByRole('button', { name: 'Import 1 tour' }).click();
  await expect(recipient.getByText('Imported 1 tour')).toBeVisible();

  await navigateTo(recipient, 'Settings');
  const { text } = await shareFile(recipient, 'Export all data');
  expect(JSON.parse(text).tours).toEqual([{ ...tour, id: expect.not.stringMatching(tour.id) }]);
});

test('acceptance 12: the largest payload decodes from the rendered code', async ({ page }) => {
  const largestRecords = buildLargestQrTour();
  await openApp(page, { records: largestRecords });
  await openShareSheet(page, tour.id, 'Share by QR');

  const payload = await decodeShownCode(page);

  expect(payload.length).toBeGreaterThanOrEqual(2784);
  expect(JSON.parse(inflateSync(Buffer.from(payload, 'base64')).toString())).toMatchObject({
    ...largestRecords,
  });
});

test('a tour exported as a file opens from another app in the preview', async ({
  page,
  createDevice,
}) => {
  await openApp(page, { records });
  await openShareSheet(page, tour.id, 'Export as file');
  const file = await shareFile(page, 'Share as file');
  const recipient = await createDevice();
  await openApp(recipient);

  await runControl(recipient, 'openFileFromOtherApp', file);

  await expect(recipient.getByText('wendlog-alps-by-bike.json')).toBeVisible();
  await expectCounts(recipient, ['1 tour', '2 places', '2 waypoints', '2 entries']);
});
