import { tapButton } from '@/test/e2e/support/preview';

import { test } from './sceneTest';

test('forms', async ({ app, page }) => {
  await app.launchEditor();
  await app.tapRow('Draw layout');
  await app.captureScreen('task');
  await app.tapLabel('fields.names.end');
  await app.captureScreen('task-date');
  await app.tapLabel('ui.date.previousMonth');
  await app.tapDate('2027-02-10');
  await app.captureScreen('task-validation');
  await app.scrollToText('task.predecessors.title');
  await app.captureScreen('task-links');
  await tapButton(page, 'Measure up');
  await app.tapLabel('task.lag.kinds.wait', 'radio');
  await app.captureScreen('task-lag');
  await app.tapButtons('common.done', 'task.predecessors.add');
  await app.captureScreen('task-predecessor');
  await app.tapLabel('common.close');
  await app.scrollToText('style.color');
  await app.captureScreen('task-style');
  await app.tapButtons('common.cancel', 'ui.discard.confirm');

  await app.tapButtons('editor.commands.menu', 'editor.commands.projectSettings');
  await app.captureScreen('project-settings');
  await app.tapLabel('project.holidays.add');
  await app.tapDate('2027-03-15');
  await app.tapDate('2027-03-19');
  await app.captureScreen('project-holiday');
  await app.tapLabel('common.done');
  await app.scrollToText('project.holidays.title');
  await app.captureScreen('project-settings-calendar');
  await app.tapLabel('project.startDate');
  await app.tapDate('2027-02-24');
  await app.tapLabel('common.save');
  await app.captureScreen('project-move-tasks');
});
