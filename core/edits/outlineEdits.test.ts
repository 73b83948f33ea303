import {
  buildProject,
  createIdSequence,
  formatLinks,
  formatOutline,
  getDates,
  getStart,
  unwrapEdit,
  type TaskSpec,
} from '@/test/support/projectBuilders';
import type { DropPosition } from '@/types/edit.types';

import {
  canIndentTasks,
  canMoveTaskRows,
  canOutdentTasks,
  groupTasks,
  indentTasks,
  moveTaskRows,
  outdentTasks,
  reorderTasks,
} from './outlineEdits';

const createId = createIdSequence();
const flat = buildProject({ tasks: [{ id: 'A' }, { id: 'B' }, { id: 'C' }] });
const groupedTasks = [{ id: 'P', children: [{ id: 'A' }, { id: 'B' }] }, { id: 'X' }];
const grouped = buildProject({ tasks: groupedTasks });

describe('indentTasks', () => {
  test('makes consecutive tasks children of the task above', () => {
    const project = unwrapEdit(indentTasks(flat, { taskIds: ['B', 'C'] }));

    expect(formatOutline(project)).toEqual(['1 A', '1.1 B', '1.2 C']);
  });

  test('indents each task of a mixed-level selection by one level', () => {
    const project = unwrapEdit(indentTasks(grouped, { taskIds: ['B', 'X'] }));

    expect(formatOutline(project)).toEqual(['1 P', '1.1 A', '1.1.1 B', '1.2 X']);
  });

  test('changes nothing for a first child', () => {
    expect(unwrapEdit(indentTasks(grouped, { taskIds: ['A'] }))).toBe(grouped);
  });

  test('is available only below a sibling', () => {
    expect([canIndentTasks(grouped, ['A']), canIndentTasks(grouped, ['B'])]).toEqual([false, true]);
  });

  test('removes the link to the new parent with a warning', () => {
    const project = buildProject({
      tasks: [{ id: 'A' }, { id: 'B' }, { id: 'C' }],
      links: [
        ['A', 'B'],
        ['B', 'C'],
      ],
    });

    const result = indentTasks(project, { taskIds: ['B'] });

    expect(formatLinks(unwrapEdit(result))).toEqual(['B>C']);
    expect(result).toMatchObject({ warnings: [{ kind: 'linksRemoved', linkCount: 1 }] });
  });

  test('is not delayed by its own link to the new parent', () => {
    const project = buildProject({ tasks: [{ id: 'A' }, { id: 'B' }], links: [['B', 'A']] });

    expect(getStart(unwrapEdit(indentTasks(project, { taskIds: ['B'] })), 'B')).toBe('2027-03-01');
  });

  test('refuses a milestone as the parent', () => {
    const project = buildProject({ tasks: [{ id: 'M', durationDays: 0 }, { id: 'A' }] });

    expect(indentTasks(project, { taskIds: ['A'] })).toEqual({
      ok: false,
      error: 'milestoneParent',
    });
  });

  test('refuses a loop through the new parent', () => {
    const project = buildProject({
      tasks: [{ id: 'P' }, { id: 'C' }, { id: 'X' }],
      links: [
        ['C', 'X'],
        ['X', 'P'],
      ],
    });

    expect(indentTasks(project, { taskIds: ['C'] })).toEqual({ ok: false, error: 'loop' });
  });

  test('refuses a 51st level', () => {
    let tasks: TaskSpec[] = [{ id: 'A' }, { id: 'B' }];
    for (let level = 49; level >= 1; level--) tasks = [{ id: `Level ${level}`, children: tasks }];

    expect(indentTasks(buildProject({ tasks }), { taskIds: ['B'] })).toEqual({
      ok: false,
      error: 'depthLimit',
    });
  });

  test('delays only the task that joins a linked group too early', () => {
    const project = buildProject({
      tasks: [{ id: 'X', durationDays: 5 }, { id: 'P', children: [{ id: 'A' }] }, { id: 'B' }],
      links: [['X', 'P']],
    });

    const indented = unwrapEdit(indentTasks(project, { taskIds: ['B'] }));

    expect([getStart(indented, 'A'), getStart(indented, 'B')]).toEqual([
      '2027-03-08',
      '2027-03-08',
    ]);
  });
});

