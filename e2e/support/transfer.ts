import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { navigateTo } from './app';

/** Picks a file on the Import screen. */
export async function chooseFile(page: Page, name: string, text: string): Promise<void> {
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const chooser = await pendingChooser;
  await chooser.setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
}

/** Presses a button that opens the share sheet, which in the preview is a download. */
export async function shareFile(
  page: Page,
  buttonName: string,
): Promise<{ name: string; text: string }> {
  const pendingDownload = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await pendingDownload;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

export async function openShareSheet(
  page: Page,
  tourId: string,
  action: 'Share by QR' | 'Export as file',
): Promise<void> {
  await navigateTo(page, 'TourDetail', { tourId });
  await page.getByRole('button', { name: 'Tour menu' }).click();
  await page.getByRole('button', { name: action }).click();
}
