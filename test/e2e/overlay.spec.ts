import { expect, type Page } from '@playwright/test';

import { buildProject } from '@/test/support/projectBuilders';

import { openPreview, tapButton, tapControl } from './support/preview';
import { test } from './support/test';
import { createTouchscreen, getBounds, getCenterPoint, offsetPoint } from './support/touchscreen';

test.beforeEach(({ page }) =>
  openPreview(page, { projects: [buildProject({ title: 'Kitchen' })] }),
);

/** A trial tap waits until its target has stopped moving. */
function waitForSheet(page: Page) {
  return page.getByRole('dialog').getByRole('heading').first().tap({ trial: true });
}

test('dragging a sheet down closes it', async ({ page }) => {
  const touchscreen = await createTouchscreen(page);
  await tapButton(page, 'Sort by');
  await waitForSheet(page);
  const titlePoint = await getCenterPoint(page.getByRole('heading', { name: 'Sort by' }));

  await touchscreen.drag(titlePoint, offsetPoint(titlePoint, 0, 150));

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('dragging a slider past its end selects the maximum', async ({ page }) => {
  const touchscreen = await createTouchscreen(page);
  await tapControl(page, 'tab', 'Resources');
  await tapButton(page, 'Add person');
  await tapButton(page, 'Any colour');
  await waitForSheet(page);
  const sliderPoint = await getCenterPoint(page.getByRole('slider', { name: 'Lightness' }));

  await touchscreen.drag(sliderPoint, offsetPoint(sliderPoint, 180));

  await expect(page.getByLabel('Hex code')).toHaveValue('#FFFFFF');
});

test('a sheet scrolls to its last control on a phone in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await tapButton(page, 'New project');
  await tapButton(page, 'Start date');
  const lastControl = page.getByRole('button', { name: 'Today', exact: true });

  await lastControl.tap({ trial: true });

  await expect(lastControl).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });
});

test('a toast stays clear of the floating button', async ({ page }) => {
  await tapButton(page, 'More actions for Kitchen');
  await tapButton(page, 'Duplicate');
  for (const label of ['More actions for Kitchen', 'Delete', 'Delete'])
    await tapButton(page, label);

  const toast = await getBounds(page.getByRole('alert'));
  const button = await getBounds(page.getByRole('button', { name: 'New project' }));

  expect(toast.y + toast.height).toBeLessThanOrEqual(button.y);
});

test('tapping the scrim closes a sheet', async ({ page }) => {
  await tapButton(page, 'Sort by');
  await waitForSheet(page);

  // The scrim ignores taps until the entry timeout, which can fire after the motion has stopped.
  await expect(async () => {
    await page.getByTestId('sheet-scrim').tap({ position: { x: 100, y: 100 } });
    await expect(page.getByRole('dialog')).toHaveCount(0, { timeout: 1000 });
  }).toPass();
});
