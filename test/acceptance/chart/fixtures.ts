import { fireEvent, screen } from '@testing-library/react-native';

import { createChartDriver } from '@/test/support/chartGestures';
import { buildAnnotation, buildProject, type ProjectSpec } from '@/test/support/projectBuilders';
import { renderEditor } from '@/test/support/renderApp';
import { advanceTime } from '@/test/support/screenActions';

export const LINKED_TASKS: ProjectSpec = {
  tasks: [{ id: 'A', durationDays: 2 }, { id: 'B', durationDays: 2 }, { id: 'C' }],
  links: [['A', 'B']],
};
export const GROUPED_TASKS: ProjectSpec = {
  tasks: [{ id: 'Group', children: [{ id: 'A', durationDays: 5 }] }, { id: 'B' }],
};
export const MANY_TASKS = {
  tasks: Array.from({ length: 200 }, (_, index) => ({ id: `Step ${index + 1}` })),
};
export const DISTANT_TASKS: ProjectSpec = {
  tasks: [{ id: 'A' }, { id: 'B', start: '2027-09-01' }],
};
export const ANNOTATED_TASK: ProjectSpec = {
  tasks: [{ id: 'A' }],
  annotations: [buildAnnotation({ taskId: 'A', x: 2, y: 1, width: 120, height: 56 })],
};
export const EMPTY_POINT = { x: 360, y: 500 };

export async function renderChart(spec: ProjectSpec) {
  const project = buildProject(spec);
  const services = await renderEditor(project);
  return { services, ...createChartDriver(services, project) };
}

export async function resizeCanvas(height: number) {
  const layout = { x: 0, y: 0, width: 390, height };
  fireEvent(screen.getByTestId('gantt-canvas'), 'layout', { nativeEvent: { layout } });
  await advanceTime();
}
