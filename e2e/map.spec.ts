import type { Page } from '@playwright/test';

import { buildPlaces, buildTour } from '../test/factories';
import { expect, navigateTo, openApp, runControl, test } from './support';

const alps = buildTour({ name: 'Alps by Bike', color: '#EF4444' });
const iberia = buildTour({ name: 'Iberian Summer', color: '#3B82F6' });
const places = [
  ...buildPlaces(alps.id, [
    { name: 'Munich', lat: 48.137, lon: 11.575 },
    { name: 'Nice', lat: 43.71, lon: 7.262 },
  ]),
  ...buildPlaces(iberia.id, [
    { name: 'Bordeaux', lat: 44.838, lon: -0.579 },
    { name: 'Lisbon', lat: 38.722, lon: -9.139 },
  ]),
];
const records = { tours: [alps, iberia], places };

function locateLine(page: Page, color: string) {
  return page.locator(`[data-testid="map-line"][stroke="${color}"]`);
}

test('acceptance 5: the global map shows two tours, each line in its own colour', async ({
  page,
}) => {
  await openApp(page, { records });

  await page.getByRole('button', { name: 'Map', exact: true }).click();

  await expect(page.getByTestId('map-line')).toHaveCount(2);
  await expect(locateLine(page, alps.color)).toBeInViewport({ ratio: 1 });
  await expect(locateLine(page, iberia.color)).toBeInViewport({ ratio: 1 });
});

test('a marker opens a callout that leads to the place', async ({ page }) => {
  await openApp(page, { records });
  await navigateTo(page, 'GlobalMap');

  await page.getByRole('button', { name: 'Lisbon' }).click();
  await page.getByTestId('map-callout').getByRole('button').click();

  await expect.poll(() => runControl(page, 'getRouteName')).toBe('PlaceDetail');
});

test('a line opens a callout that leads to the tour', async ({ page }) => {
  await openApp(page, { records });
  await navigateTo(page, 'GlobalMap');

  await locateLine(page, iberia.color).click({ force: true });
  await page.getByTestId('map-callout').getByText(iberia.name).click();

  await expect.poll(() => runControl(page, 'getRouteName')).toBe('TourDetail');
});

test('"Show all tours" brings the lines back after a pan', async ({ page }) => {
  await openApp(page, { records });
  await navigateTo(page, 'GlobalMap');
  await page.getByTestId('map').hover({ position: { x: 20, y: 200 } });
  await page.mouse.down();
  await page.mouse.move(380, 200, { steps: 4 });
  await page.mouse.up();
  await expect(locateLine(page, alps.color)).not.toBeInViewport();

  await page.getByRole('button', { name: 'Show all tours' }).click();

  await expect(locateLine(page, alps.color)).toBeInViewport({ ratio: 1 });
});

test('a flight from Tokyo to Honolulu crosses the Pacific', async ({ page }) => {
  const airports = buildPlaces(alps.id, [
    { name: 'Tokyo', lat: 35.55, lon: 139.78 },
    { name: 'Honolulu', lat: 21.32, lon: -157.92 },
  ]);
  await openApp(page, { records: { tours: [alps], places: airports } });

  await navigateTo(page, 'GlobalMap');

  await expect(locateLine(page, alps.color)).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('map')).toHaveAttribute('data-lon', /^170\./);
});
