import { parseIsoDate } from '@/core/calendar/epochDay';
import {
  buildProject,
  getDates,
  getStart,
  getTask,
  unwrapEdit,
} from '@/test/support/projectBuilders';
import type { EditResult } from '@/types/edit.types';
import type { Project } from '@/types/project.types';

import { moveTask, resizeTask, shiftTasks } from './dateEdits';

const linkedPair = buildProject({
  tasks: [
    { id: 'A', durationDays: 2 },
    { id: 'B', durationDays: 2 },
  ],
  links: [['A', 'B']],
});
const pairWithGap = buildProject({
  tasks: [
    { id: 'A', durationDays: 2 },
    { id: 'B', start: '2027-03-05' },
    { id: 'C', start: '2027-03-12' },
  ],
  links: [['A', 'B']],
});
const linkedGroup = buildProject({
  tasks: [
    { id: 'X' },
    {
      id: 'P',
      children: [
        { id: 'A', start: '2027-03-02' },
        { id: 'B', start: '2027-03-04' },
      ],
    },
  ],
  links: [['X', 'P']],
});

function moveTo(project: Project, taskId: string, start: string): EditResult {
  return moveTask(project, { taskId, start: parseIsoDate(start) });
}

function resizeTo(
  project: Project,
  taskId: string,
  edge: 'start' | 'end',
  date: string,
): EditResult {
  return resizeTask(project, { taskId, edge, date: parseIsoDate(date) });
}

describe('moveTask', () => {
  test('pushes the successor', () => {
    const project = unwrapEdit(moveTo(linkedPair, 'A', '2027-03-02'));

    expect(getDates(project, 'B')).toEqual(['2027-03-04', '2027-03-05']);
  });

  test('does not pull a pushed successor back', () => {
    const pushed = unwrapEdit(moveTo(linkedPair, 'A', '2027-03-02'));

    expect(getStart(unwrapEdit(moveTo(pushed, 'A', '2027-03-01')), 'B')).toBe('2027-03-04');
  });

  test('snaps a Saturday to Monday', () => {
    expect(getStart(unwrapEdit(moveTo(linkedPair, 'B', '2027-03-06')), 'B')).toBe('2027-03-08');
  });

  test('stops at the earliest legal date', () => {
    expect(getStart(unwrapEdit(moveTo(pairWithGap, 'B', '2027-03-01')), 'B')).toBe('2027-03-03');
  });

  test('names the predecessor that stopped the move', () => {
    expect(moveTo(linkedPair, 'B', '2027-03-01')).toMatchObject({
      warnings: [{ kind: 'startConstrained', taskName: 'B', predecessorName: 'A', linkId: 'A>B' }],
    });
  });

  test('returns the same project when the task snaps back', () => {
    expect(unwrapEdit(moveTo(linkedPair, 'B', '2027-03-01'))).toBe(linkedPair);
  });

  test('stops a child at the link of its parent without moving its sibling', () => {
    const project = unwrapEdit(moveTo(linkedGroup, 'B', '2027-02-22'));

    expect([getStart(project, 'A'), getStart(project, 'B')]).toEqual(['2027-03-02', '2027-03-02']);
  });

  test('refuses to move a parent', () => {
    expect(moveTo(linkedGroup, 'P', '2027-03-08')).toEqual({ ok: false, error: 'parentReadOnly' });
  });

  test('refuses a cascade past the last year', () => {
    expect(moveTo(linkedPair, 'A', '2199-12-30')).toEqual({ ok: false, error: 'dateLimit' });
  });

  test('shares the unchanged tasks with the previous snapshot', () => {
    expect(unwrapEdit(moveTo(linkedPair, 'B', '2027-03-08')).tasks[0]).toBe(linkedPair.tasks[0]);
  });
});

