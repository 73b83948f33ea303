import { getScheduledTask } from '@/core/schedule/scheduledTask';
import { buildScene } from '@/test/support/chartScene';
import { buildProject, type ProjectSpec } from '@/test/support/projectBuilders';
import type { TaskField } from '@/types/project.types';

import { formatTaskField, getColumnWidth } from './taskFields';

function formatFirstTask(field: TaskField, spec: ProjectSpec) {
  const scene = buildScene(buildProject(spec));
  return formatTaskField(field, getScheduledTask(scene.schedule, 0), scene);
}

test.each([
  ['end', '3 Mar'],
  ['duration', '3'],
  ['percentDone', '40%'],
  ['resources', 'Ana, Chen'],
  ['customInt', ''],
  ['customFloat', '1,234.5'],
  ['variance', '+1'],
] as const)('formats %s as "%s"', (field, expected) => {
  const task = {
    id: 'A',
    durationDays: 3,
    percentDone: 40,
    resourceNames: ['Ana', 'Chen'],
    customFloat: 1234.5,
    baselineStart: '2027-03-01',
    baselineEnd: '2027-03-02',
  };

  expect(formatFirstTask(field, { tasks: [task] })).toBe(expected);
});

test('shows the year when the project spans several', () => {
  expect(formatFirstTask('start', { tasks: [{ id: 'A', durationDays: 300 }] })).toBe('1 Mar 2027');
});

test('shows a numeric date format in full', () => {
  expect(formatFirstTask('start', { dateFormat: 'dd/MM/yyyy', tasks: [{ id: 'A' }] })).toBe(
    '01/03/2027',
  );
});

test('widens a column for a long title', () => {
  const scene = buildScene(buildProject());

  expect(getColumnWidth('duration', 'Arbeitstage', scene)).toBeGreaterThan(
    getColumnWidth('duration', 'Days', scene),
  );
});
