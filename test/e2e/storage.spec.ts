import { expect } from '@playwright/test';

import { generatePlan } from '@/test/support/generatePlan';
import { buildProject } from '@/test/support/projectBuilders';

import { pickFile } from './support/pickFile';
import { openEditor, openPreview, tapButton, tapControl } from './support/preview';
import { test } from './support/test';

test('a reload right after an edit keeps the edit in a 10,000-task project', async ({ page }) => {
  await openEditor(page, { ...generatePlan({ taskCount: 10_000 }), title: 'Tower' });
  await tapButton(page, 'Add task');
  await page.getByLabel('Task name').fill('Last task');

  await page.keyboard.press('Enter');
  await page.reload();

  await tapButton(page, 'More actions for Tower');
  await expect(page.getByText('10,001 tasks')).toBeVisible();
});

test('a downloaded backup restores its project in another browser', async ({ page, browser }) => {
  await openPreview(page, { projects: [buildProject({ title: 'Café ก่อสร้าง' })] });
  await tapControl(page, 'tab', 'Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Back up all projects'),
  ]);
  expect(download.suggestedFilename()).toBe('Spanwise backup 2027-03-01.json');

  const otherPage = await browser.newPage();
  await openPreview(otherPage);
  await tapControl(otherPage, 'tab', 'Settings');
  await pickFile(otherPage, 'Restore from a backup', await download.path());

  await tapControl(otherPage, 'tab', 'Library');
  await expect(otherPage.getByText('Café ก่อสร้าง')).toBeVisible();
  await otherPage.close();
});
