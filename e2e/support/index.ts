export { expect } from '@playwright/test';

export { launchApp, navigateTo, openApp, restartApp, runControl, seedRecords } from './app';
export { captureScreen } from './captureScreen';
export { test } from './fixtures';
export { getButton } from './getButton';
