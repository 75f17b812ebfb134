import { buildTour } from '../test/factories';
import { expect, navigateTo, openApp, restartApp, test } from './support';

const tour = buildTour({ startDate: '2024-08-03', endDate: '2024-08-05' });

test.beforeEach(async ({ page }) => {
  await openApp(page, { records: { tours: [tour] } });
  await navigateTo(page, 'TourDetail', { tourId: tour.id, tab: 'diary' });
  await page.getByRole('button', { name: 'Write an entry' }).click();
  await page.getByRole('textbox', { name: 'Diary text' }).fill('Over the pass in fog.');
});

test('a saved entry appears in the timeline under its day', async ({ page }) => {
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: /Day 1/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Over the pass in fog.' })).toBeVisible();
});

test('a draft survives a restart', async ({ page }) => {
  await expect(page.getByText('Draft kept')).toBeVisible();

  await restartApp(page);
  await navigateTo(page, 'TourDetail', { tourId: tour.id, tab: 'diary' });
  await page.getByRole('button', { name: /Unsaved draft/ }).click();

  const input = page.getByRole('textbox', { name: 'Diary text' });
  await expect(input).toHaveValue('Over the pass in fog.');
});
