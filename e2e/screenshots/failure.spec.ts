import { captureScreen, expect, openApp, runControl, test } from '../support';

test.use({ expectedConsoleMessage: /openDatabase failed|tourId/ });

test('the database cannot be opened', async ({ page }) => {
  // In a browser, expo-sqlite runs in a worker.
  await page.addInitScript(() => Reflect.deleteProperty(window, 'Worker'));
  await page.goto('/');
  await expect(page.getByText('Couldn’t open your logbook')).toBeVisible();
  await captureScreen(page, 'failure-startup');
});

test('a screen crashes', async ({ page }) => {
  await openApp(page);
  await runControl(page, 'crashScreen');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'failure-crash');
});
