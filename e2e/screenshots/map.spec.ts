import { buildPlaces, buildTour } from '../../test/factories';
import { captureScreen, expect, navigateTo, openApp, runControl, test } from '../support';

const tour = buildTour({ name: 'Norway by Camper', color: '#F472B6', symbol: 'rv-truck' });
const places = buildPlaces(tour.id, [
  { name: 'Oslo', symbol: 'flag', lat: 59.9139, lon: 10.7522 },
  {
    name: 'Bergen',
    symbol: 'tent',
    lat: 60.3913,
    lon: 5.3221,
    arrivedAt: '2024-08-04T15:00:00.000Z',
  },
  { name: 'Geiranger', symbol: 'camera', lat: 62.1008, lon: 7.2059 },
  { name: 'Trondheim', symbol: 'bed', lat: 63.4305, lon: 10.3951 },
  { name: 'Back in Oslo', symbol: 'flag-checkered', lat: 59.9139, lon: 10.7522 },
]);
const records = { tours: [tour], places };

test('global map in each style', async ({ page }) => {
  await openApp(page, { logbook: 'demo' });
  await navigateTo(page, 'GlobalMap');
  await expect(page.getByTestId('map-line').first()).toBeAttached();
  await captureScreen(page, 'global-map');

  await page.getByRole('button', { name: 'Map style' }).click();
  await captureScreen(page, 'global-map-styles');
  await page.getByText('Satellite', { exact: true }).click();
  await captureScreen(page, 'global-map-satellite');
  await runControl(page, 'updateSettings', { mapStyle: 'hybrid' });
  await captureScreen(page, 'global-map-hybrid');

  await page.getByRole('button', { name: /elsewhere$/ }).click();
  await captureScreen(page, 'global-map-next-region');
});

test('global map with one tour and its callouts', async ({ page }) => {
  await openApp(page, { records });
  await navigateTo(page, 'GlobalMap');

  await page.getByRole('button', { name: 'Bergen' }).click();
  await captureScreen(page, 'global-map-place');
  await page.getByRole('button', { name: /^2 places/ }).click();
  await captureScreen(page, 'global-map-same-position');
  await page.getByTestId('map').click({ position: { x: 5, y: 200 } });
  const line = await page.getByTestId('map-line').evaluate((path: SVGPathElement) => {
    const { x, y } = path.getPointAtLength(path.getTotalLength() * 0.8);
    return { x, y };
  });
  await page.getByTestId('map').click({ position: line });
  await captureScreen(page, 'global-map-tour');
});

test('global map without tours, places or results', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, 'GlobalMap');
  await expect(page.getByText('Every tour you log appears here')).toBeVisible();
  await captureScreen(page, 'global-map-empty');

  await runControl(page, 'seedRecords', { tours: [tour] });
  await expect(page.getByText('No places yet')).toBeVisible();
  await captureScreen(page, 'global-map-no-places');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByPlaceholder(/^Search/).fill('sahara');
  await navigateTo(page, 'GlobalMap');
  await captureScreen(page, 'global-map-no-results');
});

test('global map with a hundred tours', async ({ page }) => {
  test.slow();
  await openApp(page, { logbook: 'baseline' });
  await navigateTo(page, 'GlobalMap');
  await expect(page.getByTestId('map-marker').first()).toBeAttached();
  await captureScreen(page, 'global-map-large');
});

test('surroundings, offline and online', async ({ page }) => {
  await openApp(page, { records });
  await runControl(page, 'goOffline');
  await navigateTo(page, 'PlaceDetail', { placeId: places[2].id });
  await captureScreen(page, 'surroundings-offline');

  await runControl(page, 'goOnline');
  await expect(
    page.getByRole('img', { name: 'Satellite view of Geiranger' }).first(),
  ).toBeVisible();
  await captureScreen(page, 'surroundings');
});
