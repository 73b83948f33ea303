import { buildProject, getTask } from '@/test/support/projectBuilders';

import { computeSchedule } from './computeSchedule';
import { isLinkCritical } from './predecessors';

const mergingPaths = buildProject({
  tasks: [{ id: 'A', durationDays: 3 }, { id: 'B' }, { id: 'C' }],
  links: [
    ['A', 'C'],
    ['B', 'C'],
  ],
});

test('marks the longest path as critical', () => {
  expect(['A', 'B', 'C'].filter((id) => getTask(mergingPaths, id).isCritical)).toEqual(['A', 'C']);
});

test('gives the shorter path the difference as slack', () => {
  expect(getTask(mergingPaths, 'B').slackDays).toBe(2);
});

test('measures the slack of an unlinked task to the project end in working days', () => {
  const project = buildProject({ tasks: [{ id: 'A' }, { id: 'B', start: '2027-03-08' }] });

  expect(getTask(project, 'A').slackDays).toBe(5);
});

test('subtracts the lag from the slack', () => {
  const project = buildProject({
    tasks: [{ id: 'A' }, { id: 'B', start: '2027-03-08' }],
    links: [['A', 'B', 3]],
  });

  expect(getTask(project, 'A').slackDays).toBe(1);
});

test('does not mark a finished task as critical', () => {
  const project = buildProject({ tasks: [{ id: 'A', percentDone: 100 }] });

  expect(getTask(project, 'A')).toMatchObject({ slackDays: 0, isCritical: false });
});

test('gives no slack to the predecessor of a parent whose block ends the project', () => {
  const children = [
    { id: 'A', start: '2027-03-08' },
    { id: 'B', start: '2027-03-15', durationDays: 5 },
  ];
  const project = buildProject({
    tasks: [
      { id: 'X', durationDays: 5 },
      { id: 'P', children },
    ],
    links: [['X', 'P']],
  });

  expect(getTask(project, 'X').slackDays).toBe(0);
  expect(getTask(project, 'A').slackDays).toBe(9);
});

test('limits the slack of a child by the successor of its parent', () => {
  const project = buildProject({
    tasks: [
      { id: 'P', children: [{ id: 'A' }, { id: 'B', durationDays: 3 }] },
      { id: 'X', durationDays: 5 },
    ],
    links: [['P', 'X']],
  });

  expect(getTask(project, 'A').slackDays).toBe(2);
});

test('adds no slack for a final milestone', () => {
  const project = buildProject({
    tasks: [
      { id: 'A', durationDays: 5 },
      { id: 'M', durationDays: 0 },
    ],
    links: [['A', 'M']],
  });

  expect(getTask(project, 'A').slackDays).toBe(0);
});

test('marks only the link between critical tasks as critical', () => {
  const schedule = computeSchedule(mergingPaths);

  expect([isLinkCritical(schedule, 0), isLinkCritical(schedule, 1)]).toEqual([true, false]);
});

test('does not mark a link with a gap between critical tasks as critical', () => {
  const project = buildProject({
    tasks: [{ id: 'A' }, { id: 'B' }, { id: 'C' }],
    links: [
      ['A', 'C'],
      ['A', 'B'],
      ['B', 'C'],
    ],
  });

  expect(isLinkCritical(computeSchedule(project), 0)).toBe(false);
});
