import type { Page } from '@playwright/test';

import { buildPlaces, buildTour } from '../../test/factories';
import { captureScreen, expect, navigateTo, openApp, test } from '../support';
import { generateLongLogbook } from './longLogbook';

const COUNTRY_LOOKUP_TIMEOUT_MS = 60_000;

async function openStats(page: Page) {
  await page.getByRole('button', { name: 'Stats' }).click();
  await expect(page.getByRole('group', { name: /^\d+ countr/ })).toBeVisible({
    timeout: COUNTRY_LOOKUP_TIMEOUT_MS,
  });
}

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

function buildYearlyLogbook(years: number[]) {
  const tours = years.map((year) =>
    buildTour({ startDate: `${year}-08-03`, endDate: `${year}-08-09` }),
  );
  const places = tours.flatMap((tour, index) =>
    buildPlaces(tour.id, [{ kind: 'start' }, { lat: 45.4, lon: 12.3 + ((index * 7) % 11) * 2 }]),
  );
  return { tours, places };
}

test('without tours', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, 'Stats');
  await expect(page.getByText('Nothing to count yet')).toBeVisible();
  await captureScreen(page, 'stats-empty');
});

test('one tour', async ({ page }) => {
  await openApp(page, { records: buildYearlyLogbook([2024]) });
  await openStats(page);
  await captureScreen(page, 'stats-one');
});

test('thirty years with gaps', async ({ page }) => {
  const years = Array.from({ length: 30 }, (_, index) => 1997 + index);
  const records = buildYearlyLogbook(years.filter((year) => year !== 2023 && year !== 2024));
  await openApp(page, { records, settings: { unit: 'mi' } });
  await openStats(page);
  await captureScreen(page, 'stats-thirty-years');
});

test('the demo logbook', async ({ page }) => {
  await openApp(page, { logbook: 'demo' });
  await openStats(page);
  await captureScreen(page, 'stats');

  await scrollToHeading(page, 'By year');
  await captureScreen(page, 'stats-years');
  await scrollToHeading(page, 'Top place kinds');
  await captureScreen(page, 'stats-places');

  await page.getByRole('button', { name: /^Car:/ }).click();
  await captureScreen(page, 'stats-type-tours');
});

test('under a search without results', async ({ page }) => {
  await openApp(page, { logbook: 'demo' });
  await page.getByRole('searchbox').fill('zeppelin');
  await page.getByRole('button', { name: 'Stats' }).click();
  await captureScreen(page, 'stats-no-results');
});

test('a thousand tours', async ({ page }) => {
  await openApp(page, { records: generateLongLogbook() });
  await openStats(page);
  await captureScreen(page, 'stats-large');
});
