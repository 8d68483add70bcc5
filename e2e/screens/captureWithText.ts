import type { Page } from '@playwright/test';

import { captureScreen } from './captureScreen';

/** Waits until `text` is visible, scrolls it into view and captures the screen as `name`. */
export async function captureWithText(page: Page, text: string, name: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}
