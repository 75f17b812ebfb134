import { buildTour } from '../test/factories';
import { expect, openApp, test } from './support';

const tours = [
  buildTour({ name: 'Over New Year', startDate: '2022-12-31', endDate: '2023-01-01' }),
  buildTour({ name: 'From New Year’s Day', startDate: '2023-01-01', endDate: '2023-01-01' }),
  // Los Angeles changes its clocks on 10 March, and Auckland on 7 April.
  buildTour({ name: 'Spring', startDate: '2024-03-09', endDate: '2024-04-08' }),
];

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('years and days are right across New Year and daylight saving', async ({ page }) => {
      await openApp(page, { records: { tours } });

      await page.getByRole('button', { name: 'Stats' }).click();

      await expect(page.getByRole('button', { name: '2022: 1 tour · 2 days' })).toBeVisible();
      await expect(page.getByRole('button', { name: '2023: 1 tour · 1 day' })).toBeVisible();
      await expect(page.getByRole('button', { name: '2024: 1 tour · 31 days' })).toBeVisible();
    });
  });
}

test('the tours of a year are listed again on return from one of them', async ({ page }) => {
  await openApp(page, { records: { tours } });
  await page.getByRole('button', { name: 'Stats' }).click();
  await page.getByRole('button', { name: '2024: 1 tour' }).click();
  const sheet = page.getByRole('dialog', { name: '2024' });

  await sheet.getByRole('button', { name: 'Spring' }).click();
  await expect(sheet).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(sheet.getByTestId('tour-row')).toHaveText([/Spring/]);
});
