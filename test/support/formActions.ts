import { screen } from '@testing-library/react-native';

import { tapRow } from './chartGestures';
import { openPlan, readSavedProject } from './editorActions';
import type { ProjectSpec } from './projectBuilders';
import { pressButton } from './screenActions';

/** Opens a project in the editor, and returns a function that reads it from storage. */
export async function openPlanWithReader(spec: ProjectSpec = {}) {
  const services = await openPlan(spec);
  return () => readSavedProject(services);
}

/** Like `openPlanWithReader`, and then opens the Task Editor. */
export async function openTaskEditor(spec: ProjectSpec, taskName: string) {
  const readProject = await openPlanWithReader(spec);
  await tapRow(taskName);
  return readProject;
}

/** Returns the text of a date field, a select field or a pressable row. */
export function getFieldValue(label: string): string {
  return screen.getByRole('button', { name: label }).props.accessibilityValue.text;
}

/** `date` has the form `5 Mar 2027` and must be in the month at which the picker opens. */
export async function chooseDate(label: string, date: string) {
  await pressButton(label);
  await pressButton(date);
}
