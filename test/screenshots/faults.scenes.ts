import { test } from './sceneTest';

test('read fault', async ({ app }) => {
  await app.launchApp({ fault: 'read' });
  await app.captureScreen('library-loading');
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
