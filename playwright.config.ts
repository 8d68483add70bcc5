import { defineConfig } from '@playwright/test';

import { findChromium, QUIET_CHROMIUM_FLAGS } from './e2e/chromium';

const previewPort = process.env.PREVIEW_PORT ?? '8091';
const baseURL = `http://localhost:${previewPort}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 300_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: '75%',
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 375, height: 667 },
    timezoneId: 'Europe/Stockholm',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium(), args: QUIET_CHROMIUM_FLAGS },
  },
  projects: [
    { name: 'flows', testMatch: 'flows/*.flow.ts', use: { locale: 'en-GB' } },
    { name: 'sv', testMatch: 'screens/*.screens.ts', use: { locale: 'sv-SE' } },
    { name: 'en', testMatch: 'screens/*.screens.ts', use: { locale: 'en-GB' } },
  ],
  webServer: {
    command: `expo start dev --web --port ${previewPort}`,
    url: baseURL,
    env: { BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_NO_METRO_LAZY: '1' },
    reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
    timeout: 180_000,
  },
});
