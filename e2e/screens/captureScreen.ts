/**
 * A `*.screens.ts` file walks through one area's screens and calls `captureScreen` in each state.
 * It selects controls by `t(key)`, because it runs in both languages.
 *
 *   SCREENSHOTS=all npx playwright test --project sv --workers 1 overview
 *
 * `SCREENSHOTS` is `all` or a comma-separated list of variant names; without it, only the checks
 * run. `PREVIEW_PORT` reuses a preview that is already running.
 */
import { expect, type Page, test } from '@playwright/test';

import { findAccessibilityFaults } from './findAccessibilityFaults';
import { setLargeText } from './scaleText';

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  hasLargeText?: boolean;
}

const SMALL_PHONE = { width: 375, height: 667 };
const LARGE_PHONE = { width: 430, height: 932 };
const LIGHT_VARIANT: Variant = { name: 'light', colorScheme: 'light', viewport: SMALL_PHONE };
const DARK_VARIANT: Variant = { name: 'dark', colorScheme: 'dark', viewport: SMALL_PHONE };

const VARIANTS: Variant[] = [
  LIGHT_VARIANT,
  DARK_VARIANT,
  { name: 'wide-light', colorScheme: 'light', viewport: LARGE_PHONE },
  { name: 'wide-dark', colorScheme: 'dark', viewport: LARGE_PHONE },
  { name: 'large-text', colorScheme: 'light', viewport: SMALL_PHONE, hasLargeText: true },
  // Shows what lies below the fold.
  { name: 'tall', colorScheme: 'light', viewport: { width: 375, height: 1500 } },
];

const PDF_PAINT_DELAY_MS = 3_000;

const requestedNames = process.env.SCREENSHOTS?.split(',') ?? [];
const requestedVariants = VARIANTS.filter(
  ({ name }) => requestedNames.includes('all') || requestedNames.includes(name),
);

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.setViewportSize(variant.viewport);
  await setLargeText(page, variant.hasLargeText ?? false);
  await page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame += 1) await new Promise(requestAnimationFrame);
    const transitions = document
      .getAnimations()
      .filter((animation) => animation.effect?.getComputedTiming().endTime !== Infinity);
    await Promise.allSettled(transitions.map((animation) => animation.finished));
  });
}

/** Chromium's PDF viewer has no event for its first paint, so a screenshot needs a delay. */
export async function waitForPdfViewer(page: Page): Promise<void> {
  await page.getByTitle('PDF', { exact: true }).waitFor({ timeout: 60_000 });
  if (requestedVariants.length > 0) await page.waitForTimeout(PDF_PAINT_DELAY_MS);
}

/** Starts with the page's current color scheme, since each change renders the whole app again. */
async function checkAccessibility(page: Page, name: string): Promise<void> {
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  for (const variant of isDark ? [DARK_VARIANT, LIGHT_VARIANT] : [LIGHT_VARIANT, DARK_VARIANT]) {
    await applyVariant(page, variant);
    expect.soft(await findAccessibilityFaults(page), `${name}, ${variant.name}`).toEqual([]);
  }
}

/** Saves `screenshots/LANGUAGE/VARIANT/NAME.png`, and checks accessibility in light and dark. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const language = test.info().project.name;
  for (const variant of requestedVariants) {
    await applyVariant(page, variant);
    await page.screenshot({ path: `screenshots/${language}/${variant.name}/${name}.png` });
  }
  await checkAccessibility(page, name);
}
