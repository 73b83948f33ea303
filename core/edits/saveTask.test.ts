import { parseIsoDate } from '@/core/calendar/epochDay';
import { getTaskResources } from '@/core/schedule/assignments';
import {
  buildProject,
  createIdSequence,
  formatLinks,
  formatOutline,
  getDates,
  getStart,
  getTask,
  unwrapEdit,
} from '@/test/support/projectBuilders';
import type { EditableTaskFields, EditError, EditResult, TaskDraft } from '@/types/edit.types';
import type { Project } from '@/types/project.types';

import { addTask, saveTask } from './saveTask';
import { findTaskDraft, type NewTaskOptions } from './taskDraft';

const plan = buildProject({
  tasks: [
    {
      id: 'P',
      children: [
        { id: 'A', start: '2027-03-03', color: '#112233', resourceNames: ['Ana'] },
        { id: 'B' },
      ],
    },
    { id: 'X', start: '2027-03-10', durationDays: 3 },
  ],
  links: [['A', 'B']],
});

describe('addTask', () => {
  function addNewTask(project: Project, options: Partial<NewTaskOptions> = {}): Project {
    return unwrapEdit(addTask(project, { name: 'New', createId: createIdSequence(), ...options }));
  }

  test('gives the first task one day at the project start', () => {
    expect(getDates(addNewTask(buildProject()), 'new-1')).toEqual(['2027-03-01', '2027-03-01']);
  });

  test('starts with the row above', () => {
    expect(getStart(addNewTask(plan), 'new-1')).toBe('2027-03-10');
  });

  test('inserts a sibling below the given task', () => {
    expect(formatOutline(addNewTask(plan, { belowTaskId: 'A' }))).toEqual([
      '1 P',
      '1.1 A',
      '1.2 New',
      '1.3 B',
      '2 X',
    ]);
  });

  test('takes the color of the row above', () => {
    expect(getTask(addNewTask(plan, { belowTaskId: 'A' }), 'new-1').task.color).toBe('#112233');
  });

  test('follows the row above when linked to it', () => {
    const project = addNewTask(plan, { linkToPrevious: true });

    expect(formatLinks(project)).toContain('X>new-1');
    expect(getStart(project, 'new-1')).toBe('2027-03-15');
  });

  test('gives a milestone no duration', () => {
    expect(getTask(addNewTask(plan, { type: 'milestone' }), 'new-1').durationDays).toBe(0);
  });

  test('refuses task 20,001', () => {
    const tasks = Array.from({ length: 20_000 }, (_value, index) => ({ id: `T${index}` }));

    const result = addTask(buildProject({ tasks }), { name: 'New', createId: createIdSequence() });

    expect(result).toEqual({ ok: false, error: 'taskLimit' });
  });
});

describe('saveTask', () => {
  function saveChanges(
    taskId: string,
    fields: Partial<EditableTaskFields>,
    lists: Partial<Omit<TaskDraft, 'fields'>> = {},
  ): EditResult {
    const current = findTaskDraft(plan, taskId);
    if (!current) throw new Error(`plan has no task with the id "${taskId}"`);
    const draft = { ...current, ...lists, fields: { ...current.fields, ...fields } };
    return saveTask(plan, { taskId, draft, createId: createIdSequence() });
  }

  function getPeople(result: EditResult, taskId: string): string[] {
    return getTaskResources(unwrapEdit(result), taskId).map((resource) => resource.name);
  }

  test.each(['P', 'A', 'B'])('returns the same project for the unchanged form of %s', (taskId) => {
    expect(unwrapEdit(saveChanges(taskId, {}))).toBe(plan);
  });

  test('trims the name', () => {
    expect(getTask(unwrapEdit(saveChanges('A', { name: ' Walls ' })), 'A').task.name).toBe('Walls');
  });

  test('pushes the successor of a longer task', () => {
    expect(getStart(unwrapEdit(saveChanges('A', { durationDays: 3 })), 'B')).toBe('2027-03-08');
  });

  test('drops the duration of a task that becomes a milestone', () => {
    expect(getTask(unwrapEdit(saveChanges('X', { type: 'milestone' })), 'X').durationDays).toBe(0);
  });

  test('ignores the dates and progress of a parent', () => {
    const fields = { start: parseIsoDate('2027-04-01'), durationDays: 9, percentDone: 80 };

    expect(unwrapEdit(saveChanges('P', fields))).toBe(plan);
  });

  test('refuses to make a parent a milestone', () => {
    expect(saveChanges('P', { type: 'milestone' })).toEqual({
      ok: false,
      error: 'milestoneParent',
    });
  });

  test('warns when a link overrides the typed start', () => {
    expect(saveChanges('B', { start: parseIsoDate('2027-03-01') })).toMatchObject({
      warnings: [{ kind: 'startConstrained', predecessorName: 'A' }],
    });
  });

  test('accepts an earlier start together with the removal of the predecessor', () => {
    const result = saveChanges('B', { start: parseIsoDate('2027-03-01') }, { predecessors: [] });

    expect(getStart(unwrapEdit(result), 'B')).toBe('2027-03-01');
  });

  test('keeps the id of a link whose lag changes', () => {
    const result = saveChanges('B', {}, { predecessors: [{ taskId: 'A', lagDays: 2 }] });

    expect(unwrapEdit(result).links).toMatchObject([{ id: 'A>B', lagDays: 2 }]);
  });

  test.each([
    ['B', 0, 'loop'],
    ['A', 0, 'selfLink'],
    ['P', 0, 'nestedLink'],
    ['X', 10_001, 'invalidValue'],
  ])('refuses the predecessor %s with lag %i as %s', (taskId, lagDays, error) => {
    expect(saveChanges('A', {}, { predecessors: [{ taskId, lagDays }] })).toEqual({
      ok: false,
      error,
    });
  });

  test('creates and assigns a newly typed person', () => {
    expect(getPeople(saveChanges('A', {}, { newResourceNames: ['Chen'] }), 'A')).toEqual([
      'Ana',
      'Chen',
    ]);
  });

  test('matches a typed name to an existing person', () => {
    expect(getPeople(saveChanges('X', {}, { newResourceNames: [' ana'] }), 'X')).toEqual(['Ana']);
  });

  test('removes a deselected person', () => {
    expect(getPeople(saveChanges('A', {}, { resourceIds: [] }), 'A')).toEqual([]);
  });

  test.each<[string, Partial<EditableTaskFields>, EditError]>([
    ['a blank name', { name: ' ' }, 'emptyName'],
    ['a name of 201 characters', { name: 'x'.repeat(201) }, 'invalidValue'],
    ['10,001 days', { durationDays: 10_001 }, 'durationLimit'],
    ['1.5 days', { durationDays: 1.5 }, 'invalidValue'],
    ['101 percent', { percentDone: 101 }, 'invalidValue'],
    ['priority 0', { priority: 0 }, 'invalidValue'],
    ['a fractional whole number', { customInt: 0.5 }, 'invalidValue'],
    ['an infinite decimal', { customFloat: Infinity }, 'invalidValue'],
    ['a deadline in 2200', { deadline: parseIsoDate('2199-12-31') + 1 }, 'dateLimit'],
  ])('refuses %s', (_name, fields, error) => {
    expect(saveChanges('X', fields)).toEqual({ ok: false, error });
  });
});
