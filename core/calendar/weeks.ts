import type { DateRange, EpochDay } from '@/types/project.types';

import { DAYS_PER_WEEK } from './epochDay';

function countWeeksSince(projectStart: EpochDay, day: EpochDay): number {
  return Math.floor((day - projectStart) / DAYS_PER_WEEK);
}

/** Week 1 begins on `projectStart`. Returns null for an earlier `day`, which shows no number. */
export function getWeekNumber(projectStart: EpochDay, day: EpochDay): number | null {
  return day < projectStart ? null : countWeeksSince(projectStart, day) + 1;
}

/** Returns the first day of the week of `day`. Weeks begin on the weekday of `projectStart`. */
export function getWeekStart(projectStart: EpochDay, day: EpochDay): EpochDay {
  return projectStart + countWeeksSince(projectStart, day) * DAYS_PER_WEEK;
}

/** Returns `weekCount` whole project weeks, of which the first contains `day`. */
export function getWeekRange(projectStart: EpochDay, day: EpochDay, weekCount: number): DateRange {
  const start = getWeekStart(projectStart, day);
  return { start, end: start + weekCount * DAYS_PER_WEEK - 1 };
}
