import {
  buildAnnotation,
  buildProject,
  formatLinks,
  formatOutline,
  getStart,
  unwrapEdit,
} from '@/test/support/projectBuilders';

import { countDeletedTasks, deleteTasks } from './deleteTasks';

const plan = buildProject({
  tasks: [
    { id: 'P', children: [{ id: 'A', resourceNames: ['Ana'] }, { id: 'B' }] },
    { id: 'X', resourceNames: ['Ana'] },
    { id: 'Y' },
  ],
  links: [
    ['A', 'X'],
    ['X', 'Y'],
  ],
  annotations: [buildAnnotation({ id: 'anchored', taskId: 'A' }), buildAnnotation({ id: 'free' })],
});
const withoutGroup = unwrapEdit(deleteTasks(plan, { taskIds: ['P'] }));

test('counts each task and descendant once', () => {
  expect(countDeletedTasks(plan, ['P', 'A'])).toBe(3);
});

test('deletes the children', () => {
  expect(formatOutline(withoutGroup)).toEqual(['1 X', '2 Y']);
});

test('deletes the links', () => {
  expect(formatLinks(withoutGroup)).toEqual(['X>Y']);
});

test('deletes the assignments', () => {
  expect(withoutGroup.assignments).toEqual([{ taskId: 'X', resourceId: 'Ana' }]);
});

test('deletes the anchored annotations', () => {
  expect(withoutGroup.annotations).toMatchObject([{ id: 'free' }]);
});

test('does not push the successor of a group that loses its final milestone and all other children', () => {
  const project = buildProject({
    tasks: [{ id: 'P', children: [{ id: 'A' }, { id: 'M', durationDays: 0 }] }, { id: 'X' }],
    links: [
      ['A', 'M'],
      ['P', 'X'],
    ],
  });

  expect(getStart(unwrapEdit(deleteTasks(project, { taskIds: ['A', 'M'] })), 'X')).toBe(
    '2027-03-02',
  );
});

test('does not push the successor of a group whose only child was a milestone', () => {
  const project = buildProject({
    tasks: [{ id: 'P', children: [{ id: 'M', durationDays: 0 }] }, { id: 'X' }],
    links: [['P', 'X']],
  });

  expect(getStart(unwrapEdit(deleteTasks(project, { taskIds: ['M'] })), 'X')).toBe('2027-03-01');
});

test('returns the same project for an empty selection', () => {
  expect(unwrapEdit(deleteTasks(plan, { taskIds: [] }))).toBe(plan);
});
