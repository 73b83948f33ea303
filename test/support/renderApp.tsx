import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/app/App';
import { createProjectDocument } from '@/core/storage/projectDocument';
import { writeProjectDocument } from '@/core/storage/projectStorage';
import { DEFAULT_SETTINGS, writeSettings } from '@/core/storage/settingsStorage';
import { createFakeServices, type FakeServices } from '@/test/fakes/createFakeServices';
import type { Project } from '@/types/project.types';
import type { AppSettings } from '@/types/settings.types';

import { advanceTime, pressText } from './screenActions';

export const PHONE_WINDOW = { width: 390, height: 844 };
export const TABLET_WINDOW = { width: 1180, height: 820 };

interface RenderOptions {
  services?: FakeServices;
  projects?: Project[];
  settings?: Partial<AppSettings>;
  windowSize?: { width: number; height: number };
}

/** Stores `projects` and `settings` on a fake device, then launches the app on it. */
export async function renderApp({
  services = createFakeServices(),
  projects = [],
  settings,
  windowSize = PHONE_WINDOW,
}: RenderOptions = {}) {
  for (const project of projects) {
    writeProjectDocument(
      services.fileStorage,
      createProjectDocument(project, services.clock.getTimestamp()),
    );
  }
  if (settings) writeSettings(services.fileStorage, { ...DEFAULT_SETTINGS, ...settings });
  const metrics = { ...windowSize, scale: 3, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Launches the app and opens `project` from the Library, with the first-time hint dismissed. */
export async function renderEditor(project: Project, options: RenderOptions = {}) {
  const services = await renderApp({
    ...options,
    projects: [project, ...(options.projects ?? [])],
    settings: { hasSeenEditorHint: true, ...options.settings },
  });
  await pressText(project.title);
  return services;
}

/** Launches the app again on the same fake device. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  await renderApp({ services });
}
