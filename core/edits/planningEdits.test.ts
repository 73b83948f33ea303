import { parseIsoDate } from '@/core/calendar/epochDay';
import { getProjectVarianceDays, getVarianceDays, hasBaseline } from '@/core/schedule/baseline';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import {
  buildProject,
  getDates,
  getStart,
  getTask,
  unwrapEdit,
  type ProjectSpec,
} from '@/test/support/projectBuilders';
import type { Project } from '@/types/project.types';

import { shiftTasks } from './dateEdits';
import {
  clearBaseline,
  closeGaps,
  previewReschedule,
  rescheduleTasks,
  saveBaseline,
} from './planningEdits';

describe('closeGaps', () => {
  const chain: ProjectSpec = {
    tasks: [
      { id: 'A', start: '2027-03-02' },
      { id: 'B', start: '2027-03-10' },
      { id: 'C', start: '2027-03-22' },
    ],
    links: [
      ['A', 'B'],
      ['B', 'C', 1],
    ],
  };

  function closeGapsIn(spec: ProjectSpec, taskIds: string[] = []): Project {
    return unwrapEdit(closeGaps(buildProject(spec), { taskIds }));
  }

  test('pulls a chain up to its first task and keeps the lag', () => {
    const project = closeGapsIn(chain);

    expect(['A', 'B', 'C'].map((id) => getStart(project, id))).toEqual([
      '2027-03-02',
      '2027-03-03',
      '2027-03-05',
    ]);
  });

  test('pulls only the selection', () => {
    const project = closeGapsIn(chain, ['C']);

    expect([getStart(project, 'B'), getStart(project, 'C')]).toEqual(['2027-03-10', '2027-03-12']);
  });

  test('leaves a started task', () => {
    const project = closeGapsIn({
      tasks: [{ id: 'A' }, { id: 'B', start: '2027-03-10', percentDone: 10 }],
      links: [['A', 'B']],
    });

    expect(getStart(project, 'B')).toBe('2027-03-10');
  });

  test('pulls a linked group as a block', () => {
    const children = [
      { id: 'A', start: '2027-03-15' },
      { id: 'B', start: '2027-03-17' },
    ];

    const project = closeGapsIn({
      tasks: [{ id: 'X' }, { id: 'P', children }],
      links: [['X', 'P']],
    });

    expect(getDates(project, 'P')).toEqual(['2027-03-02', '2027-03-04']);
  });

  test('leaves a group with a finished milestone', () => {
    const children = [
      { id: 'M', start: '2027-03-15', durationDays: 0, percentDone: 100 },
      { id: 'A', start: '2027-03-15' },
    ];

    const project = closeGapsIn({
      tasks: [{ id: 'X' }, { id: 'P', children }],
      links: [['X', 'P']],
    });

    expect(getStart(project, 'M')).toBe('2027-03-15');
  });

  test('does not pull a child past the link of its parent', () => {
    const tasks = [
      { id: 'X', durationDays: 5 },
      { id: 'Y' },
      { id: 'P', children: [{ id: 'A', start: '2027-03-22' }] },
    ];

    const project = closeGapsIn(
      {
        tasks,
        links: [
          ['X', 'P'],
          ['Y', 'A'],
        ],
      },
      ['A'],
    );

    expect(getStart(project, 'A')).toBe('2027-03-08');
  });
});

describe('rescheduleTasks on 15 March', () => {
  const today = parseIsoDate('2027-03-15');

  function reschedule(spec: ProjectSpec): Project {
    return unwrapEdit(rescheduleTasks(buildProject(spec), { today }));
  }

  test.each([
    [0, '2027-03-15', '2027-03-26'],
    [40, '2027-03-09', '2027-03-22'],
    [99, '2027-03-02', '2027-03-15'],
  ])('moves 10 overdue days at %i%% to %s – %s', (percentDone, start, end) => {
    const project = reschedule({ tasks: [{ id: 'A', durationDays: 10, percentDone }] });

    expect(getDates(project, 'A')).toEqual([start, end]);
  });

  test('moves an unstarted task that should have begun', () => {
    expect(getStart(reschedule({ tasks: [{ id: 'A', durationDays: 20 }] }), 'A')).toBe(
      '2027-03-15',
    );
  });

  test('leaves a started task that is not overdue', () => {
    expect(
      getStart(reschedule({ tasks: [{ id: 'A', durationDays: 20, percentDone: 5 }] }), 'A'),
    ).toBe('2027-03-01');
  });

  test('leaves a finished task', () => {
    expect(getStart(reschedule({ tasks: [{ id: 'A', percentDone: 100 }] }), 'A')).toBe(
      '2027-03-01',
    );
  });

  test('changes nothing on a second run', () => {
    const project = reschedule({ tasks: [{ id: 'A', durationDays: 10, percentDone: 40 }] });

    expect(unwrapEdit(rescheduleTasks(project, { today }))).toBe(project);
  });

  test('previews the counts and the new end', () => {
    const project = buildProject({
      tasks: [{ id: 'A', durationDays: 10 }, { id: 'B' }],
      links: [['A', 'B']],
    });

    expect(previewReschedule(project, today)).toEqual({
      lateTaskCount: 1,
      movedTaskCount: 2,
      currentEnd: parseIsoDate('2027-03-15'),
      newEnd: parseIsoDate('2027-03-29'),
    });
  });
});

describe('baseline', () => {
  const plan = buildProject({ tasks: [{ id: 'P', children: [{ id: 'A', durationDays: 5 }] }] });
  const baselined = unwrapEdit(saveBaseline(plan));

  test('stores the rolled-up dates of a parent', () => {
    expect(getTask(baselined, 'P').task).toMatchObject({
      baselineStart: parseIsoDate('2027-03-01'),
      baselineEnd: parseIsoDate('2027-03-05'),
    });
  });

  test.each([2, -1])('gives a task that moved by %i working days that variance', (dayCount) => {
    const project = unwrapEdit(shiftTasks(baselined, { taskIds: ['A'], dayCount }));

    expect(getVarianceDays(computeSchedule(project), getTask(project, 'A'))).toBe(dayCount);
  });

  test('measures the project end against the baseline', () => {
    const project = unwrapEdit(shiftTasks(baselined, { taskIds: ['A'], dayCount: 3 }));

    expect(getProjectVarianceDays(computeSchedule(project), plan.startDate)).toBe(3);
  });

  test('does not report the project on schedule while a task is overdue', () => {
    const today = parseIsoDate('2027-03-08');

    expect(getProjectVarianceDays(computeSchedule(baselined), today)).toBeNull();
  });

  test('reports a delay while a task is overdue', () => {
    const project = unwrapEdit(shiftTasks(baselined, { taskIds: ['A'], dayCount: 3 }));

    expect(getProjectVarianceDays(computeSchedule(project), parseIsoDate('2027-04-01'))).toBe(3);
  });

  test('has no variance before it is saved', () => {
    expect(getProjectVarianceDays(computeSchedule(plan), plan.startDate)).toBeNull();
  });

  test('can be cleared', () => {
    expect(hasBaseline(baselined)).toBe(true);
    expect(hasBaseline(unwrapEdit(clearBaseline(baselined)))).toBe(false);
  });
});
