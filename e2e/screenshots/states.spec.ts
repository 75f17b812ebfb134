import type { Page } from '@playwright/test';

import { buildPlaces, buildTour } from '../../test/factories';
import { captureScreen, expect, launchApp, navigateTo, openApp, test } from '../support';

const tour = buildTour();
const records = { tours: [tour], places: buildPlaces(tour.id, [{}, { lat: 46.5 }]) };

async function openTourList(page: Page): Promise<void> {
  await openApp(page, { records });
  await expect(page.getByTestId('tour-row')).toBeVisible();
}

const SCREENS = [
  {
    name: 'tours',
    prepare: launchApp,
    open: (page: Page) => navigateTo(page, 'Tours'),
  },
  {
    name: 'tour-detail',
    prepare: openTourList,
    open: (page: Page) => navigateTo(page, 'TourDetail', { tourId: tour.id }),
  },
  {
    name: 'global-map',
    prepare: openTourList,
    open: (page: Page) => navigateTo(page, 'GlobalMap'),
  },
  { name: 'stats', prepare: openTourList, open: (page: Page) => navigateTo(page, 'Stats') },
];

// In a browser, expo-sqlite posts each statement to a worker.
function dropQueries(): void {
  Worker.prototype.postMessage = () => undefined;
}

function rejectQueries(): void {
  Worker.prototype.postMessage = () => {
    throw new Error('SQLITE_IOERR');
  };
}

test.use({ expectedConsoleMessage: /SQLITE_IOERR/ });

for (const { name, prepare, open } of SCREENS) {
  test(`${name} while loading`, async ({ page }) => {
    await prepare(page);
    await page.evaluate(dropQueries);
    await open(page);
    await page.getByRole('progressbar').first().scrollIntoViewIfNeeded();
    await captureScreen(page, `${name}-loading`);
  });

  test(`${name} after a failed read`, async ({ page }) => {
    await prepare(page);
    await page.evaluate(rejectQueries);
    await open(page);
    await page.getByRole('button', { name: 'Try again' }).scrollIntoViewIfNeeded();
    await captureScreen(page, `${name}-error`);
  });
}
