import { buildDemoLogbook } from '../../dev/demo/buildDemoLogbook';
import { buildLeg, buildPlace, buildPlaces, buildTour } from '../../test/factories';
import {
  captureScreen,
  expect,
  getButton,
  navigateTo,
  openApp,
  runControl,
  test,
} from '../support';

const demo = buildDemoLogbook();
const lagoon = demo.places.find(({ name }) => name === 'Jökulsárlón')!;
const LONG_NAME = 'Llanfairpwllgwyngyll and the long way round by the coast, '.repeat(2).trim();

test.use({ expectedConsoleMessage: /status of 503/ });

test('tour detail', async ({ page }) => {
  await openApp(page, { logbook: 'demo' });
  await navigateTo(page, 'TourDetail', { tourId: lagoon.tourId });
  await expect(page.getByTestId('place-row').first()).toBeVisible();
  await captureScreen(page, 'tour-detail');

  await page.getByTestId('place-row').nth(1).click();
  await captureScreen(page, 'tour-detail-selected');

  await getButton(page, 'Expand the panel').click();
  await captureScreen(page, 'tour-detail-expanded');

  await page.getByRole('tab', { name: 'Stats' }).click();
  await captureScreen(page, 'tour-detail-stats');

  await page.getByRole('tab', { name: 'Notes' }).click();
  await captureScreen(page, 'tour-detail-notes');

  await page.getByRole('tab', { name: 'Diary' }).click();
  await captureScreen(page, 'tour-detail-diary');

  await getButton(page, 'Tour menu').click();
  await captureScreen(page, 'tour-detail-menu');
});

test('tour detail without places', async ({ page }) => {
  const tour = buildTour({ startDate: null, endDate: null });
  await openApp(page, { records: { tours: [tour] } });
  await navigateTo(page, 'TourDetail', { tourId: tour.id });
  await expect(page.getByText('No places yet')).toBeVisible();
  await captureScreen(page, 'tour-detail-empty');

  await page.getByRole('tab', { name: 'Notes' }).click();
  await captureScreen(page, 'tour-detail-notes-empty');
});

test('tour detail with only a path', async ({ page }) => {
  const tour = buildTour();
  const path = Array.from({ length: 60 }, (_, index) => ({
    lat: 47 + Math.sin(index / 6) / 4,
    lon: 10 + index / 30,
  }));
  await openApp(page, { records: { tours: [tour], waypoints: buildLeg(tour.id, null, path) } });
  await navigateTo(page, 'TourDetail', { tourId: tour.id });
  await expect(page.getByText('A path without places')).toBeVisible();
  await captureScreen(page, 'tour-detail-path-only');
});

test('tour detail of a deleted tour', async ({ page }) => {
  const tour = buildTour({ deleted: true });
  await openApp(page, { records: { tours: [tour] } });
  await navigateTo(page, 'TourDetail', { tourId: tour.id });
  await expect(page.getByText('This tour was deleted')).toBeVisible();
  await captureScreen(page, 'tour-detail-deleted');
});

test('long names', async ({ page }) => {
  const tour = buildTour({ name: LONG_NAME });
  const places = buildPlaces(tour.id, [{ name: LONG_NAME }, { lat: 46.5, color: '#1E3A8A' }]);
  await openApp(page, { records: { tours: [tour], places } });
  await navigateTo(page, 'TourDetail', { tourId: tour.id });
  await page.getByTestId('place-row').first().click();
  await captureScreen(page, 'tour-detail-long-names');

  await page.getByTestId('place-row').first().click();
  await captureScreen(page, 'place-detail-long-name');
});

test('place detail and edit', async ({ page }) => {
  await openApp(page, { logbook: 'demo' });
  await navigateTo(page, 'PlaceDetail', { placeId: lagoon.id });
  await expect(page.getByRole('heading', { name: lagoon.name })).toBeVisible();
  await expect(page.getByText(/^Blue ice/)).toBeVisible();
  await captureScreen(page, 'place-detail');

  await page.getByText('Copy coordinates').scrollIntoViewIfNeeded();
  await captureScreen(page, 'place-detail-end');

  await getButton(page, 'Edit place').click();
  await captureScreen(page, 'place-edit');

  await page.getByText(/As the clocks showed/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'place-edit-times');

  await page.getByText('Delete place').scrollIntoViewIfNeeded();
  await captureScreen(page, 'place-edit-end');
});

test('new place', async ({ page }) => {
  const tour = buildTour();
  const places = [
    buildPlace({ tourId: tour.id, name: 'Munich, Hotel Isar', kind: 'overnight', symbol: 'bed' }),
    buildPlace({ tourId: tour.id, name: 'Bolzano', order: 1, lat: 46.5, lon: 11.35 }),
  ];
  await openApp(page, { records: { tours: [tour], places } });
  await navigateTo(page, 'PlaceEdit', { tourId: tour.id, insertIndex: 1 });
  const search = page.getByRole('searchbox');
  await expect(search).toBeVisible();
  await captureScreen(page, 'place-new');

  await search.fill('munich');
  await expect(page.getByText(/OpenStreetMap/)).toBeVisible();
  await captureScreen(page, 'place-search');

  await search.fill('xyzzy');
  await expect(page.getByText('No address found')).toBeVisible();
  await captureScreen(page, 'place-search-no-results');

  await page.route('**/geo/search*', (route) => route.fulfill({ status: 503 }));
  await search.fill('venice');
  await expect(page.getByText('Address search is unavailable')).toBeVisible();
  await captureScreen(page, 'place-search-unavailable');

  await runControl(page, 'goOffline');
  await search.fill('munich');
  await captureScreen(page, 'place-search-offline');

  await getButton(page, 'Clear search').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'place-edit-errors');
});
