import { tapButton } from '@/test/e2e/support/preview';
import { createTouchscreen, getCenterPoint, offsetPoint } from '@/test/e2e/support/touchscreen';

import { test } from './sceneTest';

test('chart', { tag: '@all-languages' }, async ({ app }) => {
  await app.launchEditor();
  await app.captureScreen('editor');
  await app.tapLabel('editor.zoom.month', 'radio');
  await app.tapLabel('editor.commands.criticalPath');
  await app.captureScreen('editor-month-critical-path');
  await app.tapLabel('editor.commands.criticalPath');
  await app.tapLabel('editor.zoom.day', 'radio');
  await app.tapLabel('overview.title');
  await app.tapText('Draw layout');
  await app.captureScreen('editor-day-selected');
  await app.tapLabel('editor.commands.more');
  await app.captureScreen('editor-more');
  await app.tapButtons('common.close', 'editor.commands.menu');
  await app.captureScreen('editor-menu');
  await app.tapLabel('common.export');
  await app.captureScreen('export');
});

test('editing', async ({ app, page }) => {
  await app.launchEditor();
  await app.tapLabel('overview.title');
  await app.captureScreen('overview');
  await app.tapText('Draw layout');
  await app.runCommand('editor.commands.link');
  await app.captureScreen('editor-link');
  await app.tapLabel('common.cancel');
  for (const command of ['style', 'assign', 'group'] as const) {
    await app.runCommand(`editor.commands.${command}`);
    await app.captureScreen(`editor-${command}`);
    await app.tapLabel('common.cancel');
  }
  await app.runCommand('editor.commands.shiftBy');
  await app.captureScreen('editor-shift');
  await app.tapLabel('common.cancel');
  await app.runCommand('editor.commands.addCallout');
  await app.enterText('annotation.text', 'Check the window height');
  await app.captureScreen('annotation');
  await app.tapLabel('common.cancel');
  await app.captureScreen('discard-changes');
  await app.tapButtons('ui.discard.confirm', 'editor.commands.more');
  await tapButton(page, app.t('editor.deletion.action', { count: 1 }));
  await app.captureScreen('editor-delete');
  await app.tapButtons('common.cancel', 'editor.commands.menu', 'editor.commands.columns');
  await app.captureScreen('editor-columns');
  await app.tapButtons('common.done', 'editor.commands.menu', 'editor.commands.reschedule');
  await app.captureScreen('editor-reschedule');
  await app.tapButtons('common.cancel', 'editor.commands.menu', 'editor.commands.saveBaseline');
  await app.captureScreen('editor-toast');

  const touchscreen = await createTouchscreen(page);
  const barCenter = await getCenterPoint(page.getByTestId('selection-ring'));
  await touchscreen.press(barCenter);
  await touchscreen.move([offsetPoint(barCenter, 26)]);
  await app.captureScreen('editor-dragging');
  await touchscreen.release();
  await app.runCommand('editor.commands.selectAll');
  await app.captureScreen('editor-baseline-multi-select');

  await app.tapButtons('editor.commands.clearSelection', 'editor.commands.menu');
  await app.captureScreen('editor-menu-baseline');
  await app.tapButtons('common.close', 'editor.commands.filter');
  await app.captureScreen('filter');
  await app.enterText('editor.entry.taskName', 'zzz');
  await app.scrollToText('editor.sort.label');
  await app.captureScreen('filter-sort');
  await tapButton(page, app.t('editor.filter.apply', { count: 0 }));
  await app.captureScreen('filter-no-results');
});
