import { captureScreen, navigateTo, openApp, test } from '../support';

test('settings: display and about', async ({ page }) => {
  await openApp(page);
  await navigateTo(page, 'Settings');
  await captureScreen(page, 'settings');

  await page.getByRole('switch', { name: 'Hidden waypoints' }).click();
  await page.getByRole('radio', { name: 'Hybrid' }).click();
  await captureScreen(page, 'settings-hybrid');

  await page.getByRole('button', { name: /Default sort/ }).click();
  await captureScreen(page, 'settings-default-sort');
  await page.getByRole('radio', { name: 'Longest first' }).click();

  await page.getByText('Version').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-about');
  await page.getByRole('button', { name: 'Credits' }).click();
  await captureScreen(page, 'settings-credits');
});
