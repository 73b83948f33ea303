import { parseIsoDate } from '@/core/calendar/epochDay';
import { buildProject, getDates, getTask } from '@/test/support/projectBuilders';
import { TASK_STATUSES } from '@/types/schedule.types';

import { computeSchedule } from './computeSchedule';
import { countOverdueTasks, getTaskStatus, hasStatus, isDeadlineMissed } from './status';

const end = parseIsoDate('2027-03-05');
const dayAfterEnd = parseIsoDate('2027-03-06');

test.each([
  [0, 'notStarted'],
  [1, 'inProgress'],
  [99, 'inProgress'],
  [100, 'done'],
])('shows %i%% as %s on the end date', (percentDone, expected) => {
  expect(getTaskStatus({ end, percentDone }, end)).toBe(expected);
});

test.each([
  [0, 'overdue'],
  [99, 'overdue'],
  [100, 'done'],
])('shows %i%% as %s after the end date', (percentDone, expected) => {
  expect(getTaskStatus({ end, percentDone }, dayAfterEnd)).toBe(expected);
});

test('treats a late task at 40% as both in progress and overdue', () => {
  const statuses = TASK_STATUSES.filter((status) =>
    hasStatus({ end, percentDone: 40 }, status, dayAfterEnd),
  );

  expect(statuses).toEqual(['inProgress', 'overdue']);
});

test('does not count the parent of an overdue task', () => {
  const project = buildProject({ tasks: [{ id: 'P', children: [{ id: 'A' }] }] });

  expect(countOverdueTasks(computeSchedule(project), dayAfterEnd)).toBe(1);
});

test.each([
  ['2027-03-05', false],
  ['2027-03-04', true],
])('reports the deadline %s of a task that ends on 5 March as missed: %s', (deadline, expected) => {
  const project = buildProject({ tasks: [{ id: 'A', durationDays: 5, deadline }] });

  expect(isDeadlineMissed(getTask(project, 'A'))).toBe(expected);
});

test('does not move a task to meet its deadline', () => {
  const project = buildProject({
    tasks: [{ id: 'A', start: '2027-03-08', deadline: '2027-03-02' }],
  });

  expect(getDates(project, 'A')).toEqual(['2027-03-08', '2027-03-08']);
});
