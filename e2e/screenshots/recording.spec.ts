import type { Page } from '@playwright/test';

import { buildDemoLogbook } from '../../dev/demo/buildDemoLogbook';
import { captureScreen, expect, navigateTo, openApp, runControl, test } from '../support';

async function openDemoTour(page: Page, name: string, route: 'TourDetail' | 'PathEdit') {
  await openApp(page, { logbook: 'demo' });
  const tour = buildDemoLogbook().tours.find((candidate) => candidate.name === name);
  await navigateTo(page, route, { tourId: tour.id });
}

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

test('recording', async ({ page }) => {
  const demo = buildDemoLogbook();
  const place = demo.places.find(({ name }) => name === 'Jökulsárlón');
  const leg = demo.waypoints.filter(({ afterPlaceId }) => afterPlaceId === place.id);
  const waypoints = demo.waypoints.filter((waypoint) => !leg.includes(waypoint));
  await openApp(page, { records: { ...demo, waypoints } });
  await navigateTo(page, 'TourDetail', { tourId: place.tourId });
  await pressButton(page, 'Record');
  await expect(page.getByText('Use your location?')).toBeVisible();
  await captureScreen(page, 'recording-permission');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Keep recording in the background?')).toBeVisible();
  await captureScreen(page, 'recording-background-permission');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Finding where you are…')).toBeVisible();
  await runControl(
    page,
    'playPoints',
    leg.slice(0, 30).map(({ lat, lon }) => ({ lat, lon })),
  );
  await captureScreen(page, 'recording');
  await pressButton(page, 'Back');
  await page.getByText('Recording', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'recording-in-list');
});

test('recording a hike without background access, until the timeout', async ({ page }) => {
  await openDemoTour(page, 'West Highland Way', 'TourDetail');
  await runControl(page, 'grantForegroundLocation');
  await pressButton(page, 'Record');
  await captureScreen(page, 'recording-detail');
  await pressButton(page, 'Start recording');
  await expect(page.getByText(/the path will have a gap/)).toBeVisible();
  await captureScreen(page, 'recording-foreground-only');
  await page.clock.setSystemTime(Date.now() + 13 * 3_600_000);
  await runControl(page, 'playPoints', [{ lat: 56.8, lon: -5.1 }]);
  await expect(page.getByText('Recording stopped after 12 hours')).toBeVisible();
  await captureScreen(page, 'recording-timed-out');
});

test('location denied', async ({ page }) => {
  await openDemoTour(page, 'Iceland Ring Road', 'TourDetail');
  await runControl(page, 'denyLocation');
  await pressButton(page, 'Record');
  await expect(page.getByText('Wendlog can’t see your location')).toBeVisible();
  await captureScreen(page, 'recording-denied');
});

test('path correction', async ({ page }) => {
  await openDemoTour(page, 'Iceland Ring Road', 'PathEdit');
  await expect(page.getByRole('button', { name: 'Waypoint 3', exact: true })).toBeVisible();
  await captureScreen(page, 'path-edit');
  await pressButton(page, 'Waypoint 3');
  await captureScreen(page, 'path-edit-selected');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Clear a leg');
  await captureScreen(page, 'path-edit-clear-leg');
});
