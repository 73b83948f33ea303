import { parseIsoDate } from '@/core/calendar/epochDay';
import { buildAnnotation, buildLinks, buildProject } from '@/test/support/projectBuilders';
import type { Project, Task } from '@/types/project.types';
import type { ProjectViolation } from '@/types/schedule.types';

import { findProjectViolation } from './invariants';

const project = buildProject({ tasks: [{ id: 'P', children: [{ id: 'C' }] }, { id: 'X' }] });
const [parent, child, other] = project.tasks;

function findViolation(changes: Partial<Project>): ProjectViolation | null {
  return findProjectViolation({ ...project, ...changes });
}

function createNestedTasks(levelCount: number): Task[] {
  return Array.from({ length: levelCount }, (_value, depth) => ({
    ...other,
    id: `T${depth}`,
    parentId: depth === 0 ? null : `T${depth - 1}`,
  }));
}

test('accepts a valid project', () => {
  expect(findViolation({ links: buildLinks([['C', 'X']]) })).toBeNull();
});

test.each<[string, Partial<Project>]>([
  ['task', { tasks: [other, other] }],
  [
    'link',
    {
      links: buildLinks([
        ['C', 'X'],
        ['C', 'X'],
      ]),
    },
  ],
  ['annotation', { annotations: [buildAnnotation(), buildAnnotation()] }],
])('rejects a duplicate %s id', (_name, changes) => {
  expect(findViolation(changes)).toBe('duplicateId');
});

test.each<[string, Partial<Project>]>([
  ['link', { links: buildLinks([['X', 'missing']]) }],
  ['assignment', { assignments: [{ taskId: 'X', resourceId: 'missing' }] }],
  ['annotation', { annotations: [buildAnnotation({ taskId: 'missing' })] }],
])('rejects an unresolved %s', (_name, changes) => {
  expect(findViolation(changes)).toBe('unresolvedReference');
});

test.each<[string, Task[]]>([
  ['before its parent', [child, parent]],
  ['apart from its parent', [parent, other, child]],
  ['without its parent', [child]],
  ['that is its own parent', [{ ...child, parentId: 'C' }]],
])('rejects a child %s', (_name, tasks) => {
  expect(findViolation({ tasks })).toBe('outlineOrder');
});

test('rejects a milestone with children', () => {
  expect(findViolation({ tasks: [{ ...parent, type: 'milestone' }, child] })).toBe(
    'milestoneParent',
  );
});

test('rejects a link from a parent to its child', () => {
  expect(findViolation({ links: buildLinks([['P', 'C']]) })).toBe('loop');
});

test('accepts 50 outline levels', () => {
  expect(findViolation({ tasks: createNestedTasks(50) })).toBeNull();
});

test('rejects 51 outline levels', () => {
  expect(findViolation({ tasks: createNestedTasks(51) })).toBe('depthLimit');
});

test('rejects 20,001 tasks', () => {
  const tasks = Array.from({ length: 20_001 }, (_value, index) => ({ ...other, id: `T${index}` }));

  expect(findViolation({ tasks })).toBe('taskLimit');
});

test('rejects 100,001 links', () => {
  const [link] = buildLinks([['C', 'X']]);
  const links = Array.from({ length: 100_001 }, (_value, index) => ({ ...link, id: `L${index}` }));

  expect(findViolation({ links })).toBe('linkLimit');
});

test('rejects a task that ends after 2199', () => {
  const task = { ...other, start: parseIsoDate('2199-12-31'), durationDays: 2 };

  expect(findViolation({ tasks: [task] })).toBe('dateLimit');
});
