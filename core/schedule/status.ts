import { fromWorkdayIndex } from '@/core/calendar/workCalendar';
import type { EpochDay } from '@/types/project.types';
import type { Schedule, ScheduledTask, TaskStatus } from '@/types/schedule.types';

import { filterLeafIndices } from './scheduledTask';

type TaskProgress = Pick<ScheduledTask, 'end' | 'percentDone'>;

function getProgressStatus(percentDone: number): TaskStatus {
  if (percentDone === 100) return 'done';
  return percentDone === 0 ? 'notStarted' : 'inProgress';
}

function isOverdue({ end, percentDone }: TaskProgress, today: EpochDay): boolean {
  return end < today && percentDone < 100;
}

/** Returns the one status to display; `overdue` takes precedence. */
export function getTaskStatus(task: TaskProgress, today: EpochDay): TaskStatus {
  return isOverdue(task, today) ? 'overdue' : getProgressStatus(task.percentDone);
}

/** Statuses overlap: an overdue task is also not started or in progress. */
export function hasStatus(task: TaskProgress, status: TaskStatus, today: EpochDay): boolean {
  if (status === 'overdue') return isOverdue(task, today);
  return getProgressStatus(task.percentDone) === status;
}

export function isTaskOverdue(schedule: Schedule, taskIndex: number, today: EpochDay): boolean {
  const end = fromWorkdayIndex(schedule.calendar, schedule.times.ends[taskIndex]);
  return isOverdue({ end, percentDone: schedule.percentDoneByTask[taskIndex] }, today);
}

/** Counts leaves only, so a late task is not counted again through its parents. */
export function countOverdueTasks(schedule: Schedule, today: EpochDay): number {
  return filterLeafIndices(schedule, (index) => isTaskOverdue(schedule, index, today)).length;
}

export function isDeadlineMissed({ task, end }: Pick<ScheduledTask, 'task' | 'end'>): boolean {
  return task.deadline !== null && end > task.deadline;
}
