import { buildTour } from '../../test/factories';
import { captureScreen, expect, navigateTo, openApp, test } from '../support';
import { pickDate } from '../support/pickDate';

const tour = buildTour({
  startDate: '2026-05-24',
  endDate: '2026-05-31',
  tags: ['summer', 'with friends'],
  notes: 'Take the lighter tent next time.',
});

test('tour edit: new tour and pickers', async ({ page }) => {
  await openApp(page, { records: { tours: [tour] } });
  await navigateTo(page, 'TourEdit');
  await captureScreen(page, 'tour-edit-new');

  await page.getByRole('button', { name: 'All colours' }).click();
  await captureScreen(page, 'tour-edit-colors');
  await page.getByRole('radio', { name: 'Turquoise' }).click();

  await page.getByRole('button', { name: 'All symbols' }).click();
  await captureScreen(page, 'tour-edit-symbols');
  await page.getByRole('searchbox').fill('zeppelin');
  await captureScreen(page, 'tour-edit-symbols-no-results');
  await page.getByRole('searchbox').fill('ski');
  await page.getByRole('radio', { name: 'Skiing', exact: true }).click();

  await page.getByRole('button', { name: 'Add a tag' }).click();
  await captureScreen(page, 'tour-edit-tags');
  await page.getByRole('button', { name: 'summer' }).click();

  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'tour-edit-name-error');
});

test('tour edit: existing tour and deletion', async ({ page }) => {
  await openApp(page, { records: { tours: [tour] } });
  await navigateTo(page, 'TourEdit', { tourId: tour.id });
  await pickDate(page, 'End', '2026-05-21');
  await captureScreen(page, 'tour-edit-date-error');

  await page.getByRole('button', { name: 'Delete tour' }).click();
  await captureScreen(page, 'tour-edit-delete');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No tours yet')).toBeVisible();

  await navigateTo(page, 'TourEdit', { tourId: tour.id });
  await captureScreen(page, 'tour-edit-deleted');
});
