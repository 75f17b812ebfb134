import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

export interface DeviceOptions {
  safeAreaInsets: { top: number; bottom: number };
  /** The system's text size, as a multiple of the default. */
  fontScale: number;
  /** Matches the console errors and warnings that the test provokes on purpose. */
  expectedConsoleMessage: RegExp | null;
}

interface Fixtures {
  preparePage: (page: Page) => Promise<void>;
  /** Opens the page of another phone, which has its own storage. */
  createDevice: () => Promise<Page>;
}

const THIRD_PARTY_MESSAGES = [
  // Chromium logs every failed request, including those that the app handles.
  /^Failed to load resource/,
  // React Navigation and Paper ask for a driver that only phones have.
  /`useNativeDriver` is not supported/,
];

/** The preview reads this key at start-up. */
function storeFontScale(fontScale: number): void {
  localStorage.setItem('fontScale', String(fontScale));
}

export const test = base.extend<DeviceOptions & Fixtures>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  fontScale: [1, { option: true }],
  expectedConsoleMessage: [null, { option: true }],

  preparePage: async ({ safeAreaInsets, fontScale, expectedConsoleMessage }, provide) => {
    const messages: string[] = [];
    await provide(async (page) => {
      page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) messages.push(message.text());
      });
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
      if (fontScale !== 1) await page.addInitScript(storeFontScale, fontScale);
    });
    const allowedPatterns = [...THIRD_PARTY_MESSAGES, expectedConsoleMessage];
    const unexpectedMessages = messages.filter(
      (message) => !allowedPatterns.some((pattern) => pattern?.test(message)),
    );
    expect(unexpectedMessages, 'console errors and warnings').toEqual([]);
  },

  page: async ({ page, preparePage }, provide) => {
    await preparePage(page);
    await provide(page);
  },

  createDevice: async ({ browser, preparePage }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      await preparePage(page);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
