import { expect, test, type Page } from '@playwright/test';

import { buildProject } from '@/test/support/projectBuilders';
import type { Project } from '@/types/project.types';

import { openPreview, type PreviewOptions } from './support/preview';

/** Opens `project` and compares its outline at the first mount and once the toolbar has mounted. */
async function compareOutlineAcrossStages(page: Page, project: Project, options?: PreviewOptions) {
  await openPreview(page, { ...options, projects: [project] });
  return page.getByText(project.title, { exact: true }).evaluate(async (card: HTMLElement) => {
    function waitForElement(selector: string) {
      return new Promise<Element>((resolve) => {
        new MutationObserver(() => {
          const element = document.querySelector(selector);
          if (element) resolve(element);
        }).observe(document.body, { childList: true, subtree: true });
      });
    }

    card.click();
    const outline = await waitForElement('[data-testid="outline"]');
    const firstTop = outline.getBoundingClientRect().top;
    await waitForElement('[role="toolbar"]');
    return {
      isMounted: outline.isConnected,
      offset: outline.getBoundingClientRect().top - firstTop,
    };
  });
}

test('attaching the gestures keeps the chart mounted', async ({ page }) => {
  const project = buildProject({ tasks: [{ id: 'A' }] });

  const { isMounted } = await compareOutlineAcrossStages(page, project);

  expect(isMounted).toBe(true);
});

test('the controls do not move the chart below a subtitle that wraps', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const baselineStart = '2027-03-01';
  const tasks = [{ id: 'A', durationDays: 400, baselineStart, baselineEnd: baselineStart }];

  const { offset } = await compareOutlineAcrossStages(page, buildProject({ tasks }), {
    settings: { language: 'de' },
  });

  expect(offset).toBe(0);
});
