// A Playwright project is a variant and a test is a scene:
//   npm run screenshots -- --project dark --project de --grep library
import { defineConfig } from '@playwright/test';

import { BUILD_SERVER_URL } from '@/dev/scripts/previewServer';
import baseConfig from '@/playwright.config';
import { LANGUAGE_CODES, type LanguageCode } from '@/types/settings.types';

import type { VariantOptions } from './sceneTest';

const BUILD_TIMEOUT_MS = 600_000;
const SMALL_PHONE = { width: 360, height: 640 };

/** The other translations run only the scenes that are tagged `@all-languages`. */
const FULLY_CAPTURED_LANGUAGES: LanguageCode[] = ['de', 'fi', 'ru', 'ja', 'th'];

export default defineConfig<VariantOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  timeout: 300_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2, reducedMotion: 'reduce', actionTimeout: 20_000 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small', use: { viewport: SMALL_PHONE } },
    { name: 'landscape', use: { viewport: { width: 844, height: 390 } } },
    { name: 'tablet', use: { viewport: { width: 1180, height: 820 } } },
    ...LANGUAGE_CODES.filter((language) => language !== 'en').map((language) => ({
      name: language,
      grep: FULLY_CAPTURED_LANGUAGES.includes(language) ? undefined : /@all-languages/,
      use: { language, viewport: SMALL_PHONE },
    })),
  ],
  webServer: baseConfig.webServer && {
    command: 'npm run build:preview && npx tsx dev/scripts/servePreview.ts',
    cwd: '../..',
    url: BUILD_SERVER_URL,
    timeout: BUILD_TIMEOUT_MS,
  },
});
