import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/scripts/chromium';
import { TEST_RESULT_DIRECTORY } from './dev/scripts/outputDirectories';
import { BUILD_SERVER_URL } from './dev/scripts/previewServer';

/** Set PREVIEW_URL to test a running `npm run dev` instead of the production build. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: TEST_RESULT_DIRECTORY,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  use: {
    baseURL: runningPreviewUrl ?? BUILD_SERVER_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
  },
  webServer: runningPreviewUrl
    ? undefined
    : { command: 'npx tsx dev/scripts/servePreview.ts', url: BUILD_SERVER_URL },
});
