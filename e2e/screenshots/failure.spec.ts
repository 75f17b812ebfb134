import { captureScreen, expect, test } from '../support';

test.use({ expectedConsoleMessage: /openDatabase failed/ });

test('the database cannot be opened', async ({ page }) => {
  // In a browser, expo-sqlite runs in a worker.
  await page.addInitScript(() => Reflect.deleteProperty(window, 'Worker'));
  await page.goto('/');
  await expect(page.getByText('Couldn’t open your logbook')).toBeVisible();
  await captureScreen(page, 'failure-startup');
});
