import type { Page } from '@playwright/test';

import { createProjectDocument } from '@/core/storage/projectDocument';
import { writeProjectDocument } from '@/core/storage/projectStorage';
import { DEFAULT_SETTINGS, writeSettings } from '@/core/storage/settingsStorage';
import type { Fault } from '@/dev/faults';
import { createFakeFileStorage } from '@/test/fakes/createFakeFileStorage';
import type { Project } from '@/types/project.types';
import type { AppSettings } from '@/types/settings.types';

/** The preview's clock starts on Monday 1 March 2027, as in the screen tests. */
const START_TIMESTAMP = Date.parse('2027-03-01T09:00:00Z');

export interface PreviewOptions {
  projects?: Project[];
  settings?: Partial<AppSettings>;
  /** Further stored files, by path. */
  files?: Record<string, string>;
  hasSampleProjects?: boolean;
  fault?: Fault;
  /** Replaces the default start of the preview's clock. */
  startTimestamp?: number;
}

async function storeFiles(page: Page, files: [string, string][]) {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(
    (entries) =>
      new Promise((resolve) => {
        const request = indexedDB.open('spanwise-preview');
        request.addEventListener('upgradeneeded', () => {
          const store = request.result.createObjectStore('files');
          for (const [path, text] of entries) store.put(text, path);
        });
        request.addEventListener('success', () => resolve(request.result.close()));
      }),
    files,
  );
}

/** Launches the preview with stored data, and with the editor's first-time hint dismissed. */
export async function openPreview(page: Page, options: PreviewOptions = {}) {
  const { startTimestamp = START_TIMESTAMP } = options;
  const storage = createFakeFileStorage();
  for (const project of options.projects ?? []) {
    writeProjectDocument(storage, createProjectDocument(project, startTimestamp));
  }
  writeSettings(storage, { ...DEFAULT_SETTINGS, hasSeenEditorHint: true, ...options.settings });
  await storeFiles(page, [...storage.files, ...Object.entries(options.files ?? {})]);

  // page.clock would also replace the timers and animation frames.
  await page.addInitScript((offsetMs) => {
    Date.now = () => new Date().getTime() + offsetMs;
  }, startTimestamp - Date.now());
  // Keeps Fast Refresh from interrupting a run against the development server.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  const query = new URLSearchParams();
  if (options.hasSampleProjects) query.set('sample', '');
  if (options.fault) query.set('fault', options.fault);
  await page.goto(`/?${query}`);
  await page.getByRole('tablist').waitFor();
}

/** Launches the preview and opens `project` from the Library. */
export async function openEditor(page: Page, project: Project, options: PreviewOptions = {}) {
  await openPreview(page, { ...options, projects: [project, ...(options.projects ?? [])] });
  await page.getByText(project.title, { exact: true }).tap();
  // The chart's gestures are attached with the toolbar.
  await page.getByRole('toolbar').waitFor();
}

/** Taps the visible control with `role` and exactly `name`; with several, the topmost one. */
export async function tapControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: string | RegExp,
) {
  await page.getByRole(role, { name, exact: true }).last().tap();
}

export function tapButton(page: Page, name: string | RegExp) {
  return tapControl(page, 'button', name);
}
