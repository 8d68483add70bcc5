import { test as baseTest, expect, type Page } from '@playwright/test';

import { setLanguage, t } from '@/infrastructure/localization/translate';

const PREVIEW_START_TIME = new Date('2027-01-10T12:00:00Z');

/**
 * Chromium skips a media query's `change` event if `matches` is read first, as React Native Web
 * does in every render. A list that is still rendering would then stay in the old color scheme.
 */
function isolateMediaQueryReads(): void {
  const createQuery = window.matchMedia.bind(window);
  window.matchMedia = (query) =>
    Object.defineProperty(createQuery(query), 'matches', { get: () => createQuery(query).matches });
}

/** Playwright's `test`, with `t` in the page's language. Any console error fails the test. */
export const test = baseTest.extend({
  page: async ({ page, locale }, runTest) => {
    setLanguage(locale?.startsWith('sv') ? 'sv' : 'en');
    await page.addInitScript(isolateMediaQueryReads);
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Opens the preview with `query`, such as `scenario=empty&camera=denied`, on 2027-01-10. */
export async function openPreview(page: Page, query = 'scenario=demo'): Promise<void> {
  await page.clock.setSystemTime(PREVIEW_START_TIME);
  await page.goto(`/?${query}`);
  await page.getByRole('button').first().waitFor({ timeout: 240_000 });
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).filter({ visible: true }).first().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Leaves a detail screen by its back button, or a form by its close button. */
export async function goBack(page: Page): Promise<void> {
  const backOrClose = new RegExp(`back$|^${t('common.close')}$`, 'i');
  await page.getByLabel(backOrClose).filter({ visible: true }).last().click();
}
