/** Renders assets/icon.svg to the app icon and, without its background, to the splash image. */
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { findChromium, QUIET_CHROMIUM_FLAGS } from '../e2e/chromium';

async function main(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: QUIET_CHROMIUM_FLAGS,
  });
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  await page.setContent(
    `<body style="margin: 0">${readFileSync('assets/icon.svg', 'utf8')}</body>`,
  );
  await page.screenshot({ path: 'assets/icon.png' });
  await page.addStyleTag({ content: '#background { display: none }' });
  await page.screenshot({ path: 'assets/splash.png', omitBackground: true });
  await browser.close();
}

void main();
