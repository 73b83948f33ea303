import path from 'node:path';

import { test as baseTest, type Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';

import { parseIsoDate } from '@/core/calendar/epochDay';
import { SCREENSHOT_DIRECTORY } from '@/dev/scripts/outputDirectories';
import { getI18n } from '@/locales/i18n';
import { openPreview, type PreviewOptions, tapControl } from '@/test/e2e/support/preview';
import { getCenterPoint } from '@/test/e2e/support/touchscreen';
import type { LanguageCode } from '@/types/settings.types';
import { getFormatter } from '@/utils/formatter';

export interface VariantOptions {
  language: LanguageCode;
}

type Role = Parameters<typeof tapControl>[1];

export const SAMPLE_TITLE = 'New kitchen';
const SETTLE_DURATION_MS = 300;

/** Finds controls by translation key, so that one scene runs in every language. */
function createAppDriver(page: Page, language: LanguageCode, outputDirectory: string) {
  const { t } = getI18n(language);
  const formatter = getFormatter(language, 'd MMM yyyy');

  function launchApp(options: PreviewOptions = {}) {
    const settings = { language, ...options.settings };
    return openPreview(page, { hasSampleProjects: true, ...options, settings });
  }

  function tapLabel(key: ParseKeys, role: Role = 'button') {
    return tapControl(page, role, t(key));
  }

  function tapText(text: string) {
    return page.getByText(text, { exact: true }).last().tap();
  }

  return {
    t,
    launchApp,
    tapLabel,
    tapText,

    async launchEditor(options?: PreviewOptions) {
      await launchApp(options);
      await tapText(SAMPLE_TITLE);
    },

    /** Taps each button in turn. */
    async tapButtons(...keys: ParseKeys[]) {
      for (const key of keys) await tapLabel(key);
    },

    /** Runs a toolbar command, through the More sheet when the toolbar has no space for it. */
    async runCommand(key: ParseKeys) {
      const button = page.getByRole('toolbar').getByRole('button', { name: t(key), exact: true });
      if ((await button.count()) === 0) await tapLabel('editor.commands.more');
      await tapLabel(key);
    },

    async tapRow(taskName: string) {
      // The chart's gestures are attached with the toolbar.
      await page.getByRole('toolbar').waitFor();
      await page.getByTestId('outline-row').first().tap({ trial: true });
      const { x, y } = await getCenterPoint(page.getByTestId('outline-row').getByText(taskName));
      await page.touchscreen.tap(x, y);
    },

    tapDate(isoDate: string) {
      return tapControl(page, 'button', formatter.formatDate(parseIsoDate(isoDate)));
    },

    enterText(key: ParseKeys, text: string) {
      return page.getByLabel(t(key), { exact: true }).last().fill(text);
    },

    scrollToText(key: ParseKeys) {
      const locator = page.getByText(t(key), { exact: true }).last();
      return locator.evaluate((element) => element.scrollIntoView());
    },

    async captureScreen(name: string) {
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

export const test = baseTest.extend<VariantOptions & { app: AppDriver }>({
  language: ['en', { option: true }],
  app: ({ page, language }, runTest, { project }) =>
    runTest(createAppDriver(page, language, path.join(SCREENSHOT_DIRECTORY, project.name))),
});
