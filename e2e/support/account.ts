import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { launchApp, runControl } from './app';

/** The development server accepts this code for any address at example.com. */
export const TEST_CODE = '123456';

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
}

/** Starts a fresh install, signs in, and ends on the Tours list. */
export async function openSignedInApp(page: Page, email: string): Promise<void> {
  await launchApp(page);
  await requestCode(page, email);
  await enterCode(page, TEST_CODE);
  await expect.poll(() => runControl(page, 'getRouteName')).toBe('Tours');
}
