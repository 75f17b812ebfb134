import { buildPlace, buildTour } from '../test/factories';
import { expect, navigateTo, openApp, runControl, test } from './support';
import { openDemoPlace } from './support/demoPlaces';

test('acceptance 7: with photo access denied, a place offers "Allow photos"', async ({ page }) => {
  const tour = buildTour({ startDate: null, endDate: null });
  const place = buildPlace({ tourId: tour.id });
  await openApp(page, { records: { tours: [tour], places: [place] } });
  await runControl(page, 'setPhotoPromptAnswer', 'blocked');
  await navigateTo(page, 'PlaceDetail', { placeId: place.id });
  const allowButton = page.getByRole('button', { name: 'Allow photos' });

  await allowButton.click();

  await expect(page.getByText('Photos are turned off')).toBeVisible();
  await allowButton.click();
  await expect(page.getByText('A phone opens its settings here.')).toBeVisible();
  await page.getByRole('button', { name: 'Edit place' }).click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(place.name);
});

test('photos appear on the return from the system settings', async ({ page }) => {
  await openApp(page, { logbook: 'demo' });
  await runControl(page, 'denyPhotos');
  await openDemoPlace(page, 'Jökulsárlón');
  await expect(page.getByRole('button', { name: 'Allow photos' })).toBeVisible();

  await runControl(page, 'grantPhotos');

  await expect(page.getByText('12 taken nearby')).toBeVisible();
});

test('a smaller radius in Settings leaves fewer photos at a place', async ({ page }) => {
  await openApp(page, { logbook: 'demo', settings: { photoRadiusM: 250 } });
  await runControl(page, 'grantPhotos');
  await openDemoPlace(page, 'Jökulsárlón');
  await expect(page.getByText('12 taken nearby')).toBeVisible();

  await navigateTo(page, 'Settings');
  await page.getByRole('button', { name: 'Decrease photo radius' }).click();
  await page.getByRole('button', { name: 'Back' }).last().click();

  await expect(page.getByText(/^\d taken nearby/)).toBeVisible();
});

test.describe('the pager', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { logbook: 'demo' });
    await runControl(page, 'grantPhotos');
    await openDemoPlace(page, 'Jökulsárlón');
    await page.getByRole('button', { name: 'Photo 3 of 12' }).click();
    await expect(page.getByRole('img', { name: 'Photo 3 of 12' })).toBeInViewport({ ratio: 0.99 });
  });

  test('scrolls to the next photo', async ({ page }) => {
    await page.getByTestId('photo-pager').hover();
    await page.mouse.wheel(page.viewportSize()?.width ?? 0, 0);

    await expect(page.getByText('4 of 12')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Photo 4 of 12' })).toBeInViewport({ ratio: 0.99 });
  });

  test('zooms on a double tap', async ({ page }) => {
    const photo = page.getByRole('img', { name: 'Photo 3 of 12' });
    const getWidth = async () => (await photo.boundingBox())?.width ?? 0;
    const initialWidth = await getWidth();

    await photo.dblclick({ delay: 30 });

    await expect.poll(getWidth).toBeGreaterThan(2 * initialWidth);
  });
});
