import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import type { DeviceOptions } from './e2e/support/fixtures';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8092';
const API_PORT = process.env.API_PORT ?? '5011';

const standardPhone = {
  viewport: { width: 390, height: 844 },
  safeAreaInsets: { top: 47, bottom: 34 },
};

const screenshotDevices = {
  '320x568': { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
  '390x844': standardPhone,
  '430x932': { viewport: { width: 430, height: 932 }, safeAreaInsets: { top: 59, bottom: 34 } },
  'large-text': { ...standardPhone, fontScale: 1.5 },
};

export default defineConfig<DeviceOptions>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The sync checks wait on a real clock. A test that needs the retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    isMobile: true,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**', use: standardPhone },
    ...Object.entries(screenshotDevices).map(([name, device]) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      use: { ...device, deviceScaleFactor: 2 },
    })),
  ],
  webServer: [
    {
      command: '.venv/bin/python -m dev --temporary-database',
      cwd: 'server',
      env: { API_PORT },
      url: `http://127.0.0.1:${API_PORT}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
    },
    {
      command: 'node --import tsx e2e/support/previewServer.ts',
      env: { API_PORT, PREVIEW_PORT },
      url: `http://127.0.0.1:${PREVIEW_PORT}`,
    },
  ],
});
