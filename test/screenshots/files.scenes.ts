import type { Page } from '@playwright/test';

import { getPdfServerPort } from '@/dev/ports';
import { tapButton } from '@/test/e2e/support/preview';

import { type AppDriver, test } from './sceneTest';

const CSV_WITH_ERRORS = `Name,Start,Duration,Resources,Predecessors
Order worktop,01/03/2027,3,Designer,
Fit worktop,04/03/2027,2,Builder,1
Seal joints,08/03/2027,1,Builder,9
,09/03/2027,1,,
Clean up,soon,1,,`;

const LARGE_CSV = `Name,Duration\n${'Task,1\n'.repeat(9000)}`;

async function importCsv(page: Page, app: AppDriver, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await app.tapLabel('importing.sources.table');
  const file = { name: 'Worktop.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}

/** Suspends each job after its first time slice, by dropping the zero-delay timer that resumes it. */
function suspendJobs(page: Page) {
  return page.evaluate(() => {
    const startTimer = window.setTimeout;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs?: number) =>
        delayMs === 0 ? 0 : startTimer(callback, delayMs),
    });
  });
}

test('import and export', async ({ app, page }) => {
  await app.launchEditor();
  await app.tapButtons('editor.commands.menu', 'common.export', 'exporting.paper');
  await app.captureScreen('export-paper');
  await app.tapLabel('common.done');
  const pdfServerPort = getPdfServerPort(Number(new URL(page.url()).port));
  // An unanswered request keeps the progress sheet open.
  await page.route(`http://127.0.0.1:${pdfServerPort}/`, () => {});
  await tapButton(page, app.t('exporting.shareFormat', { formatName: 'PDF' }));
  await app.captureScreen('export-progress');
  await app.tapLabel('common.cancel');
  await app.tapLabel('exporting.formats.clipboard', 'radio');
  await app.captureScreen('export-task-list');
  await app.tapLabel('exporting.moreFormats');
  await app.captureScreen('export-more-formats');
  await app.tapLabel('common.close');

  await app.tapLabel('common.import', 'radio');
  await app.captureScreen('import');
  await importCsv(page, app, CSV_WITH_ERRORS);
  await page.getByText(app.t('importing.reviewTitle')).waitFor();
  await app.captureScreen('import-question');
  await app.tapLabel('importing.dateOrders.dayFirst', 'radio');
  await app.captureScreen('import-review');
  await app.tapLabel('importing.columns');
  await app.captureScreen('import-columns');
  await app.tapButtons('common.done', 'common.cancel');
  await suspendJobs(page);
  await importCsv(page, app, LARGE_CSV);
  await page.getByText(app.t('importing.reading')).waitFor();
  await app.captureScreen('import-progress');
});
