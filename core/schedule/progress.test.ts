import { buildProject, getTask, type TaskSpec } from '@/test/support/projectBuilders';

import { computeSchedule } from './computeSchedule';

function getParentPercent(children: TaskSpec[]): number {
  return getTask(buildProject({ tasks: [{ id: 'P', children }] }), 'P').percentDone;
}

test('weights the children by duration', () => {
  expect(getParentPercent([{ id: 'A', durationDays: 3, percentDone: 100 }, { id: 'B' }])).toBe(75);
});

test('weights a subgroup by the durations of its leaves, not by its span', () => {
  const children = [
    { id: 'A', percentDone: 100 },
    { id: 'B', start: '2027-03-12', percentDone: 100 },
  ];

  expect(
    getParentPercent([
      { id: 'Subgroup', children },
      { id: 'C', durationDays: 2 },
    ]),
  ).toBe(50);
});

test('gives a milestone no weight beside a task', () => {
  expect(
    getParentPercent([
      { id: 'A', percentDone: 40 },
      { id: 'M', durationDays: 0, percentDone: 100 },
    ]),
  ).toBe(40);
});

test('takes the plain mean of only milestones', () => {
  expect(
    getParentPercent([
      { id: 'M', durationDays: 0, percentDone: 100 },
      { id: 'N', durationDays: 0 },
    ]),
  ).toBe(50);
});

test('rounds to the nearest percent', () => {
  expect(getParentPercent([{ id: 'A', durationDays: 2, percentDone: 100 }, { id: 'B' }])).toBe(67);
});

test('does not round up to 100', () => {
  expect(getParentPercent([{ id: 'A', durationDays: 999, percentDone: 100 }, { id: 'B' }])).toBe(
    99,
  );
});

test('does not round down to 0', () => {
  expect(
    getParentPercent([
      { id: 'A', durationDays: 999 },
      { id: 'B', percentDone: 1 },
    ]),
  ).toBe(1);
});

test('averages the project over its leaves', () => {
  const project = buildProject({
    tasks: [
      { id: 'P', durationDays: 50, children: [{ id: 'A', percentDone: 100 }] },
      { id: 'B', durationDays: 4 },
    ],
  });

  expect(computeSchedule(project).percentDone).toBe(20);
});

test('is 0 for a project without tasks', () => {
  expect(computeSchedule(buildProject()).percentDone).toBe(0);
});
