import { buildProject, type TaskSpec } from '@/test/support/projectBuilders';

import { computeSchedule } from './computeSchedule';
import { computeWorkloads, type Workload } from './workload';

const resourceNames = ['Ana'];
const overlappingTasks = [
  { id: 'Later', start: '2027-03-05', durationDays: 3, resourceNames },
  { id: 'Earlier', start: '2027-03-03', durationDays: 4, resourceNames },
  { id: 'Unassigned', durationDays: 8 },
];

function getWorkload(tasks: TaskSpec[], maxCellCount = 30): Workload {
  return computeWorkloads(computeSchedule(buildProject({ tasks })), maxCellCount)[0];
}

test('lists the tasks of a person by start', () => {
  expect(getWorkload(overlappingTasks).taskIndices).toEqual([1, 0]);
});

test('sums the durations of the tasks', () => {
  expect(getWorkload(overlappingTasks).assignedDayCount).toBe(7);
});

test('counts the working days with two tasks as overbooked', () => {
  expect(getWorkload(overlappingTasks).overbookedDayCount).toBe(2);
});

test('has one strip cell per working day of the project', () => {
  expect(getWorkload(overlappingTasks).strip).toEqual([0, 0, 1, 1, 2, 2, 1, 0]);
});

test('shows the peak load when a cell covers several days', () => {
  expect(getWorkload(overlappingTasks, 4).strip).toEqual([0, 1, 2, 1]);
});

test('does not overbook consecutive tasks', () => {
  expect(
    getWorkload([
      { id: 'A', resourceNames },
      { id: 'B', start: '2027-03-02', resourceNames },
    ]).strip,
  ).toEqual([1, 1]);
});

test('adds no load for a parent or a milestone', () => {
  const children = [
    { id: 'A', resourceNames },
    { id: 'M', durationDays: 0, resourceNames },
  ];

  expect(getWorkload([{ id: 'P', resourceNames, children }]).strip).toEqual([1]);
});
