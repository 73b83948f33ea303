import { addWorkingDays, countWorkingDays, snapBackward } from '@/core/calendar/workCalendar';
import { createTask } from '@/core/defaults';
import { mapInBatches, type Job } from '@/core/job';
import { LIMITS } from '@/core/limits';
import { clamp } from '@/core/math';
import { getTaskRange } from '@/core/schedule/scheduledTask';
import { truncateText } from '@/core/text';
import type { ImportWarning } from '@/types/import.types';
import type { EpochDay, Task } from '@/types/project.types';
import type { Schedule, WorkCalendar } from '@/types/schedule.types';

import { assertWithinLimit } from '../importError';
import { createRowWarning, type ImportLink, type ImportRow } from '../importPlan';
import type { OutlineEntry } from './outlineOrder';

/** Dates take precedence over the duration, so a milestone that spans days becomes a task. */
function computeDuration(row: ImportRow, calendar: WorkCalendar): number {
  const { start, end, durationDays } = row;
  const isMilestone = row.isMilestone || durationDays === 0;
  if (start === null || end === null) return isMilestone ? 0 : (durationDays ?? 1);
  if (isMilestone && start === end) return 0;
  return Math.max(1, countWorkingDays(calendar, { start, end }));
}

function computeStart(
  { start, end }: ImportRow,
  durationDays: number,
  calendar: WorkCalendar,
): EpochDay | null {
  if (start !== null || end === null) return start;
  return addWorkingDays(calendar, snapBackward(calendar, end), Math.min(0, 1 - durationDays));
}

function moveNameOverflowToNotes(task: Task): Task {
  const name = truncateText(task.name, LIMITS.maxTaskNameLength);
  const overflow = task.name.slice(name.length).trim();
  return {
    ...task,
    name: name.trim(),
    notes: task.notes === '' ? overflow : `${overflow}\n${task.notes}`,
  };
}

/** Returns one task per entry, for appending to the project of `target`. Ids are the indices. */
export function buildTasks(
  entries: readonly OutlineEntry[],
  links: readonly ImportLink[],
  target: Schedule,
  warnings: ImportWarning[],
): Job<Task[]> {
  const { project, calendar } = target;
  const successorRowIndices = new Set<number>();
  for (const { toIndex } of links) successorRowIndices.add(toIndex);
  const lastTaskIndex = project.tasks.length - 1;
  let previousStart =
    lastTaskIndex < 0 ? project.startDate : getTaskRange(target, lastTaskIndex).start;

  return mapInBatches(entries, ({ row, rowIndex, parentIndex, isParent }, taskIndex) => {
    const ownDuration = computeDuration(row, calendar);
    const durationDays = isParent ? clamp(ownDuration, 1, LIMITS.maxDurationDays) : ownDuration;
    assertWithinLimit('durationDays', durationDays, row.rowNumber);
    // Links only push, so an undated successor starts early for its predecessors to push it.
    const defaultStart = successorRowIndices.has(rowIndex) ? project.startDate : previousStart;
    previousStart = computeStart(row, durationDays, calendar) ?? defaultStart;
    const task = createTask({
      id: String(taskIndex),
      parentId: parentIndex === null ? null : String(parentIndex),
      name: row.name,
      type: durationDays === 0 ? 'milestone' : 'task',
      start: previousStart,
      durationDays,
    });
    Object.assign(task, row.fields);
    if (row.name.length <= LIMITS.maxTaskNameLength) return task;
    const shortenedTask = moveNameOverflowToNotes(task);
    warnings.push(createRowWarning({ ...row, name: shortenedTask.name }, { kind: 'longName' }));
    return shortenedTask;
  });
}
