// Renders assets/icons/ from assets/logo.svg. Run with `npx tsx scripts/generateIcons.ts`.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../test/e2e/findChromium';

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');

const ICONS = [
  { fileName: 'icon.png', size: 1024, logoScale: 0.8, style: 'background: #008080' },
  // Launchers mask an adaptive icon to the central 61% of its width.
  { fileName: 'adaptive-icon.png', size: 1024, logoScale: 0.66, style: '' },
  { fileName: 'splash-icon.png', size: 1024, logoScale: 1, style: '' },
  { fileName: 'notification-icon.png', size: 96, logoScale: 1, style: 'filter: brightness(0) invert(1)' },
];

async function generateIcons(): Promise<void> {
  const logo = readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const { fileName, size, logoScale, style } of ICONS) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(`
        <style>
          body { margin: 0; height: 100vh; display: grid; place-items: center; ${style} }
          svg { width: ${size * logoScale}px; height: auto }
        </style>
        ${logo}
      `);
      await page.screenshot({ path: path.join(ASSETS_DIRECTORY, 'icons', fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
