import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { navigateTo } from './app';

/** Picks files on the Import screen. */
export async function chooseFiles(page: Page, textByName: Record<string, string>): Promise<void> {
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  const chooser = await pendingChooser;
  await chooser.setFiles(
    Object.entries(textByName).map(([name, text]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(text),
    })),
  );
}

export function chooseFile(page: Page, name: string, text: string): Promise<void> {
  return chooseFiles(page, { [name]: text });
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
  action: 'Share by QR' | 'Export as file' | 'Export as GPX',
): Promise<void> {
  await navigateTo(page, 'TourDetail', { tourId });
  await page.getByRole('button', { name: 'Tour menu' }).click();
  await page.getByRole('button', { name: action }).click();
}
