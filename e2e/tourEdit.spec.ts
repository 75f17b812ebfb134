import { buildTour } from '../test/factories';
import { expect, navigateTo, openApp, restartApp, test } from './support';
import { pickDate } from './support/pickDate';

test('acceptance 1: a new red bike tour is the only row of the list', async ({ page }) => {
  await openApp(page);

  await page.getByRole('button', { name: 'New tour' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Alps 2024');
  await page.getByRole('radio', { name: 'Bike', exact: true }).click();
  await page.getByRole('radio', { name: 'Red', exact: true }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  const rows = page.getByTestId('tour-row');
  await expect(rows).toHaveCount(1);
  await expect(rows).toContainText('Alps 2024');
  await expect(rows).toContainText('0 km · 0 places');
  await expect(rows.getByTestId('icon-tile')).toHaveCSS('background-color', 'rgb(239, 68, 68)');
});

test('acceptance 2: an end date before the start date blocks saving', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'New tour' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Alps 2024');
  await pickDate(page, 'Start', '2024-05-24');
  await pickDate(page, 'End', '2024-05-21');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('alert')).toHaveText('The end can’t be before the start.');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('No tours yet')).toBeVisible();
});

test('a double click on Save creates one tour', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'New tour' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Alps 2024');

  await page.getByRole('button', { name: 'Save' }).dblclick();
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
  await restartApp(page);

  await expect(page.getByTestId('tour-row')).toHaveCount(1);
});

test('typing in the middle of a sheet field keeps the caret position', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, 'TourEdit');
  await page.getByRole('button', { name: 'Add a tag' }).click();
  const input = page.getByRole('textbox', { name: 'Tag' });

  await input.fill('sur');
  await input.press('ArrowLeft');
  await input.pressSequentially('mme');

  await expect(input).toHaveValue('summer');
});

test('Undo restores a deleted tour', async ({ page }) => {
  const tour = buildTour();
  await openApp(page, { records: { tours: [tour] } });
  await navigateTo(page, 'TourEdit', { tourId: tour.id });

  await page.getByRole('button', { name: 'Delete tour' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No tours yet')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByTestId('tour-row')).toContainText(tour.name);
});
