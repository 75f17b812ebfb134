import type { Page } from '@playwright/test';

/** Sets the date field labelled `label` to `date`, `YYYY-MM-DD`. */
export async function pickDate(page: Page, label: string, date: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label},`) }).click();
  await page.getByLabel('Picked date').fill(date);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByLabel('Picked date').waitFor({ state: 'detached' });
}