describe('outdentTasks', () => {
  test('moves a child below its group', () => {
    const project = unwrapEdit(outdentTasks(grouped, { taskIds: ['A'] }));

    expect(formatOutline(project)).toEqual(['1 P', '1.1 B', '2 A', '3 X']);
  });

  test('keeps the displayed dates of a parent that loses its last child', () => {
    const project = buildProject({
      tasks: [{ id: 'P', children: [{ id: 'A', start: '2027-03-08', durationDays: 3 }] }],
    });

    expect(getDates(unwrapEdit(outdentTasks(project, { taskIds: ['A'] })), 'P')).toEqual([
      '2027-03-08',
      '2027-03-10',
    ]);
  });

  test('changes nothing at the top level', () => {
    expect(unwrapEdit(outdentTasks(grouped, { taskIds: ['X'] }))).toBe(grouped);
  });

  test('is available only inside a group', () => {
    expect([canOutdentTasks(grouped, ['X']), canOutdentTasks(grouped, ['A'])]).toEqual([
      false,
      true,
    ]);
  });
});

describe('groupTasks', () => {
  test('groups the selection at the position of its first task', () => {
    const result = groupTasks(flat, { taskIds: ['C', 'A'], name: 'Group', createId });

    expect(formatOutline(unwrapEdit(result))).toEqual(['1 Group', '1.1 A', '1.2 C', '2 B']);
  });

  test('creates a subgroup inside the parent of the first task', () => {
    const result = groupTasks(grouped, { taskIds: ['B', 'X'], name: 'Group', createId });

    expect(formatOutline(unwrapEdit(result))).toEqual([
      '1 P',
      '1.1 A',
      '1.2 Group',
      '1.2.1 B',
      '1.2.2 X',
    ]);
  });

  test('returns the id of the group', () => {
    const result = groupTasks(flat, { taskIds: ['A'], name: 'Group', createId: () => 'G' });

    expect(result).toMatchObject({ createdTaskIds: ['G'] });
  });
});

describe('moveTaskRows', () => {
  test('moves consecutive tasks up together', () => {
    const result = moveTaskRows(flat, { taskIds: ['B', 'C'], direction: 'up' });

    expect(formatOutline(unwrapEdit(result))).toEqual(['1 B', '2 C', '3 A']);
  });

  test('moves a group down with its children', () => {
    const result = moveTaskRows(grouped, { taskIds: ['P'], direction: 'down' });

    expect(formatOutline(unwrapEdit(result))).toEqual(['1 X', '2 P', '2.1 A', '2.2 B']);
  });

  test('moves past a hidden sibling to the next visible one', () => {
    const isVisible = (taskIndex: number) => flat.tasks[taskIndex].id !== 'B';

    const result = moveTaskRows(flat, { taskIds: ['C'], direction: 'up', isVisible });

    expect(formatOutline(unwrapEdit(result))).toEqual(['1 C', '2 A', '3 B']);
  });

  test('lets a last child move up but not down', () => {
    expect(canMoveTaskRows(grouped, ['B'], 'up')).toBe(true);
    expect(canMoveTaskRows(grouped, ['B'], 'down')).toBe(false);
  });
});

describe('reorderTasks', () => {
  test.each<[DropPosition, string[]]>([
    ['before', ['1 P', '1.1 X', '1.2 A', '1.3 B']],
    ['after', ['1 P', '1.1 A', '1.2 X', '1.3 B']],
    ['firstChild', ['1 P', '1.1 A', '1.1.1 X', '1.2 B']],
  ])('drops a task at the position "%s" of a child', (position, expected) => {
    const result = reorderTasks(grouped, { taskIds: ['X'], targetTaskId: 'A', position });

    expect(formatOutline(unwrapEdit(result))).toEqual(expected);
  });

  test('changes nothing when a group is dropped inside itself', () => {
    const result = reorderTasks(grouped, { taskIds: ['P'], targetTaskId: 'A', position: 'after' });

    expect(unwrapEdit(result)).toBe(grouped);
  });

  test('keeps the date of a predecessor that is dropped into its successor', () => {
    const project = buildProject({ tasks: groupedTasks, links: [['X', 'P']] });

    const result = reorderTasks(project, { taskIds: ['X'], targetTaskId: 'A', position: 'before' });

    expect(getStart(unwrapEdit(result), 'X')).toBe('2027-03-01');
  });

  test('refuses a loop through the new parent', () => {
    const project = buildProject({
      tasks: [...groupedTasks, { id: 'Y' }],
      links: [
        ['P', 'X'],
        ['X', 'Y'],
      ],
    });

    const result = reorderTasks(project, { taskIds: ['Y'], targetTaskId: 'A', position: 'after' });

    expect(result).toEqual({ ok: false, error: 'loop' });
  });
});
