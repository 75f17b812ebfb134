import type { Locator, Page } from '@playwright/test';

/** Matches the whole accessible name, so "Save" does not match "Save and add next". */
export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}
