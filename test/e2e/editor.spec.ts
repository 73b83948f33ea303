import { expect, type Page } from '@playwright/test';

import { buildProject } from '@/test/support/projectBuilders';

import { getRow } from './support/outlineRow';
import { openEditor, openPreview, tapButton, tapControl } from './support/preview';
import { test } from './support/test';

/** Types into whichever field has the focus, so that a lost focus fails the test. */
async function typeLines(page: Page, lines: string[]) {
  for (const line of lines) {
    await expect(page.locator('input:focus')).toHaveValue('');
    await page.keyboard.insertText(line);
    await page.keyboard.press('Enter');
    await expect(page.getByText(line, { exact: true }).first()).toBeAttached();
  }
}

async function executeOnTasks(page: Page, names: string[], commandLabel: string) {
  await tapButton(page, 'Select');
  for (const name of names) await getRow(page, name).tap();
  await tapButton(page, 'More');
  await tapButton(page, commandLabel);
}

test('enters ten linked tasks with their names and three taps', async ({ page }) => {
  const names = Array.from({ length: 10 }, (_value, index) => `Step ${index + 1}`);
  await openEditor(page, buildProject());

  await tapButton(page, 'Add task');
  await tapControl(page, 'checkbox', 'Link to previous');
  await typeLines(page, names);
  await tapButton(page, 'Done');

  await expect(page.getByTestId('outline-row')).toHaveCount(10);
  await expect(page.getByText('Ends 12 Mar 2027 · 0% done')).toBeVisible();
});

test('builds a grouped plan with a milestone, people and a callout without the Task Editor', async ({
  page,
}) => {
  const groups = {
    Prepare: ['Measure', 'Draw', 'Order', 'Clear out'],
    Build: ['Dig', 'Pour', 'Frame', 'Roof'],
    Finish: ['Wire', 'Plaster', 'Paint', 'Handover'],
  };
  await openEditor(page, buildProject());

  await tapButton(page, 'Add task');
  await tapControl(page, 'checkbox', 'Link to previous');
  await typeLines(page, Object.values(groups).flat().slice(0, -1));
  await tapButton(page, 'Milestone');
  await typeLines(page, ['Handover']);
  await tapButton(page, 'Done');
  // From the bottom up, so that the new group rows push no task out of the viewport.
  for (const [groupName, taskNames] of Object.entries(groups).reverse()) {
    await executeOnTasks(page, taskNames, 'Group');
    await typeLines(page, [groupName]);
    await tapButton(page, 'Clear selection');
  }
  for (const [personName, taskNames] of Object.entries({ Ana: ['Order'], Chen: ['Dig', 'Pour'] })) {
    await executeOnTasks(page, taskNames, 'Assign');
    // The name field is already open while the project has no people.
    if (personName === 'Chen') await tapButton(page, 'Add person');
    await typeLines(page, [personName]);
    await tapButton(page, 'Save');
    await tapButton(page, 'Clear selection');
  }
  await executeOnTasks(page, ['Roof'], 'Callout');
  await page.getByLabel('Text', { exact: true }).fill('Needs dry weather');
  await tapButton(page, 'Save');
  await tapButton(page, 'Project menu');
  await tapButton(page, 'Fit project');

  const chart = page.getByTestId('gantt-canvas');
  await expect(getRow(page, 'Prepare')).toHaveAccessibleName(/, 1\D*– 4 Mar 2027/);
  await expect(getRow(page, 'Build')).toHaveAccessibleName(/, 5\D*– 10 Mar 2027/);
  await expect(getRow(page, 'Finish')).toHaveAccessibleName(/, 11\D*– 16 Mar 2027/);
  await expect(chart.getByText('Ana', { exact: true })).toHaveCount(1);
  await expect(chart.getByText('Chen', { exact: true })).toHaveCount(2);
  await expect(chart.getByText('Needs dry weather')).toBeVisible();
});

test('brings a three-week-old template up to date in two taps and states the delay', async ({
  page,
}) => {
  await openPreview(page);
  await tapButton(page, 'Home renovation');
  await tapButton(page, 'Start date');
  await tapButton(page, 'Previous month');
  await tapButton(page, '8 Feb 2027');
  await tapButton(page, 'Create project');
  await tapButton(page, 'Project menu');
  await tapButton(page, 'Save baseline');
  await executeOnTasks(page, ['Measure up', 'Draw layout', 'Plan approved'], 'Mark done');
  await expect(page.getByText(/tasks are overdue/)).toBeVisible();
  await expect(page.getByText('On schedule')).toBeHidden();

  await tapButton(page, 'Reschedule');
  await page.getByRole('dialog').getByRole('button', { name: 'Reschedule' }).tap();

  await expect(page.getByText(/tasks? (is|are) overdue/)).toBeHidden();
  // Demolition moves from 16 February to 1 March.
  await expect(page.getByText('9 days late')).toBeVisible();
});

test('runs shortcuts in the chart and leaves them to a focused text field', async ({ page }) => {
  await openEditor(page, buildProject({ tasks: [{ id: 'Dig' }] }));
  await tapButton(page, 'Select');
  await getRow(page, 'Dig').tap();
  await expect(page.getByText('1 task selected')).toBeVisible();
  await page.keyboard.press('Control+d');
  await tapButton(page, 'Clear selection');
  await tapButton(page, 'Add task');
  await page.getByLabel('Task name').pressSequentially('P');

  await page.keyboard.press('Control+z');

  await expect(page.getByLabel('Task name')).toHaveValue('');
  await expect(getRow(page, 'Dig')).toHaveCount(2);
});
