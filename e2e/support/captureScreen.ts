import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// These rules concern keyboards and browser zoom, which a phone's native views do not have.
const BROWSER_ONLY_RULES = ['meta-viewport', 'scrollable-region-focusable', 'aria-hidden-focus'];
// Reanimated animates from JavaScript, so Playwright cannot fast-forward or detect it.
const ANIMATION_SETTLE_MS = 600;

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
  );
}

/** Writes `screenshots/<device>/<name>.png`, and fails the test at its end on a WCAG violation. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const deviceName = test.info().project.name.replace('screenshots-', '');
  await page.waitForTimeout(ANIMATION_SETTLE_MS);
  await page.screenshot({
    path: path.join(__dirname, '../../screenshots', deviceName, `${name}.png`),
    style: '.control-drawer { display: none !important }',
  });
  expect.soft(await findAccessibilityViolations(page), `accessibility of ${name}`).toEqual([]);
}
