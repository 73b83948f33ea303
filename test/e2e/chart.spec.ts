import { expect, type Page } from '@playwright/test';

import { buildAnnotation, buildProject, type ProjectSpec } from '@/test/support/projectBuilders';

import { getRow } from './support/outlineRow';
import { openEditor } from './support/preview';
import { test } from './support/test';
import { createTouchscreen, getBounds, getCenterPoint, offsetPoint } from './support/touchscreen';

const DAY_WIDTH = 12;
/** The left edge of the project's first day when the editor opens. */
const START_X = 156;
const EMPTY_POINT = { x: 340, y: 600 };

const LINKED_TASKS: ProjectSpec = {
  tasks: [{ id: 'A', durationDays: 2 }, { id: 'B', durationDays: 2 }, { id: 'C' }],
  links: [['A', 'B']],
};

function createSteps(taskCount: number): ProjectSpec {
  return { tasks: Array.from({ length: taskCount }, (_, index) => ({ id: `Step ${index + 1}` })) };
}

/** Returns the point in the row of `name` that lies `dayOffset` days after the project's start. */
async function getChartPoint(page: Page, name: string, dayOffset: number) {
  const { y } = await getCenterPoint(getRow(page, name));
  return { x: START_X + dayOffset * DAY_WIDTH, y };
}

async function tapChart(page: Page, name: string, dayOffset: number) {
  const { x, y } = await getChartPoint(page, name, dayOffset);
  await page.touchscreen.tap(x, y);
}

async function openChart(page: Page, spec: ProjectSpec) {
  await openEditor(page, buildProject(spec));
  await page.getByTestId('outline-row').first().tap({ trial: true });
  return createTouchscreen(page);
}

test('a drag previews the dates, the project end and the pushed successor', async ({ page }) => {
  const touchscreen = await openChart(page, LINKED_TASKS);

  await touchscreen.press(await getChartPoint(page, 'A', 1));
  await touchscreen.move([await getChartPoint(page, 'A', 3)]);

  await expect(page.getByText('Wed 3 Mar – Thu 4 Mar')).toBeVisible();
  await expect(page.getByText('Project ends 2 days later')).toBeVisible();
  await expect(page.getByTestId('original-bar-outline')).toHaveCount(2);
});

test('a drop commits the preview without showing other dates in between', async ({ page }) => {
  const touchscreen = await openChart(page, LINKED_TASKS);
  await touchscreen.press(await getChartPoint(page, 'A', 1));
  await touchscreen.move([await getChartPoint(page, 'A', 3)]);
  await expect(getRow(page, 'B')).toHaveAccessibleName(/5 Mar – 8 Mar/);
  const labelChanges = await getRow(page, 'B').evaluateHandle((row) => {
    const records: MutationRecord[] = [];
    const observer = new MutationObserver((changes) => records.push(...changes));
    observer.observe(row, { attributeFilter: ['aria-label'] });
    return records;
  });

  await touchscreen.release();

  await expect(page.getByRole('button', { name: 'Undo' })).toBeEnabled();
  expect(await labelChanges.evaluate((records) => records.length)).toBe(0);
});

test('a drag at the edge scrolls to later dates', async ({ page }) => {
  const touchscreen = await openChart(page, LINKED_TASKS);

  await touchscreen.press(await getChartPoint(page, 'C', 0.5));
  await touchscreen.move([await getChartPoint(page, 'C', 19)]);

  await expect(getRow(page, 'C')).not.toHaveAccessibleName(/Mar 2027/);
});

test('a second finger cancels a drag', async ({ page }) => {
  const touchscreen = await openChart(page, LINKED_TASKS);
  const target = await getChartPoint(page, 'A', 3);
  await touchscreen.press(await getChartPoint(page, 'A', 1));
  await touchscreen.move([target]);
  await expect(getRow(page, 'A')).toHaveAccessibleName(/3 Mar – 4 Mar/);

  await touchscreen.press(EMPTY_POINT);
  await touchscreen.move([target, offsetPoint(EMPTY_POINT, 2)]);
  await touchscreen.release();

  await expect(getRow(page, 'A')).toHaveAccessibleName(/1 Mar – 2 Mar/);
});

test('the end handle resizes a one-day task', async ({ page }) => {
  const touchscreen = await openChart(page, LINKED_TASKS);
  await tapChart(page, 'C', 0.5);
  const handle = await getCenterPoint(page.getByTestId('end-handle'));

  await touchscreen.drag(handle, offsetPoint(handle, 3 * DAY_WIDTH));

  await expect(page.getByText('1 Mar – 4 Mar · 4 days')).toBeVisible();
});

test('the link handle links to the bar under the finger', async ({ page }) => {
  const touchscreen = await openChart(page, LINKED_TASKS);
  await tapChart(page, 'B', 3);
  const handle = await getCenterPoint(page.getByTestId('link-handle'));

  await touchscreen.drag(handle, await getChartPoint(page, 'C', 0.5));

  await expect(getRow(page, 'C')).toHaveAccessibleName(/^C, 5 Mar/);
});

