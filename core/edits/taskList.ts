import { copyArray } from '@/core/arrays';
import { addWorkingDays } from '@/core/calendar/workCalendar';
import { setTaskStart } from '@/core/copyTask';
import { LIMITS } from '@/core/limits';
import { hasChildren, NO_INDEX } from '@/core/outline/tree';
import { getScheduledTask } from '@/core/schedule/scheduledTask';
import type { Task } from '@/types/project.types';
import type { Schedule, WorkCalendar } from '@/types/schedule.types';

interface InsertionPoint {
  readonly taskIndex: number;
  readonly parentIndex: number;
  readonly parentId: string | null;
}

/** Returns a copy of `tasks` in which `update` has replaced the tasks at `taskIndices`. */
export function updateTasks(
  tasks: readonly Task[],
  taskIndices: readonly number[],
  update: (task: Task, taskIndex: number) => Task,
): Task[] {
  const updatedTasks = copyArray(tasks);
  for (const taskIndex of taskIndices)
    updatedTasks[taskIndex] = update(tasks[taskIndex], taskIndex);
  return updatedTasks;
}

export function insertTasks(
  tasks: readonly Task[],
  taskIndex: number,
  insertedTasks: readonly Task[],
): Task[] {
  return tasks.slice(0, taskIndex).concat(insertedTasks, tasks.slice(taskIndex));
}

/** Returns the position of a next sibling of `belowTaskId`, or else the end of the top level. */
export function getInsertionPoint(
  { project, outline }: Schedule,
  belowTaskId: string | null,
): InsertionPoint {
  const siblingIndex = belowTaskId === null ? undefined : outline.taskIndexById.get(belowTaskId);
  if (siblingIndex === undefined) {
    return { taskIndex: outline.taskCount, parentIndex: NO_INDEX, parentId: null };
  }
  return {
    taskIndex: outline.subtreeEnds[siblingIndex],
    parentIndex: outline.parentIndices[siblingIndex],
    parentId: project.tasks[siblingIndex].parentId,
  };
}

export function shiftTaskStart(calendar: WorkCalendar, task: Task, dayCount: number): Task {
  return setTaskStart(task, addWorkingDays(calendar, task.start, dayCount));
}

/** Returns a task with its displayed values stored in it. A parent's own values are stale. */
export function getRolledUpTask(schedule: Schedule, taskIndex: number): Task {
  if (!hasChildren(schedule.outline, taskIndex)) return schedule.project.tasks[taskIndex];
  const { task, start, durationDays, percentDone } = getScheduledTask(schedule, taskIndex);
  const limitedDuration = Math.min(durationDays, LIMITS.maxDurationDays);
  return { ...task, start, durationDays: limitedDuration, percentDone };
}

/** Returns the leaf that replaces a parent without children. It finishes when the group did. */
export function convertParentToLeaf(schedule: Schedule, taskIndex: number): Task {
  const { starts, finishes } = schedule.times;
  const durationDays = Math.min(finishes[taskIndex] - starts[taskIndex], LIMITS.maxDurationDays);
  const type = durationDays === 0 ? 'milestone' : 'task';
  return { ...getRolledUpTask(schedule, taskIndex), type, durationDays };
}
