import { buildDiaryEntry, buildTour } from '../test/factories';
import { expect, openApp, test } from './support';

const tours = [
  buildTour({ name: 'Dolomites', startDate: '2023-07-01', endDate: '2023-07-08' }),
  buildTour({ name: 'Ötztal', startDate: '2024-07-01', endDate: '2024-07-08' }),
  buildTour({ name: 'Brittany', startDate: '2024-09-01', endDate: '2024-09-08' }),
];
const diary = tours
  .slice(0, 2)
  .map((tour) => buildDiaryEntry({ tourId: tour.id, text: 'A marmot whistled at us.' }));

test('acceptance 6: a year and a diary word list only the matching tour', async ({ page }) => {
  await openApp(page, { records: { tours, diary } });

  await page.getByRole('button', { name: 'Year' }).click();
  await page.getByRole('checkbox', { name: '2024, 2 tours' }).click();
  await page.getByRole('button', { name: 'Show 2 tours' }).click();
  await page.getByRole('searchbox').pressSequentially('marmot');

  await expect(page.getByTestId('tour-row')).toHaveText([/Ötztal/]);
  await expect(page.getByTestId('search-highlight')).toHaveText('marmot');
});

test('Stats share the search of the list, and clear it for both', async ({ page }) => {
  await openApp(page, { records: { tours, diary } });
  await page.getByRole('searchbox').fill('marmot');

  await page.getByRole('button', { name: 'Stats' }).click();
  await expect(page.getByRole('group', { name: '2 tours' })).toBeVisible();
  await page.getByRole('button', { name: 'Clear search for marmot' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByTestId('tour-row')).toHaveCount(3);
});