test('the link handle shows a refusal before the drop', async ({ page }) => {
  const touchscreen = await openChart(page, LINKED_TASKS);
  await tapChart(page, 'B', 3);

  await touchscreen.press(await getCenterPoint(page.getByTestId('link-handle')));
  await touchscreen.move([await getChartPoint(page, 'A', 2)]);

  await expect(page.getByText('This link would create a loop')).toBeVisible();
});

test('a double tap on a bar opens the Task Editor', async ({ page }) => {
  await openChart(page, LINKED_TASKS);
  const { x, y } = await getChartPoint(page, 'B', 3);

  await page.mouse.dblclick(x, y);

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('B');
});

test('a pinch zooms around the date between the fingers', async ({ page }) => {
  const touchscreen = await openChart(page, {
    tasks: [{ id: 'A' }, { id: 'B', start: '2027-03-09' }],
  });
  await tapChart(page, 'B', 8.5);
  const ring = page.getByTestId('selection-ring');
  const focus = await getCenterPoint(ring);

  await touchscreen.press(offsetPoint(focus, -25, 100), offsetPoint(focus, 25, 100));
  await touchscreen.move([offsetPoint(focus, -110, 100), offsetPoint(focus, 110, 100)]);
  await touchscreen.release();

  await expect(page.getByRole('radio', { name: 'Day' })).toBeChecked();
  expect(Math.abs((await getCenterPoint(ring)).x - focus.x)).toBeLessThan(DAY_WIDTH);
});

test('a long press and drag reorders a row', async ({ page }) => {
  const touchscreen = await openChart(page, LINKED_TASKS);

  await touchscreen.hold(await getCenterPoint(getRow(page, 'C')));
  await touchscreen.move([offsetPoint(await getCenterPoint(getRow(page, 'A')), 0, -10)]);
  await expect(page.getByTestId('drop-indicator')).toBeVisible();
  await touchscreen.release();

  await expect(page.getByTestId('outline-row')).toHaveText([/C$/, /A$/, /B$/]);
});

test('a callout follows the finger', async ({ page }) => {
  const touchscreen = await openChart(page, {
    ...LINKED_TASKS,
    annotations: [buildAnnotation({ taskId: 'A' })],
  });
  const text = page.getByTestId('gantt-canvas').getByText('Check the delivery');
  const origin = await getCenterPoint(text);

  await touchscreen.drag(origin, offsetPoint(origin, 20, 150));

  await expect(page.getByRole('button', { name: 'Undo' })).toBeEnabled();
  const { x, y } = await getCenterPoint(text);
  expect([x - origin.x, y - origin.y].map(Math.round)).toEqual([20, 150]);
});

test('a fling keeps scrolling after the finger lifts', async ({ page }) => {
  const touchscreen = await openChart(page, createSteps(100));

  await touchscreen.fling(EMPTY_POINT, offsetPoint(EMPTY_POINT, 0, -300));

  await expect(getRow(page, 'Step 36')).toBeInViewport();
});

test('the mouse wheel scrolls the rows, also over a bar', async ({ page }) => {
  await openChart(page, createSteps(100));
  const { x, y } = await getChartPoint(page, 'Step 3', 0.5);

  await page.mouse.move(x, y);
  await page.mouse.wheel(0, 880);

  await expect(getRow(page, 'Step 21')).toBeInViewport();
  await expect(getRow(page, 'Step 19')).not.toBeInViewport();
});

test('the divider opens the outline to a full-width table', async ({ page }) => {
  const touchscreen = await openChart(page, LINKED_TASKS);
  const divider = await getCenterPoint(page.getByLabel('Task list width'));

  await touchscreen.drag(divider, offsetPoint(divider, 220));

  await expect(page.getByTestId('outline')).toHaveCSS('width', '390px');
});

test('a long name ends before the next column', async ({ page }) => {
  const name = 'Obtain approvals to proceed with the concept, the timeline and the budget';
  await page.setViewportSize({ width: 1180, height: 820 });
  await openChart(page, { tasks: [{ id: 'A', name }] });
  const outline = page.getByTestId('outline');

  const nameBounds = await getBounds(outline.getByText(name));
  const startBounds = await getBounds(outline.getByText('Start'));

  expect(nameBounds.x + nameBounds.width).toBeLessThanOrEqual(startBounds.x);
});

test('10,000 tasks mount as many nodes as 100, and at most 700', async ({ browser }) => {
  const nodeCounts: number[] = [];
  for (const taskCount of [100, 10_000]) {
    const page = await browser.newPage();
    await openChart(page, createSteps(taskCount));
    await page.mouse.move(EMPTY_POINT.x, EMPTY_POINT.y);
    await page.mouse.wheel(0, 2200);
    await expect(getRow(page, 'Step 55')).toBeInViewport();
    nodeCounts.push(await page.locator('body *').count());
    await page.close();
  }

  expect(nodeCounts[1]).toBe(nodeCounts[0]);
  expect(nodeCounts[1]).toBeLessThanOrEqual(700);
});
