import { expect, type Page } from '@playwright/test';

import { LIGHT_COLORS } from '@/constants/theme';
import { BAR_HEIGHT } from '@/core/chart/metrics';

import { pickFile } from './support/pickFile';
import { openPreview, tapButton } from './support/preview';
import { test } from './support/test';
import { createTouchscreen, getBounds, offsetPoint } from './support/touchscreen';

const PLAN_CSV = `WBS,Name,Start,Duration,Predecessors
1,Pour the base,2027-03-01,5,
2,Order timber,2027-03-01,2,
3,Build the frame,2027-03-01,3,"1,2"
`;
const DAY_WIDTH = 12;

async function importCsv(page: Page, fileName: string, text: string) {
  await tapButton(page, 'Import a task list');
  await pickFile(page, /^CSV or Excel file/, {
    name: fileName,
    mimeType: 'text/csv',
    buffer: Buffer.from(text),
  });
  await tapButton(page, /^Import \d+ tasks$/);
}

function getProjectEnd(page: Page) {
  return page.getByRole('button', { name: 'Overview' }).getByText(/^Ends /);
}

async function dragFirstCriticalBar(page: Page, dayCount: number) {
  // One path outlines all the critical bars, above the critical arrows.
  const criticalBars = page.locator(`path[stroke="${LIGHT_COLORS.statusError}"]`).last();
  const barPoint = offsetPoint(await getBounds(criticalBars), 2 * DAY_WIDTH, BAR_HEIGHT / 2);
  const touchscreen = await createTouchscreen(page);
  await touchscreen.drag(barPoint, offsetPoint(barPoint, dayCount * DAY_WIDTH));
}

test('an imported plan keeps its end after a drag, an undone drag and a reload', async ({
  page,
}) => {
  await openPreview(page);
  await importCsv(page, 'Garden shed.csv', PLAN_CSV);
  await expect(getProjectEnd(page)).toContainText('10 Mar');

  await tapButton(page, 'Critical path');
  await dragFirstCriticalBar(page, 2);
  await expect(getProjectEnd(page)).toContainText('12 Mar');
  await dragFirstCriticalBar(page, 2);
  await expect(getProjectEnd(page)).toContainText('16 Mar');
  await tapButton(page, 'Undo');
  await expect(getProjectEnd(page)).toContainText('12 Mar');

  await page.reload();
  await tapButton(page, 'Garden shed');

  await expect(getProjectEnd(page)).toContainText('12 Mar');
});
