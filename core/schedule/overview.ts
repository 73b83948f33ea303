import { DAYS_PER_WEEK, doRangesOverlap } from '@/core/calendar/epochDay';
import { countWorkingDays } from '@/core/calendar/workCalendar';
import type { DateRange, EpochDay } from '@/types/project.types';
import type { Schedule, WorkCalendar } from '@/types/schedule.types';

import { getProjectVarianceDays } from './baseline';
import { filterLeafIndices, getTaskRange, sortIndicesByStart } from './scheduledTask';
import { isDeadlineMissed, isTaskOverdue } from './status';

/** Each list holds task indices, sorted by start. Only `missedDeadlineIndices` has parents. */
export interface ProjectOverview {
  readonly end: EpochDay;
  /** The result of `getProjectVarianceDays`. */
  readonly varianceDays: number | null;
  readonly percentDone: number;
  readonly leafCount: number;
  readonly doneLeafCount: number;
  readonly overdueIndices: readonly number[];
  readonly missedDeadlineIndices: readonly number[];
  /** Unfinished milestones from today on. */
  readonly nextMilestoneIndices: readonly number[];
  /** Unfinished tasks, without milestones, that overlap the next two weeks. */
  readonly upcomingIndices: readonly number[];
}

/** Returns the 14 days that begin `today`. */
export function getNextTwoWeeks(today: EpochDay): DateRange {
  return { start: today, end: today + 2 * DAYS_PER_WEEK - 1 };
}

/** Counts the working days after `dueDate` up to `date`. A delay of only days off counts as 1. */
export function countDelayDays(calendar: WorkCalendar, dueDate: EpochDay, date: EpochDay): number {
  return Math.max(1, countWorkingDays(calendar, { start: dueDate + 1, end: date }));
}

function findMissedDeadlineIndices(schedule: Schedule): number[] {
  const taskIndices: number[] = [];
  schedule.project.tasks.forEach((task, taskIndex) => {
    const { end } = getTaskRange(schedule, taskIndex);
    if (isDeadlineMissed({ task, end })) taskIndices.push(taskIndex);
  });
  return taskIndices;
}

export function computeOverview(schedule: Schedule, today: EpochDay): ProjectOverview {
  const { tasks } = schedule.project;
  const nextTwoWeeks = getNextTwoWeeks(today);

  const leafIndices = filterLeafIndices(schedule, () => true);
  const unfinished = leafIndices.filter((index) => tasks[index].percentDone < 100);
  const overdue = unfinished.filter((index) => isTaskOverdue(schedule, index, today));
  const nextMilestones = unfinished.filter(
    (index) => tasks[index].type === 'milestone' && !isTaskOverdue(schedule, index, today),
  );
  const upcoming = unfinished.filter(
    (index) =>
      tasks[index].type === 'task' && doRangesOverlap(getTaskRange(schedule, index), nextTwoWeeks),
  );
  return {
    end: schedule.range.end,
    varianceDays: getProjectVarianceDays(schedule, today),
    percentDone: schedule.percentDone,
    leafCount: leafIndices.length,
    doneLeafCount: leafIndices.length - unfinished.length,
    overdueIndices: sortIndicesByStart(schedule, overdue),
    missedDeadlineIndices: sortIndicesByStart(schedule, findMissedDeadlineIndices(schedule)),
    nextMilestoneIndices: sortIndicesByStart(schedule, nextMilestones),
    upcomingIndices: sortIndicesByStart(schedule, upcoming),
  };
}
