import type { Page } from '@playwright/test';

import { buildPlace, buildTour } from '../../test/factories';
import { captureScreen, expect, navigateTo, openApp, runControl, test } from '../support';
import { openDemoPlace } from '../support/demoPlaces';

async function captureAtText(page: Page, text: string, name: string) {
  await page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name);
}

test('photos: access', async ({ page }) => {
  await openApp(page, { logbook: 'demo' });
  await openDemoPlace(page, 'Jökulsárlón');
  await captureAtText(page, 'See the photos you took here', 'photos-not-asked');
  await runControl(page, 'denyPhotos');
  await captureAtText(page, 'Photos are turned off', 'photos-denied');
  await runControl(page, 'limitPhotos');
  await captureAtText(page, 'Choose more', 'photos-limited');
  await runControl(page, 'grantPhotos');
  await captureAtText(page, '12 taken nearby', 'photos-strip');
});

test('photos: no matches', async ({ page }) => {
  const tour = buildTour({ startDate: null, endDate: null });
  const place = buildPlace({ tourId: tour.id });
  await openApp(page, { logbook: 'demo', records: { tours: [tour], places: [place] } });
  await runControl(page, 'grantPhotos');
  await navigateTo(page, 'PlaceDetail', { placeId: place.id });
  await captureAtText(page, 'Photos need a date', 'photos-no-date');
  await openDemoPlace(page, 'Höfn');
  await captureAtText(page, 'No photos nearby', 'photos-none-nearby');
  await page.getByRole('button', { name: 'Widen the search' }).click();
  await captureScreen(page, 'photos-widen');
  await page.getByRole('button', { name: 'Done' }).click();
  await runControl(page, 'updateSettings', { photoWindowH: 1 });
  await openDemoPlace(page, 'Egilsstaðir');
  await captureAtText(page, 'have no location', 'photos-no-location');
  await runControl(page, 'loadSlowLibrary');
  await openDemoPlace(page, 'Jökulsárlón');
  await captureAtText(page, 'Looking for photos', 'photos-searching');
  await navigateTo(page, 'Settings');
  await captureAtText(page, 'Time window', 'photos-settings');
});

test('photos: pager', async ({ page }) => {
  await openApp(page, { logbook: 'demo' });
  await runControl(page, 'grantPhotos');
  await openDemoPlace(page, 'Jökulsárlón');
  await page.getByRole('button', { name: 'Photo 2 of 12' }).click();
  await captureScreen(page, 'photos-pager');

  await runControl(page, 'deleteFirstPhotos');
  await page.getByRole('button', { name: 'Previous photo' }).click();
  await expect(page.getByText('This photo is gone')).toBeInViewport();
  await captureScreen(page, 'photos-pager-deleted');

  await runControl(page, 'toggleImageFailure');
  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeInViewport();
  await captureScreen(page, 'photos-pager-unavailable');
});
