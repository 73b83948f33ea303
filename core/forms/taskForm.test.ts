import { formatIsoDate } from '@/core/calendar/epochDay';
import { saveTask } from '@/core/edits/saveTask';
import { findTaskDraft } from '@/core/edits/taskDraft';
import { buildProject, createIdSequence, unwrapEdit } from '@/test/support/projectBuilders';
import type { TaskForm } from '@/types/form.types';

import { createTaskForm, findInvalidFields, toTaskDraft } from './taskForm';
import { addPredecessor, previewTiming, setEnd } from './taskTiming';

const project = buildProject({
  tasks: [
    { id: 'first', durationDays: 5 },
    {
      id: 'parent',
      children: [{ id: 'leaf', customInt: -4, customFloat: 1e-7, resourceNames: ['Chen', 'Ana'] }],
    },
    { id: 'milestone', durationDays: 0 },
  ],
  links: [['first', 'leaf', -1]],
});

function openForm(taskId: string) {
  const form = createTaskForm(findTaskDraft(project, taskId)!);
  return { form, preview: previewTiming(project, { taskId }, form.timing) };
}

test.each(['leaf', 'parent', 'milestone'])('saving an unchanged %s changes nothing', (taskId) => {
  const { form, preview } = openForm(taskId);

  const result = saveTask(project, {
    taskId,
    draft: toTaskDraft(form, preview),
    createId: createIdSequence(),
  });

  expect(unwrapEdit(result)).toBe(project);
});

test.each<[Partial<TaskForm>, string[]]>([
  [{}, []],
  [{ name: '  ' }, ['name']],
  [{ customIntText: '1.5' }, ['customInt']],
  [{ customFloatText: '-' }, ['customFloat']],
])('%j has the invalid fields %j', (patch, expectedFields) => {
  const { form, preview } = openForm('leaf');

  expect(findInvalidFields({ ...form, ...patch }, preview)).toEqual(expectedFields);
});

test('a rejected end invalidates the dates', () => {
  const { form, preview } = openForm('leaf');

  const timing = setEnd(form.timing, preview, preview.start - 1);

  expect(findInvalidFields({ ...form, timing }, preview)).toEqual(['dates']);
});

test('the draft has the start that a new predecessor pushed the task to', () => {
  const { form } = openForm('milestone');
  const timing = addPredecessor(form.timing, 'first');

  const draft = toTaskDraft(
    { ...form, timing },
    previewTiming(project, { taskId: 'milestone' }, timing),
  );

  expect(formatIsoDate(draft.fields.start)).toBe('2027-03-08');
});

test('an emptied number field clears the value', () => {
  const { form, preview } = openForm('leaf');

  expect(toTaskDraft({ ...form, customIntText: '' }, preview).fields.customInt).toBeNull();
});
