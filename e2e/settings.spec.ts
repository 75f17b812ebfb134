import { buildPlaces, buildTour } from '../test/factories';
import { expect, navigateTo, openApp, restartApp, test } from './support';

test('the distance unit applies to the list after a restart', async ({ page }) => {
  const tour = buildTour();
  const places = buildPlaces(tour.id, [
    { lat: 48, lon: 11 },
    { lat: 48, lon: 12 },
  ]);
  await openApp(page, { records: { tours: [tour], places } });
  await navigateTo(page, 'Settings');

  await page.getByRole('radio', { name: 'mi', exact: true }).click();
  await restartApp(page);

  await expect(page.getByTestId('tour-row')).toContainText('46.2 mi');
});

test('the map style applies to the map of a tour', async ({ page }) => {
  const tour = buildTour();
  await openApp(page, { records: { tours: [tour] } });
  await navigateTo(page, 'Settings');

  await page.getByRole('radio', { name: 'Hybrid' }).click();
  await navigateTo(page, 'TourDetail', { tourId: tour.id });

  await expect(page.getByTestId('map')).toHaveAttribute('data-map-style', 'hybrid');
});
