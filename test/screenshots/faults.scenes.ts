import { SAMPLE_TITLE, test } from './sceneTest';

test('read fault', async ({ app }) => {
  await app.launchApp({ fault: 'read' });
  await app.captureScreen('library-loading');
  await app.tapLabel('common.tabs.resources', 'tab');
  await app.captureScreen('resources-loading');
});

test('slow read', async ({ app, page }) => {
  await app.launchApp();
  await page.getByText(SAMPLE_TITLE, { exact: true }).waitFor();
  // The editor reads the project from a timer.
  await page.evaluate(() => void Object.assign(window, { setTimeout: () => 0 }));
  await app.tapText(SAMPLE_TITLE);
  await app.captureScreen('editor-loading');
});

test('write fault', async ({ app, page }) => {
  await app.launchEditor({ fault: 'write' });
  await app.tapButtons('editor.commands.menu', 'editor.commands.saveBaseline', 'common.back');
  await page.getByText(app.t('storage.saveFailed')).waitFor();
  await app.captureScreen('save-failed');
});

test('render fault', async ({ app }) => {
  await app.launchEditor({ fault: 'render' });
  await app.captureScreen('crash');
});
