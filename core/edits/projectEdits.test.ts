import { parseIsoDate } from '@/core/calendar/epochDay';
import {
  buildAnnotation,
  buildProject,
  getDates,
  getStart,
  unwrapEdit,
} from '@/test/support/projectBuilders';
import type { EditError } from '@/types/edit.types';
import type { ProjectSettings } from '@/types/project.types';

import { setVisibleColumns, updateProjectSettings } from './projectEdits';

const plan = buildProject({
  tasks: [{ id: 'A', start: '2027-03-02', durationDays: 2 }, { id: 'B' }],
  links: [['A', 'B']],
  annotations: [buildAnnotation({ x: 10 })],
});
const nextWeek = { startDate: parseIsoDate('2027-03-08') };

test('keeps the durations and cascades when a holiday is added', () => {
  const { holidays } = buildProject({ holidays: ['2027-03-03'] });

  const project = unwrapEdit(updateProjectSettings(plan, { settings: { holidays } }));

  expect(getDates(project, 'A')).toEqual(['2027-03-02', '2027-03-04']);
  expect(getStart(project, 'B')).toBe('2027-03-05');
});

test('snaps the starts to new working weekdays', () => {
  const project = buildProject({ tasks: [{ id: 'A', durationDays: 3 }] });

  const result = updateProjectSettings(project, { settings: { workingWeekdays: [4, 2] } });

  expect(getDates(unwrapEdit(result), 'A')).toEqual(['2027-03-02', '2027-03-09']);
});

test('moves the tasks with a new start on request', () => {
  const result = updateProjectSettings(plan, { settings: nextWeek, shouldMoveTasks: true });

  expect(getStart(unwrapEdit(result), 'A')).toBe('2027-03-09');
});

test('keeps the task dates with a new start by default', () => {
  expect(getStart(unwrapEdit(updateProjectSettings(plan, { settings: nextWeek })), 'A')).toBe(
    '2027-03-02',
  );
});

test('keeps a free annotation on its date when the tasks stay', () => {
  expect(unwrapEdit(updateProjectSettings(plan, { settings: nextWeek })).annotations[0].x).toBe(3);
});

test('returns the same project for equal settings', () => {
  const settings = { title: 'Test plan ', workingWeekdays: [5, 4, 3, 2, 1], holidays: [] };

  expect(unwrapEdit(updateProjectSettings(plan, { settings }))).toBe(plan);
});

test.each<[string, Partial<ProjectSettings>, EditError]>([
  ['a blank title', { title: ' ' }, 'emptyName'],
  ['a title of 121 characters', { title: 'x'.repeat(121) }, 'invalidValue'],
  ['a week without a working day', { workingWeekdays: [] }, 'noWorkingWeekday'],
])('refuses %s', (_name, settings, error) => {
  expect(updateProjectSettings(plan, { settings })).toEqual({ ok: false, error });
});

test('stores the columns in the given order', () => {
  const project = unwrapEdit(setVisibleColumns(plan, { columns: ['slack', 'name', 'wbs'] }));

  expect(project.visibleColumns).toEqual(['slack', 'name', 'wbs']);
});

test('keeps the name column', () => {
  expect(unwrapEdit(setVisibleColumns(plan, { columns: ['end'] })).visibleColumns).toEqual([
    'name',
    'end',
  ]);
});
