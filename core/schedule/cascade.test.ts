import { parseIsoDate } from '@/core/calendar/epochDay';
import { buildProject, getDates, getStart, getTask } from '@/test/support/projectBuilders';

import { computeSchedule } from './computeSchedule';

describe('links', () => {
  test('starts a successor on the working day after its predecessor ends', () => {
    const project = buildProject({
      tasks: [{ id: 'A', durationDays: 5 }, { id: 'B' }],
      links: [['A', 'B']],
    });

    expect(getStart(project, 'B')).toBe('2027-03-08');
  });

  test('leaves a successor that already starts later', () => {
    const project = buildProject({
      tasks: [{ id: 'A' }, { id: 'B', start: '2027-03-15' }],
      links: [['A', 'B']],
    });

    expect(getStart(project, 'B')).toBe('2027-03-15');
  });

  test('waits for the latest of several predecessors', () => {
    const project = buildProject({
      tasks: [{ id: 'A', durationDays: 3 }, { id: 'B' }, { id: 'C' }],
      links: [
        ['A', 'C'],
        ['B', 'C'],
      ],
    });

    expect(getStart(project, 'C')).toBe('2027-03-04');
  });

  test('cascades against the outline order', () => {
    const project = buildProject({
      tasks: [{ id: 'C' }, { id: 'B' }, { id: 'A' }],
      links: [
        ['B', 'C'],
        ['A', 'B'],
      ],
    });

    expect(getStart(project, 'C')).toBe('2027-03-03');
  });

  test.each([
    [2, '2027-03-10'],
    [-1, '2027-03-05'],
  ])('starts a successor with lag %i on %s after a Friday end', (lagDays, expected) => {
    const project = buildProject({
      tasks: [{ id: 'A', durationDays: 5 }, { id: 'B' }],
      links: [['A', 'B', lagDays]],
    });

    expect(getStart(project, 'B')).toBe(expected);
  });

  test('cascades down a chain of 20,000 tasks', () => {
    const tasks = Array.from({ length: 20_000 }, (_value, index) => ({ id: `T${index}` }));
    const links = tasks.slice(1).map((task, index) => [`T${index}`, task.id] as const);

    expect(getStart(buildProject({ tasks, links }), 'T19999')).toBe('2103-10-26');
  });
});

describe('milestones', () => {
  test('shows the date of a milestone as its end', () => {
    const project = buildProject({ tasks: [{ id: 'M', durationDays: 0, start: '2027-03-08' }] });

    expect(getDates(project, 'M')).toEqual(['2027-03-08', '2027-03-08']);
  });

  test('starts the successor of a milestone on the same day', () => {
    const project = buildProject({
      tasks: [{ id: 'A', durationDays: 5 }, { id: 'M', durationDays: 0 }, { id: 'B' }],
      links: [
        ['A', 'M'],
        ['M', 'B'],
      ],
    });

    expect(getStart(project, 'M')).toBe('2027-03-08');
    expect(getStart(project, 'B')).toBe('2027-03-08');
  });

  test('takes no time through its parent', () => {
    const project = buildProject({
      tasks: [
        {
          id: 'P',
          children: [
            { id: 'A', durationDays: 5 },
            { id: 'M', durationDays: 0 },
          ],
        },
        { id: 'B' },
      ],
      links: [
        ['A', 'M'],
        ['P', 'B'],
      ],
    });

    expect(getDates(project, 'P')).toEqual(['2027-03-01', '2027-03-08']);
    expect(getStart(project, 'B')).toBe('2027-03-08');
  });
});

describe('parents', () => {
  const group = { id: 'P', children: [{ id: 'A' }, { id: 'B', start: '2027-03-03' }] };

  test('spans the earliest start and the latest end of the children', () => {
    const children = [
      { id: 'A', start: '2027-03-04', durationDays: 4 },
      { id: 'B', start: '2027-03-02' },
    ];

    expect(getDates(buildProject({ tasks: [{ id: 'P', children }] }), 'P')).toEqual([
      '2027-03-02',
      '2027-03-09',
    ]);
  });

  test('has the working days of its span as its duration', () => {
    expect(getTask(buildProject({ tasks: [group] }), 'P').durationDays).toBe(3);
  });

  test('moves the children of a pushed parent as a block', () => {
    const project = buildProject({
      tasks: [{ id: 'X', durationDays: 5 }, group],
      links: [['X', 'P']],
    });

    expect(getStart(project, 'A')).toBe('2027-03-08');
    expect(getStart(project, 'B')).toBe('2027-03-10');
  });

  test('moves the block before the links of the children apply', () => {
    const project = buildProject({
      tasks: [{ id: 'X', durationDays: 5 }, group],
      links: [
        ['X', 'B'],
        ['X', 'P'],
      ],
    });

    expect(getStart(project, 'B')).toBe('2027-03-10');
  });

  test('moves a nested block once when both parents are pushed', () => {
    const project = buildProject({
      tasks: [
        { id: 'X', durationDays: 5 },
        { id: 'Outer', children: [group] },
      ],
      links: [
        ['X', 'Outer'],
        ['X', 'P'],
      ],
    });

    expect(getDates(project, 'P')).toEqual(['2027-03-08', '2027-03-10']);
  });
});

describe('project range', () => {
  test('is the project start without tasks', () => {
    const start = parseIsoDate('2027-03-01');

    expect(computeSchedule(buildProject()).range).toEqual({ start, end: start });
  });

  test('ends on the date of a final milestone', () => {
    const project = buildProject({
      tasks: [{ id: 'A' }, { id: 'M', durationDays: 0, start: '2027-03-08' }],
    });

    expect(computeSchedule(project).range.end).toBe(parseIsoDate('2027-03-08'));
  });
});
