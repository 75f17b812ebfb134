import type { Page } from '@playwright/test';

import { buildDiaryEntry, buildTour } from '../../test/factories';
import {
  captureScreen,
  expect,
  launchApp,
  navigateTo,
  runControl,
  seedRecords,
  test,
} from '../support';
import {
  createEmail,
  enterCode,
  openSignedInApp,
  requestCode,
  TEST_CODE,
} from '../support/account';

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).last().click();
}

test('sign-in', async ({ page }) => {
  await launchApp(page);
  await captureScreen(page, 'sign-in');

  await page.route('**/auth/code', (route) => route.abort(), { times: 1 });
  await requestCode(page, createEmail());
  await expect(page.getByText(/^No connection/)).toBeVisible();
  await captureScreen(page, 'sign-in-offline');

  await pressButton(page, 'Send me a code');
  await enterCode(page, '481');
  await captureScreen(page, 'sign-in-code');

  for (const message of ['4 tries', '3 tries', '2 tries', '1 try', 'Too many attempts']) {
    await enterCode(page, '000000');
    await expect(page.getByText(message)).toBeVisible();
    if (message === '4 tries') await captureScreen(page, 'sign-in-wrong-code');
  }
  await captureScreen(page, 'sign-in-too-many-attempts');
});

test('sync status', async ({ page }) => {
  await openSignedInApp(page, createEmail());
  await navigateTo(page, 'SyncStatus');
  await expect(page.getByText('Up to date')).toBeVisible();
  await captureScreen(page, 'sync-up-to-date');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'sync-delete-account');
  await pressButton(page, 'Cancel');

  const tour = buildTour({ endDate: '2020-01-01' });
  const diary = [buildDiaryEntry({ tourId: tour.id, text: 'x'.repeat(10_001) })];
  await seedRecords(page, { tours: [tour], diary });
  await expect(page.getByText('Edit one to send it again')).toBeVisible();
  await captureScreen(page, 'sync-failed-records');
});

test('pending changes, sign-out and another account', async ({ page }) => {
  await openSignedInApp(page, createEmail());
  await runControl(page, 'goOffline');
  await seedRecords(page, {
    tours: ['Alps by Bike', 'Corsica'].map((name) => buildTour({ name })),
  });
  await expect(page.getByRole('button', { name: 'Pending sync · 2' })).toBeVisible();
  await captureScreen(page, 'sync-badge');

  await pressButton(page, 'Settings');
  await captureScreen(page, 'sync-settings');
  await pressButton(page, /^Pending sync/);
  await captureScreen(page, 'sync-pending');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'sync-sign-out');
  await pressButton(page, 'Sign out anyway');

  await runControl(page, 'goOnline');
  await page.getByRole('switch', { name: /^Sync/ }).click();
  await requestCode(page, createEmail());
  await enterCode(page, TEST_CODE);
  await page.getByRole('radio', { name: /^Add them/ }).click();
  await expect(page.getByText('Signed out', { exact: true })).toBeHidden();
  await captureScreen(page, 'sign-in-another-account');
});

test('first sync and an expired session', async ({ page }) => {
  let sendRefusal = () => {};
  const refusal = new Promise<void>((resolve) => (sendRefusal = resolve));
  await page.route('**/sync/pull*', async (route) => {
    if (route.request().url().includes('since')) {
      return refusal.then(() => route.fulfill({ status: 401 }));
    }
    const tours = ['Alps by Bike', 'Corsica', 'North Cape'].map((name) => buildTour({ name }));
    const firstPage = await (await route.fetch()).json();
    await route.fulfill({ json: { ...firstPage, tours, hasMore: true } });
  });
  await openSignedInApp(page, createEmail());
  await expect(page.getByRole('button', { name: 'Getting your logbook · 3' })).toBeVisible();
  await captureScreen(page, 'sync-first');

  sendRefusal();
  await expect(page.getByText(/^Sign in again/)).toBeVisible();
  await captureScreen(page, 'sign-in-expired');
});

test('deleted on another device', async ({ page, createDevice }) => {
  const email = createEmail();
  const tour = buildTour();
  await openSignedInApp(page, email);
  await runControl(page, 'goOffline');
  await seedRecords(page, { tours: [tour] });
  const otherPage = await createDevice();
  await openSignedInApp(otherPage, email);
  const push = otherPage.waitForResponse('**/sync/push');
  await seedRecords(otherPage, {
    tours: [{ ...tour, deleted: true, updatedAt: new Date().toISOString() }],
  });
  await push;

  await runControl(page, 'goOnline');

  await expect(page.getByText('Deleted on another device')).toBeVisible();
  await captureScreen(page, 'sync-deleted-elsewhere');
});
