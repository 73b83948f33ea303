import type { Page } from '@playwright/test';

export function getRow(page: Page, name: string) {
  return page.getByTestId('outline-row').filter({ has: page.getByText(name, { exact: true }) });
}
