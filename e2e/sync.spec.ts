import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { buildDiaryEntry, buildLeg, buildPlaces, buildTour } from '../test/factories';
import { expect, navigateTo, openApp, restartApp, runControl, seedRecords, test } from './support';
import { createEmail, openSignedInApp } from './support/account';

const SYNC_TIMEOUT_MS = 10_000;

const tour = buildTour({ name: 'Alps 2024', tags: ['summer'], notes: 'Über den Brenner 🚲' });
const places = buildPlaces(tour.id, [
  { name: 'Munich', lat: 48.137, lon: 11.575 },
  { name: 'Innsbruck', arrivedAt: '2024-08-04T15:30:00.120Z' },
]);
const logbook = {
  tours: [tour],
  places,
  waypoints: buildLeg(tour.id, places[0].id, [{ lat: 47.7, lon: 11.2 }]),
  diary: [buildDiaryEntry({ placeId: places[1].id })],
};

async function openSyncedPair(page: Page, createDevice: () => Promise<Page>): Promise<Page> {
  const email = createEmail();
  await openSignedInApp(page, email);
  await seedRecords(page, logbook);
  const otherPage = await createDevice();
  await openSignedInApp(otherPage, email);
  await expect(otherPage.getByTestId('tour-row')).toContainText('Alps 2024');
  return otherPage;
}

async function renameTour(page: Page, name: string): Promise<void> {
  await navigateTo(page, 'TourEdit', { tourId: tour.id });
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save' }).click();
}

async function exportAllData(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Export all data/ }).click();
  return readFile(await (await download).path(), 'utf8');
}

test('acceptance 11: an edit reaches the other device, and a map style does not', async ({
  page,
  createDevice,
}) => {
  const otherPage = await openSyncedPair(page, createDevice);
  await runControl(otherPage, 'updateSettings', { mapStyle: 'hybrid' });
  await runControl(page, 'updateSettings', { mapStyle: 'satellite' });

  await renameTour(page, 'Dolomites');

  await expect(otherPage.getByTestId('tour-row')).toContainText('Dolomites', {
    timeout: SYNC_TIMEOUT_MS,
  });
  await otherPage.getByRole('button', { name: 'Settings' }).click();
  await expect(otherPage.getByRole('radio', { name: 'Hybrid' })).toBeChecked();
});

test('acceptance 9: export, delete all and import restore both signed-in devices', async ({
  page,
  createDevice,
}) => {
  const otherPage = await openSyncedPair(page, createDevice);
  await navigateTo(page, 'Settings');
  const text = await exportAllData(page);

  await page.getByRole('button', { name: 'Delete all data' }).click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(otherPage.getByText('No tours yet')).toBeVisible();
  await runControl(page, 'openFileFromOtherApp', { name: 'logbook.json', text });
  await page.getByRole('button', { name: 'Import 1 tour' }).click();

  await expect(otherPage.getByTestId('tour-row')).toContainText('2 places');
  await navigateTo(otherPage, 'Settings');
  expect(JSON.parse(await exportAllData(otherPage))).toMatchObject({
    ...logbook,
    // A restored record is stamped after its tombstone.
    tours: [{ ...tour, updatedAt: expect.any(String) }],
  });
});

test('a change that arrives leaves an open form alone, and both edits are kept', async ({
  page,
  createDevice,
}) => {
  const otherPage = await openSyncedPair(page, createDevice);
  await navigateTo(otherPage, 'TourEdit', { tourId: tour.id });
  await otherPage.getByRole('textbox', { name: 'Notes' }).fill('Half typed');
  const arrival = otherPage.waitForResponse(
    async (response) =>
      response.url().includes('/sync/pull') && (await response.text()).includes('Dolomites'),
  );

  await renameTour(page, 'Dolomites');
  await arrival;

  await expect(otherPage.getByRole('textbox', { name: 'Notes' })).toHaveValue('Half typed');
  await otherPage.getByRole('button', { name: 'Save' }).click();
  await expect(otherPage.getByTestId('tour-row')).toContainText('Dolomites');
  await navigateTo(otherPage, 'TourEdit', { tourId: tour.id });
  await expect(otherPage.getByRole('textbox', { name: 'Notes' })).toHaveValue('Half typed');
});

test('an offline edit is counted, survives a restart, and is then sent', async ({
  page,
  createDevice,
}) => {
  const otherPage = await openSyncedPair(page, createDevice);
  await page.route('**/api/**', (route) => route.abort());
  await renameTour(page, 'Dolomites');
  await expect.poll(() => runControl(page, 'getRouteName')).toBe('Tours');
  await restartApp(page);
  await expect(page.getByRole('button', { name: 'Pending sync · 1' })).toBeVisible();

  await page.unroute('**/api/**');
  await runControl(page, 'goOffline');
  await runControl(page, 'goOnline');

  await expect(otherPage.getByTestId('tour-row')).toContainText('Dolomites');
  await expect(page.getByRole('button', { name: /Pending sync/ })).toBeHidden();
});

test('"Use without sync" is remembered and makes no request', async ({ page }) => {
  const apiUrls: string[] = [];
  page.on('request', (request) => request.url().includes('/api/') && apiUrls.push(request.url()));
  await openApp(page, { records: logbook });

  await restartApp(page);

  await expect(page.getByTestId('tour-row')).toBeVisible();
  expect(apiUrls).toEqual([]);
});
