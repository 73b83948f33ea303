import { buildProject, getTask } from '@/test/support/projectBuilders';
import type { Project } from '@/types/project.types';

import { computeSchedule } from './computeSchedule';
import { findDrivingPredecessor, getPredecessors } from './predecessors';

const mergingPaths = buildProject({
  tasks: [{ id: 'A' }, { id: 'B', durationDays: 3 }, { id: 'C' }],
  links: [
    ['A', 'C'],
    ['B', 'C'],
  ],
});

function findDrivingTaskId(project: Project, taskId: string): string | undefined {
  return findDrivingPredecessor(computeSchedule(project), getTask(project, taskId).taskIndex)?.task
    .id;
}

test('lists the predecessors in link order', () => {
  const predecessors = getPredecessors(computeSchedule(mergingPaths), 2);

  expect(predecessors.map(({ task }) => task.id)).toEqual(['A', 'B']);
});

test('names the predecessor that sets the start', () => {
  expect(findDrivingTaskId(mergingPaths, 'C')).toBe('B');
});

test('names no predecessor when the task could start earlier', () => {
  const project = buildProject({
    tasks: [{ id: 'A' }, { id: 'B', start: '2027-03-08' }],
    links: [['A', 'B']],
  });

  expect(findDrivingTaskId(project, 'B')).toBeUndefined();
});

test('names the predecessor of the parent for the child that starts with it', () => {
  const project = buildProject({
    tasks: [{ id: 'X' }, { id: 'P', children: [{ id: 'A' }] }],
    links: [['X', 'P']],
  });

  expect(findDrivingTaskId(project, 'A')).toBe('X');
});
