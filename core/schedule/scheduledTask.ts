import { fromWorkdayIndex } from '@/core/calendar/workCalendar';
import { getWbs, hasChildren } from '@/core/outline/tree';
import type { DateRange } from '@/types/project.types';
import type { Schedule, ScheduledTask } from '@/types/schedule.types';

/** Returns only the dates of a task, which is cheaper than `getScheduledTask` in a loop. */
export function getTaskRange({ calendar, times }: Schedule, taskIndex: number): DateRange {
  return {
    start: fromWorkdayIndex(calendar, times.starts[taskIndex]),
    end: fromWorkdayIndex(calendar, times.ends[taskIndex]),
  };
}

export function isTaskCritical(schedule: Schedule, taskIndex: number): boolean {
  return schedule.slackByTask[taskIndex] === 0 && schedule.percentDoneByTask[taskIndex] < 100;
}

export function getScheduledTask(schedule: Schedule, taskIndex: number): ScheduledTask {
  const { project, outline, times } = schedule;
  const task = project.tasks[taskIndex];
  const isParent = hasChildren(outline, taskIndex);
  const { start, end } = getTaskRange(schedule, taskIndex);
  const spanDays = times.ends[taskIndex] - times.starts[taskIndex] + 1;
  return {
    task,
    taskIndex,
    wbs: getWbs(outline, taskIndex),
    depth: outline.depths[taskIndex],
    isParent,
    start,
    end,
    durationDays: isParent ? spanDays : task.durationDays,
    percentDone: schedule.percentDoneByTask[taskIndex],
    slackDays: schedule.slackByTask[taskIndex],
    isCritical: isTaskCritical(schedule, taskIndex),
  };
}

export function findScheduledTask(schedule: Schedule, taskId: string): ScheduledTask | undefined {
  const taskIndex = schedule.outline.taskIndexById.get(taskId);
  return taskIndex === undefined ? undefined : getScheduledTask(schedule, taskIndex);
}

/** Returns every task in outline order. A screen should read only its visible tasks instead. */
export function listScheduledTasks(schedule: Schedule): ScheduledTask[] {
  return schedule.project.tasks.map((_task, taskIndex) => getScheduledTask(schedule, taskIndex));
}

/** Returns the indices of the leaves for which `predicate` is true, in outline order. */
export function filterLeafIndices(
  { outline }: Schedule,
  predicate: (taskIndex: number) => boolean,
): number[] {
  const leafIndices: number[] = [];
  for (let taskIndex = 0; taskIndex < outline.taskCount; taskIndex++) {
    if (!hasChildren(outline, taskIndex) && predicate(taskIndex)) leafIndices.push(taskIndex);
  }
  return leafIndices;
}

/** Sorts `taskIndices` in place. Tasks with the same start keep the outline order. */
export function sortIndicesByStart(
  { times: { starts } }: Schedule,
  taskIndices: number[],
): number[] {
  return taskIndices.sort((first, second) => starts[first] - starts[second] || first - second);
}
