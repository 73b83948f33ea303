import { expect } from '@playwright/test';

import { buildAnnotation, buildProject } from '@/test/support/projectBuilders';

import { openEditor, tapButton, tapControl } from './support/preview';
import { test } from './support/test';
import { getBounds, getCenterPoint } from './support/touchscreen';

/** The middle of a one-day bar on the project's first day. */
const FIRST_BAR_X = 162;

test('the selection card does not cover the selected row', async ({ page }) => {
  const tasks = Array.from({ length: 20 }, (_, index) => ({ id: `Step ${index + 1}` }));
  await openEditor(page, buildProject({ tasks }));
  const lastVisibleRow = page.getByRole('button', { name: /^Step 14, / });
  await lastVisibleRow.tap({ trial: true });

  await page.touchscreen.tap(FIRST_BAR_X, (await getCenterPoint(lastVisibleRow)).y);

  const card = await getBounds(page.getByTestId('selection-card'));
  await expect.poll(async () => (await getCenterPoint(lastVisibleRow)).y).toBeLessThan(card.y);
});

test('an edge marker is painted before the callout that overlaps it', async ({ page }) => {
  const tasks = [{ id: 'A' }, { id: 'B', start: '2027-09-01' }];

  await openEditor(page, buildProject({ tasks, annotations: [buildAnnotation({ x: 6 })] }));

  const texts = page.getByTestId('gantt-canvas').getByText(/1 Sep ›|Check the delivery/);
  await expect(texts).toHaveText(['1 Sep ›', 'Check the delivery']);
});

for (const size of [
  { width: 360, height: 640 },
  { width: 844, height: 390 },
]) {
  test(`the preview stays in view while its sheet scrolls at ${size.width} × ${size.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(size);
    await openEditor(page, buildProject({ tasks: [{ id: 'A' }] }));
    await tapButton(page, 'Callout');

    await tapControl(page, 'switch', 'Shadow');

    await expect(page.getByRole('img', { name: 'Preview' })).toBeInViewport({ ratio: 1 });
  });
}
