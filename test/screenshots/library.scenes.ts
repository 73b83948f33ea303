import { tapButton } from '@/test/e2e/support/preview';

import { SAMPLE_TITLE, test } from './sceneTest';

test('library and settings', async ({ app, page }) => {
  await app.launchApp({ files: { 'projects/damaged.json': '{' } });
  await app.captureScreen('library');
  await app.tapLabel('library.sortBy');
  await app.captureScreen('library-sort');
  await app.tapButtons('common.close', 'common.import');
  await app.captureScreen('library-import');
  await app.tapButtons('common.close', 'library.couldNotOpen');
  await app.captureScreen('library-could-not-open');
  await app.tapLabel('common.close');
  await app.enterText('library.search', 'zzz');
  await app.captureScreen('library-no-results');
  await app.tapLabel('common.clear');

  await app.tapLabel('common.tabs.resources', 'tab');
  await app.captureScreen('resources');
  await app.tapText('Designer');
  await app.captureScreen('resources-tasks');
  await app.tapButtons('common.close', 'resources.add', 'common.save');
  await app.captureScreen('resources-validation');
  await app.tapLabel('ui.color.custom');
  await app.captureScreen('resources-color');
  await app.tapButtons('common.close', 'common.cancel');

  await app.tapLabel('common.tabs.settings', 'tab');
  await app.captureScreen('settings');
  await app.tapLabel('settings.language');
  await app.captureScreen('settings-language');
  await app.tapButtons('common.close', 'settings.dateFormat');
  await app.captureScreen('settings-date-format');
  await app.tapButtons('common.close', 'settings.helpTitle');
  await app.captureScreen('settings-help');
  await app.tapButtons('common.back', 'settings.about.title');
  await app.captureScreen('settings-about');
  await app.tapButtons('common.back', 'library.recentlyDeleted');
  await app.captureScreen('recently-deleted-empty');
  await app.tapLabel('common.back');

  await app.tapLabel('common.tabs.library', 'tab');
  await tapButton(page, app.t('common.moreActions', { name: SAMPLE_TITLE }));
  await app.captureScreen('library-actions');
  await app.tapLabel('common.delete');
  await app.captureScreen('library-delete');
  await app.tapLabel('common.delete');
  await app.tapLabel('common.tabs.settings', 'tab');
  await app.tapLabel('library.recentlyDeleted');
  await app.captureScreen('recently-deleted');
});

test('first launch', async ({ app, page }) => {
  await app.launchApp({ hasSampleProjects: false, settings: { hasSeenEditorHint: false } });
  await app.captureScreen('library-empty');
  await app.tapLabel('common.tabs.resources', 'tab');
  await app.captureScreen('resources-no-project');
  await app.tapLabel('library.newProject');
  await app.captureScreen('new-project');
  await app.enterText('project.name', app.t('templates.titles.renovation'));
  await app.tapLabel('project.create');
  await app.captureScreen('editor-empty');
  await app.tapLabel('overview.title');
  await app.captureScreen('overview-empty');
  await app.tapButtons('overview.backToChart', 'editor.commands.menu', 'common.tabs.resources');
  await app.captureScreen('resources-empty');
  await app.tapButtons('common.close', 'editor.commands.menu', 'common.import');
  await app.tapLabel('common.export', 'radio');
  await app.captureScreen('export-empty');
  await app.tapButtons('common.close', 'editor.empty.addTask');
  for (const taskId of ['measure', 'drawLayout', 'orderMaterials'] as const) {
    await app.enterText('editor.entry.taskName', app.t(`templates.tasks.${taskId}`));
    await page.keyboard.press('Enter');
  }
  await app.captureScreen('editor-quick-entry');
  await app.tapLabel('common.done');
  await app.captureScreen('editor-hint');
});
