import { diffWorkingDays } from '@/core/calendar/workCalendar';
import type { DateRange, EpochDay, Project, Task } from '@/types/project.types';
import type { Schedule, ScheduledTask } from '@/types/schedule.types';

import { countOverdueTasks } from './status';

export function hasBaseline(project: Project): boolean {
  return project.tasks.some((task) => task.baselineEnd !== null);
}

export function getBaselineRange({
  baselineStart: start,
  baselineEnd: end,
}: Task): DateRange | null {
  return start === null || end === null ? null : { start, end };
}

/** Returns the latest baseline end of any task, or null without a baseline. */
export function getBaselineEnd(project: Project): EpochDay | null {
  let latestEnd: EpochDay | null = null;
  for (const { baselineEnd } of project.tasks) {
    if (baselineEnd !== null && (latestEnd === null || baselineEnd > latestEnd)) {
      latestEnd = baselineEnd;
    }
  }
  return latestEnd;
}

function diffEnds(schedule: Schedule, baselineEnd: EpochDay | null, end: EpochDay): number | null {
  // The days after the ends are compared, because `baselineEnd` may since have become a day off.
  return baselineEnd === null ? null : diffWorkingDays(schedule.calendar, baselineEnd + 1, end + 1);
}

/** Returns the working days from the baseline end to the end: positive if late, null if unset. */
export function getVarianceDays(schedule: Schedule, { task, end }: ScheduledTask): number | null {
  return diffEnds(schedule, task.baselineEnd, end);
}

/**
 * Like `getVarianceDays`, for the end of the project. Returns null instead of 0 or less while tasks
 * are overdue on `today`, because the scheduled end does not include their delay yet.
 */
export function getProjectVarianceDays(schedule: Schedule, today: EpochDay): number | null {
  const varianceDays = diffEnds(schedule, getBaselineEnd(schedule.project), schedule.range.end);
  if (varianceDays === null || varianceDays > 0) return varianceDays;
  return countOverdueTasks(schedule, today) === 0 ? varianceDays : null;
}
