import { expect } from '@playwright/test';

import { pickFile } from './support/pickFile';
import { openPreview, tapButton } from './support/preview';
import { test } from './support/test';

test('loads the XML parser on demand to review a Microsoft Project file', async ({ page }) => {
  await openPreview(page);
  await tapButton(page, 'Import a task list');
  await pickFile(page, /^Project file/, 'test/fixtures/import/kitchen.xml');

  await expect(page.getByRole('button', { name: 'Import 4 tasks' })).toBeVisible();
});