describe('resizeTask', () => {
  test('snaps an end on a Sunday back to Friday', () => {
    const project = unwrapEdit(resizeTo(linkedPair, 'A', 'end', '2027-03-07'));

    expect(getDates(project, 'A')).toEqual(['2027-03-01', '2027-03-05']);
  });

  test('leaves the successor of a shortened task', () => {
    expect(getStart(unwrapEdit(resizeTo(linkedPair, 'A', 'end', '2027-03-01')), 'B')).toBe(
      '2027-03-03',
    );
  });

  test('keeps the end when the start stops at a link', () => {
    const project = unwrapEdit(resizeTo(pairWithGap, 'B', 'start', '2027-03-01'));

    expect(getDates(project, 'B')).toEqual(['2027-03-03', '2027-03-05']);
  });

  test.each([
    ['start', '2027-03-20'],
    ['end', '2027-02-01'],
  ] as const)('keeps one day when the %s passes the other edge', (edge, date) => {
    expect(getTask(unwrapEdit(resizeTo(linkedPair, 'A', edge, date)), 'A').durationDays).toBe(1);
  });

  test('does not change a milestone', () => {
    const project = buildProject({ tasks: [{ id: 'M', durationDays: 0 }] });

    expect(unwrapEdit(resizeTo(project, 'M', 'end', '2027-03-05'))).toBe(project);
  });

  test('refuses more than 10,000 working days', () => {
    expect(resizeTo(linkedPair, 'A', 'end', '2070-01-01')).toEqual({
      ok: false,
      error: 'durationLimit',
    });
  });
});

describe('shiftTasks', () => {
  const milestoneGroup = buildProject({
    tasks: [
      {
        id: 'P',
        children: [{ id: 'A', durationDays: 5 }, { id: 'M', durationDays: 0 }, { id: 'B' }],
      },
    ],
    links: [
      ['A', 'M'],
      ['M', 'B'],
    ],
  });
  const taskIds = ['A', 'M', 'B', 'P'];

  test('moves a Monday back to Friday', () => {
    const project = unwrapEdit(shiftTasks(linkedPair, { taskIds: ['A'], dayCount: -1 }));

    expect(getStart(project, 'A')).toBe('2027-02-26');
  });

  test('moves all the children of a parent', () => {
    const project = unwrapEdit(shiftTasks(linkedGroup, { taskIds: ['P'], dayCount: 1 }));

    expect([getStart(project, 'A'), getStart(project, 'B')]).toEqual(['2027-03-03', '2027-03-05']);
  });

  test('moves a leaf once when its parent is also selected', () => {
    const project = unwrapEdit(shiftTasks(milestoneGroup, { taskIds, dayCount: 10 }));

    expect(getDates(project, 'P')).toEqual(['2027-03-15', '2027-03-22']);
  });

  test('moves a child once when the predecessor of its group is also selected', () => {
    const project = unwrapEdit(shiftTasks(linkedGroup, { taskIds: ['X', 'B'], dayCount: 1 }));

    expect([getStart(project, 'A'), getStart(project, 'B')]).toEqual(['2027-03-03', '2027-03-05']);
  });

  test('restores the dates after +10 and then -10', () => {
    const shifted = unwrapEdit(shiftTasks(milestoneGroup, { taskIds, dayCount: 10 }));

    expect(unwrapEdit(shiftTasks(shifted, { taskIds, dayCount: -10 }))).toEqual(milestoneGroup);
  });

  test('stops the whole block when one task reaches its link', () => {
    const project = unwrapEdit(shiftTasks(pairWithGap, { taskIds: ['B', 'C'], dayCount: -5 }));

    expect([getStart(project, 'B'), getStart(project, 'C')]).toEqual(['2027-03-03', '2027-03-10']);
  });

  test('names the predecessor of the parent that stopped a child', () => {
    expect(shiftTasks(linkedGroup, { taskIds: ['A'], dayCount: -1 })).toMatchObject({
      warnings: [{ kind: 'startConstrained', predecessorName: 'X', linkId: 'X>P' }],
    });
  });

  test('refuses a shift before the first year', () => {
    expect(shiftTasks(linkedPair, { taskIds: ['A'], dayCount: -40_000 })).toEqual({
      ok: false,
      error: 'dateLimit',
    });
  });

  test.each([2 ** 32, -(2 ** 32)])(
    'refuses a shift by %d days, which overflows 32 bits',
    (dayCount) => {
      expect(shiftTasks(linkedPair, { taskIds: ['A'], dayCount })).toEqual({
        ok: false,
        error: 'dateLimit',
      });
    },
  );
});
