import type { TaskDraft } from '@/types/edit.types';
import type { TaskForm, TaskFormField, TaskPreview } from '@/types/form.types';

import { getAssignmentChanges } from './assignmentForm';
import { formatNumberInput, parseDecimalInput, parseIntegerInput } from './numberInput';

export function createTaskForm(
  { fields, resourceIds, predecessors }: TaskDraft,
  decimalSeparator = '.',
): TaskForm {
  const { name, type, start, percentDone, priority, deadline, notes, customText } = fields;
  const { color, fontFamily, fontSize, lineType, shadow } = fields;
  const durationDays = Math.max(fields.durationDays, 1);
  return {
    name,
    percentDone,
    priority,
    deadline,
    notes,
    customText,
    timing: { type, start, durationDays, rejectedEnd: null, predecessors },
    assignments: {
      assignedIds: [...resourceIds].sort(),
      mixedIds: [],
      newNames: [],
      pendingName: '',
    },
    style: { color, fontFamily, fontSize, lineType, shadow },
    customIntText: formatNumberInput(fields.customInt),
    customFloatText: formatNumberInput(fields.customFloat, decimalSeparator),
  };
}

/** Returns the fields that block saving, in the order in which the form shows them. */
export function findInvalidFields(form: TaskForm, preview: TaskPreview): TaskFormField[] {
  const fields: TaskFormField[] = [];
  if (form.name.trim() === '') fields.push('name');
  if (form.timing.rejectedEnd || preview.error) fields.push('dates');
  if (!parseIntegerInput(form.customIntText).ok) fields.push('customInt');
  if (!parseDecimalInput(form.customFloatText).ok) fields.push('customFloat');
  return fields;
}

/** Converts a `form` without invalid fields. The draft has the start that the form shows. */
export function toTaskDraft(form: TaskForm, preview: TaskPreview): TaskDraft {
  const { timing, assignments, style, customIntText, customFloatText, ...plainFields } = form;
  const customInt = parseIntegerInput(customIntText);
  const customFloat = parseDecimalInput(customFloatText);
  if (!customInt.ok || !customFloat.ok) {
    throw new Error(
      `Invalid customIntText "${customIntText}" or customFloatText "${customFloatText}"`,
    );
  }
  const changes = getAssignmentChanges(assignments, preview.schedule.project.resources);
  return {
    fields: {
      ...plainFields,
      ...style,
      type: timing.type,
      start: preview.start,
      durationDays: timing.durationDays,
      customInt: customInt.value,
      customFloat: customFloat.value,
    },
    resourceIds: changes.addedResourceIds,
    newResourceNames: changes.newResourceNames,
    predecessors: timing.predecessors,
  };
}
