import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '@/test/fakes/createFakeServices';

import { createChartDriver, tapRow } from './chartGestures';
import { buildProject, type ProjectSpec } from './projectBuilders';
import { renderEditor } from './renderApp';
import { advanceTime, pressButton } from './screenActions';
import { readSavedDocument } from './storageFixtures';

let chartDriver: ReturnType<typeof createChartDriver>;

/** Launches the app and opens the editor on the project that `spec` describes. */
export async function openPlan(spec: ProjectSpec, options?: Parameters<typeof renderEditor>[1]) {
  const project = buildProject(spec);
  const services = await renderEditor(project, options);
  chartDriver = createChartDriver(services, project);
  return services;
}

export function readSavedProject(services: FakeServices, projectId?: string) {
  return readSavedDocument(services, projectId).project;
}

/** Taps a bar of the plan that `openPlan` opened last. */
export function tapTask(name: string) {
  return chartDriver.tapBar(name);
}

export async function selectTasks(...names: string[]) {
  await pressButton('Select');
  for (const name of names) await tapRow(name);
}

/** Returns the names in the outline from top to bottom. A row's label begins with its name. */
export function getRowNames(): string[] {
  return screen
    .queryAllByTestId('outline-row')
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(', ')[0]);
}

export async function submitText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await advanceTime();
}

export async function executeMoreCommand(label: string) {
  await pressButton('More');
  await pressButton(label);
}

export async function executeMenuCommand(label: string) {
  await pressButton('Project menu');
  await pressButton(label);
}

export async function pressShortcut(
  services: FakeServices,
  key: string,
  { shiftKey = false } = {},
) {
  act(() => services.keyboard.pressShortcut(key, shiftKey));
  await advanceTime();
}
