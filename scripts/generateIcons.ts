// Draws the PNG files in assets/. The mark is a route that winds into a "w".
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/chromium';

const BRAND_COLORS = { route: '#22D3EE', destination: '#7FFF00' };
const WHITE = { route: '#FFFFFF', destination: '#FFFFFF' };

const BACKGROUND = `
  <linearGradient id="sky" x2="0.6" y2="1">
    <stop stop-color="#1E2536" /><stop offset="1" stop-color="#0F1115" />
  </linearGradient>
  <rect x="-50" y="-50" width="100" height="100" fill="url(#sky)" />`;

function drawMark(scale: number, colors: typeof BRAND_COLORS): string {
  return `
    <g transform="scale(${scale})" fill="none" stroke="${colors.route}">
      <circle cx="-28" cy="-10" r="5.5" stroke-width="4.5" />
      <path d="M-28-4.5V15a9 9 0 0 0 18 0V5a9 9 0 0 1 18 0V15a9 9 0 0 0 18 0V6" stroke-width="7" />
      <circle cx="26" cy="6" r="3.5" fill="${colors.route}" stroke="none" />
      <path fill="${colors.destination}" stroke="none" fill-rule="evenodd"
        d="M26-1C22-6 15.5-12 15.5-19a10.5 10.5 0 0 1 21 0C36.5-12 30-6 26-1Z
           M22-19a4 4 0 0 0 8 0a4 4 0 0 0-8 0Z" />
    </g>`;
}

// Android masks an adaptive icon to the circle of 61% of its width.
const IMAGES = [
  { name: 'icon', size: 1024, content: BACKGROUND + drawMark(1, BRAND_COLORS) },
  { name: 'adaptive-icon', size: 1024, content: drawMark(0.62, BRAND_COLORS) },
  { name: 'monochrome-icon', size: 1024, content: drawMark(0.62, WHITE) },
  { name: 'splash', size: 1024, content: drawMark(1, BRAND_COLORS) },
  { name: 'notification-icon', size: 96, content: drawMark(1.25, WHITE) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { name, size, content } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">${content}</svg>`,
    );
    const outputPath = path.join(__dirname, '../assets', `${name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
