import { expect, type Page } from '@playwright/test';

import type { DeviceSettings } from '../../src/config/settings';
import type { RecordSet } from '../../src/domain/records';
import type { RootStackParamList, RouteName } from '../../src/navigation/routes';

const STARTUP_TIMEOUT_MS = 45_000;

const LOGBOOK_CONTROLS = {
  demo: 'loadDemoLogbook',
  baseline: 'loadBaselineLogbook',
  large: 'loadLargeLogbook',
};

interface OpenAppOptions {
  logbook?: keyof typeof LOGBOOK_CONTROLS;
  records?: Partial<RecordSet>;
  settings?: Partial<DeviceSettings>;
}

/** Runs a control that a module in dev/ has registered, and returns its result. */
export function runControl<Result = unknown>(page: Page, name: string, argument?: unknown) {
  return page.evaluate((call) => window.runControl(call.name, call.argument), {
    name,
    argument,
  }) as Promise<Result>;
}

async function waitForFirstScreen(page: Page): Promise<void> {
  await expect
    .poll(() => runControl(page, 'getRouteName'), { timeout: STARTUP_TIMEOUT_MS, intervals: [100] })
    .toBeTruthy();
}

/** Starts the app and stays on its first screen, which is Sign-in on a fresh install. */
export async function launchApp(page: Page): Promise<void> {
  await page.goto('/');
  await waitForFirstScreen(page);
}

export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await waitForFirstScreen(page);
}

export async function seedRecords(page: Page, records: Partial<RecordSet>): Promise<void> {
  await runControl(page, 'seedRecords', records);
}

/** Starts a fresh install without sync, and ends on the Tours list. */
export async function openApp(page: Page, options: OpenAppOptions = {}): Promise<void> {
  await launchApp(page);
  if ((await runControl(page, 'getRouteName')) === 'SignIn') {
    await page.getByRole('button', { name: 'Use without sync' }).click();
    await expect.poll(() => runControl(page, 'getRouteName')).toBe('Tours');
  }
  if (options.settings) await runControl(page, 'updateSettings', options.settings);
  if (options.logbook) await runControl(page, LOGBOOK_CONTROLS[options.logbook]);
  if (options.records) await seedRecords(page, options.records);
}

export async function navigateTo<Name extends RouteName>(
  page: Page,
  name: Name,
  params?: RootStackParamList[Name],
): Promise<void> {
  await runControl(page, 'navigate', { name, params });
}
