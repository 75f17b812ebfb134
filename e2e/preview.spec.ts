import { expect, openApp, test } from './support';

test('the handle opens the controls on a phone-sized window', async ({ page }) => {
  await openApp(page);

  await page.getByRole('button', { name: 'Preview controls' }).click();
  await page.getByRole('button', { name: 'Load the demo logbook' }).click();

  await expect(page.getByText('Iceland Ring Road')).toBeVisible();
});

test('the panel controls the framed app on a wide window', async ({ page }) => {
  await openApp(page);
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.reload();
  const phone = page.frameLocator('iframe');
  await expect(phone.getByText('No tours yet')).toBeVisible();

  await page.getByRole('button', { name: 'Load the demo logbook' }).click();

  await expect(phone.getByText('Iceland Ring Road')).toBeVisible();
});
