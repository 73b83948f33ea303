import { parseIsoDate } from '@/core/calendar/epochDay';
import { shiftTasks } from '@/core/edits/dateEdits';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { buildProject, unwrapEdit } from '@/test/support/projectBuilders';
import type { SortKey, TaskFilter, VisibleRows } from '@/types/view.types';

import { EMPTY_FILTER, isFilterActive } from './filter';
import { getWbs } from './tree';
import { buildVisibleRows, type VisibleRowOptions } from './visibleRows';

const house = buildProject({
  tasks: [
    {
      id: 'Shell',
      children: [
        { id: 'Walls', start: '2027-03-03', durationDays: 2, priority: 4, percentDone: 40 },
        { id: 'Roof', start: '2027-03-02', durationDays: 9, priority: 5, resourceNames: ['Ana'] },
      ],
    },
    { id: 'Survey', priority: 1, percentDone: 100 },
  ],
});

function buildRows(options: Partial<VisibleRowOptions>, project = house): VisibleRows {
  return buildVisibleRows(computeSchedule(project), {
    collapsedTaskIds: new Set(),
    filter: EMPTY_FILTER,
    sortKey: 'outline',
    today: parseIsoDate('2027-03-08'),
    language: 'en',
    ...options,
  });
}

/** A dimmed heading is in parentheses. */
function getRowNames(options: Partial<VisibleRowOptions>, project = house): string[] {
  return buildRows(options, project).items.map(({ taskIndex, isDimmed }) => {
    const { name } = project.tasks[taskIndex];
    return isDimmed ? `(${name})` : name;
  });
}

describe('filter', () => {
  const roofFilter = { ...EMPTY_FILTER, nameQuery: 'roof' };

  test.each<[string, Partial<TaskFilter>, string[]]>([
    ['name', { nameQuery: 'wall' }, ['(Shell)', 'Walls']],
    ['resource', { resourceId: 'Ana' }, ['(Shell)', 'Roof']],
    ['minimum priority', { minPriority: 4 }, ['(Shell)', 'Walls', 'Roof']],
    ['maximum priority', { maxPriority: 2 }, ['Survey']],
    ['any of several statuses', { statuses: ['done', 'overdue'] }, ['(Shell)', 'Walls', 'Survey']],
    ['the rolled-up status of a parent', { statuses: ['inProgress'] }, ['Shell', 'Walls']],
    ['all conditions together', { nameQuery: 'wall', minPriority: 5 }, []],
  ])('matches by %s', (_name, conditions, expected) => {
    expect(getRowNames({ filter: { ...EMPTY_FILTER, ...conditions } })).toEqual(expected);
  });

  test('matches the tasks that overlap the date window', () => {
    const dateWindow = { start: parseIsoDate('2027-03-05'), end: parseIsoDate('2027-03-08') };

    expect(getRowNames({ filter: { ...EMPTY_FILTER, dateWindow } })).toEqual(['Shell', 'Roof']);
  });

  test('does not count a dimmed heading', () => {
    expect(buildRows({ filter: roofFilter }).matchCount).toBe(1);
  });

  test('gives a hidden task no row', () => {
    expect([...buildRows({ filter: roofFilter }).rowIndexByTaskIndex]).toEqual([0, -1, 1, -1]);
  });

  test('is inactive with a blank name', () => {
    expect(isFilterActive({ ...EMPTY_FILTER, nameQuery: '  ' })).toBe(false);
  });
});

describe('sort', () => {
  test.each<[SortKey, string[]]>([
    ['outline', ['Shell', 'Walls', 'Roof', 'Survey']],
    ['start', ['Survey', 'Shell', 'Roof', 'Walls']],
    ['end', ['Survey', 'Shell', 'Walls', 'Roof']],
    ['priority', ['Shell', 'Roof', 'Walls', 'Survey']],
    ['name', ['Shell', 'Roof', 'Walls', 'Survey']],
    ['percentDone', ['Shell', 'Roof', 'Walls', 'Survey']],
  ])('sorts by %s within each parent', (sortKey, expected) => {
    expect(getRowNames({ sortKey })).toEqual(expected);
  });

  test('keeps the WBS of each task', () => {
    const { outline } = computeSchedule(house);

    const { items } = buildRows({ sortKey: 'start' });

    expect(items.map((row) => getWbs(outline, row.taskIndex))).toEqual(['2', '1', '1.2', '1.1']);
  });

  test('compares the numbers in names by value', () => {
    const project = buildProject({ tasks: [{ id: 'Room 10' }, { id: 'Room 9' }] });

    expect(getRowNames({ sortKey: 'name' }, project)).toEqual(['Room 9', 'Room 10']);
  });

  test('follows the alphabet of the language', () => {
    const project = buildProject({ tasks: [{ id: 'Ändra' }, { id: 'Zon' }] });

    expect(getRowNames({ sortKey: 'name', language: 'sv' }, project)).toEqual(['Zon', 'Ändra']);
  });
});

describe('collapse', () => {
  const collapsedTaskIds = new Set(['Shell']);

  test('hides the descendants of a collapsed group', () => {
    expect(getRowNames({ collapsedTaskIds })).toEqual(['Shell', 'Survey']);
  });

  test('resolves a task inside a collapsed group to the row of the group', () => {
    expect([...buildRows({ collapsedTaskIds }).rowIndexByTaskIndex]).toEqual([0, 0, 0, 1]);
  });

  test('does not resolve a filtered-out task to its collapsed group', () => {
    const filter = { ...EMPTY_FILTER, nameQuery: 'roof' };

    expect([...buildRows({ collapsedTaskIds, filter }).rowIndexByTaskIndex]).toEqual([
      0, -1, 0, -1,
    ]);
  });
});

test('returns the same rows after a date edit', () => {
  const options = { collapsedTaskIds: new Set<string>() };
  const rows = buildRows(options);

  const shifted = unwrapEdit(shiftTasks(house, { taskIds: ['Roof'], dayCount: 1 }));

  expect(buildRows(options, shifted)).toBe(rows);
});
