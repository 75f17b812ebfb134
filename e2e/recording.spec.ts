import type { Page } from '@playwright/test';

import { buildPlaces, buildTour } from '../test/factories';
import { expect, navigateTo, openApp, restartApp, runControl, test } from './support';

const START = { name: 'Landsberg', lat: 48, lon: 11 };
const END = { name: 'Wasserburg', lat: 48, lon: 12 };
/** 115 km, against 74.4 km in a straight line. */
const DETOUR = [48, 48.2, 48.4, 48.2, 48].map((lat, index) => ({ lat, lon: 11 + index / 4 }));

async function recordDetour(page: Page, places: (typeof START)[]) {
  const tour = buildTour({ type: 'car' });
  await openApp(page, { records: { tours: [tour], places: buildPlaces(tour.id, places) } });
  await runControl(page, 'grantLocation');
  await navigateTo(page, 'TourDetail', { tourId: tour.id });
  await page.getByRole('button', { name: 'Record', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Stop', exact: true })).toBeVisible();
  await runControl(page, 'playPoints', DETOUR);
  return tour;
}

async function expectDetourBetweenTwoPlaces(page: Page) {
  const line = page.getByTestId('map-line').last();
  // A straight line between the two places would be flat.
  await expect.poll(async () => (await line.boundingBox())?.height).toBeGreaterThan(80);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('tour-row')).toContainText('116 km · 2 places');
}

test('acceptance 8: a recorded detour lies between two places added beforehand', async ({
  page,
}) => {
  await recordDetour(page, [START, END]);

  await page.getByRole('button', { name: 'Stop', exact: true }).click();

  await expectDetourBetweenTwoPlaces(page);
});

test('acceptance 8: a recorded detour leads to a place added afterwards', async ({ page }) => {
  await recordDetour(page, [START]);
  await page.getByRole('button', { name: 'Stop', exact: true }).click();

  await page.getByRole('button', { name: 'Add place' }).click();
  await page.getByRole('button', { name: /current location|my location/i }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(END.name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expectDetourBetweenTwoPlaces(page);
});

test('a recording goes on after a restart', async ({ page }) => {
  await recordDetour(page, [START]);

  await restartApp(page);

  await expect(page.getByTestId('tour-row')).toContainText('Recording');
});
