import type { Page } from '@playwright/test';

import { buildLeg, buildPlaces, buildTour } from '../test/factories';
import { expect, navigateTo, openApp, test } from './support';

const STRAIGHT_SUMMARY = '74.4 km · 0 waypoints';
const DETOUR_SUMMARY = '86.6 km · 1 waypoint';

async function openPathEditor(page: Page, points = [{ lat: 48.2, lon: 11.5 }]) {
  const tour = buildTour();
  const places = buildPlaces(tour.id, [
    { name: 'Landsberg', lat: 48, lon: 11 },
    { name: 'Wasserburg', lat: 48, lon: 12 },
  ]);
  const waypoints = buildLeg(tour.id, places[0].id, points);
  await openApp(page, { records: { tours: [tour], places, waypoints } });
  await navigateTo(page, 'PathEdit', { tourId: tour.id });
  await expect(page.getByText(points.length > 0 ? DETOUR_SUMMARY : STRAIGHT_SUMMARY)).toBeVisible();
}

test('a tap on the map bends the line through a new waypoint', async ({ page }) => {
  await openPathEditor(page, []);

  await page.getByTestId('map').click({ position: { x: 195, y: 100 } });

  await expect(page.getByText(/^1\d\d km · 1 waypoint$/)).toBeVisible();
});

test('dragging a waypoint moves it', async ({ page }) => {
  await openPathEditor(page);

  await page.getByRole('button', { name: 'Waypoint 1' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 180, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText(/^1\d\d km · 1 waypoint$/)).toBeVisible();
});

test('a selected waypoint can be deleted', async ({ page }) => {
  await openPathEditor(page);

  await page.getByRole('button', { name: 'Waypoint 1' }).click();
  await page.getByRole('button', { name: 'Delete waypoint' }).click();

  await expect(page.getByText(STRAIGHT_SUMMARY)).toBeVisible();
});

test('the sheet of one leg is only as high as its content', async ({ page }) => {
  await openPathEditor(page);

  await page.getByRole('button', { name: 'Clear a leg' }).click();

  const row = page.getByRole('button', { name: /Landsberg to Wasserburg/ });
  await expect(row).toBeInViewport({ ratio: 1 });
  await row.hover();
  expect((await row.boundingBox())!.y).toBeGreaterThan(page.viewportSize()!.height / 2);
});

test('clearing a leg can be undone', async ({ page }) => {
  await openPathEditor(page);
  await page.getByRole('button', { name: 'Clear a leg' }).click();
  await page.getByRole('button', { name: /Landsberg to Wasserburg/ }).click();
  await expect(page.getByText(STRAIGHT_SUMMARY)).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByText(DETOUR_SUMMARY)).toBeVisible();
});
