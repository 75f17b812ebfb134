import type { Page } from '@playwright/test';

import { buildPlaces, buildTour } from '../../test/factories';
import { captureScreen, expect, getButton, openApp, test } from '../support';
import { generateLongLogbook } from './longLogbook';

async function searchTours(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
}

test('the empty list', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('No tours yet')).toBeVisible();
  await captureScreen(page, 'tours-empty');
});

test('the empty list under a snackbar', async ({ page }) => {
  await openApp(page, { records: { tours: [buildTour()] } });
  await page.getByTestId('tour-row').click();
  await getButton(page, 'Tour menu').click();
  await getButton(page, 'Delete tour').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No tours yet')).toBeVisible();

  const snackbarBox = (await page.getByRole('alert').boundingBox())!;
  const { y, height } = (await getButton(page, 'Import a tour').boundingBox())!;
  expect(y >= snackbarBox.y + snackbarBox.height || y + height <= snackbarBox.y).toBe(true);
  await captureScreen(page, 'tours-empty-snackbar');
});

test('one tour with a name of 120 characters', async ({ page }) => {
  const tour = buildTour({
    name: 'Over every pass between Munich and Venice '.repeat(3).slice(0, 120),
  });
  const places = buildPlaces(tour.id, [{ lat: 48.137, lon: 11.575 }, {}, { lat: 45.4, lon: 12.3 }]);
  await openApp(page, { records: { tours: [tour], places } });
  await expect(page.getByTestId('tour-row')).toHaveCount(1);
  await captureScreen(page, 'tours-one');

  await page.getByRole('button', { name: 'Tag' }).click();
  await captureScreen(page, 'tours-filter-no-tags');
});

test('the list and its sheets', async ({ page }) => {
  await openApp(page, { logbook: 'demo' });
  await expect(page.getByText('Iceland Ring Road')).toBeVisible();
  await captureScreen(page, 'tours');

  await page.getByRole('button', { name: /^Sort/ }).click();
  await captureScreen(page, 'tours-sort');
  await page.getByRole('radio', { name: 'Longest first' }).click();

  await page.getByRole('button', { name: 'Colour' }).click();
  await captureScreen(page, 'tours-filter-colour');
  await page.getByRole('button', { name: /^Show/ }).click();

  await page.getByRole('button', { name: 'Type' }).click();
  await page.getByRole('checkbox', { name: /^Car/ }).click();
  await page.getByRole('checkbox', { name: /^Hike/ }).click();
  await captureScreen(page, 'tours-filter-type');
  await page.getByRole('button', { name: /^Show/ }).click();
  await captureScreen(page, 'tours-filtered');
});

test('search', async ({ page }) => {
  await openApp(page, { logbook: 'demo' });
  await searchTours(page, 'ice');
  await expect(page.getByTestId('search-match').first()).toBeVisible();
  await captureScreen(page, 'tours-search');

  await searchTours(page, 'zeppelin');
  await expect(page.getByText('No tours match')).toBeVisible();
  await captureScreen(page, 'tours-no-results');
});

test('a thousand tours', async ({ page }) => {
  await openApp(page, { records: generateLongLogbook() });
  await expect(page.getByText(/^1,000 tours/)).toBeVisible();
  await captureScreen(page, 'tours-large');

  await searchTours(page, 'strasse lodz');
  await expect(page.getByTestId('search-match').first()).toBeVisible();
  await captureScreen(page, 'tours-large-search');
});
