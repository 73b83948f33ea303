import type { FileChooser, Page } from '@playwright/test';

import { tapButton } from './preview';

/** Taps the button that opens the file picker, and picks `file`. */
export async function pickFile(
  page: Page,
  buttonName: string | RegExp,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}
