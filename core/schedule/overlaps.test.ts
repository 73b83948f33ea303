import { buildProject, type TaskSpec } from '@/test/support/projectBuilders';

import { computeSchedule } from './computeSchedule';
import { findOverlappingTasks } from './overlaps';

function findOverlappingIds(tasks: TaskSpec[]) {
  const project = buildProject({ tasks });
  const taskIndices = findOverlappingTasks(computeSchedule(project), [...project.tasks.keys()]);
  return [...taskIndices].map((taskIndex) => project.tasks[taskIndex].id);
}

test('finds every task that lies within a longer one', () => {
  const ids = findOverlappingIds([
    { id: 'A', durationDays: 5 },
    { id: 'B', start: '2027-03-02' },
    { id: 'C', start: '2027-03-05' },
    { id: 'D', start: '2027-03-08' },
  ]);

  expect(ids).toEqual(['A', 'B', 'C']);
});

test('ignores parents and milestones', () => {
  const children = [
    { id: 'A', durationDays: 5 },
    { id: 'M', start: '2027-03-02', durationDays: 0 },
  ];

  expect(findOverlappingIds([{ id: 'P', children }])).toEqual([]);
});
