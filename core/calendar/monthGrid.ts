import { clamp } from '@/core/math';
import type { EpochDay, Weekday } from '@/types/project.types';

import {
  DAYS_PER_WEEK,
  getWeekday,
  MAX_EPOCH_DAY,
  MIN_EPOCH_DAY,
  toCivilDate,
  toEpochDay,
} from './epochDay';

export const MONTHS_PER_YEAR = 12;
/** The most weeks that a month can touch. */
export const WEEKS_PER_MONTH_GRID = 6;

export function getMonthStart(day: EpochDay): EpochDay {
  return day - toCivilDate(day).day + 1;
}

/** Returns the first day of the month `monthCount` after that of `day`, within the supported years. */
export function addMonths(day: EpochDay, monthCount: number): EpochDay {
  const { year, month } = toCivilDate(day);
  return getMonthStart(
    clamp(toEpochDay(year, month + monthCount, 1), MIN_EPOCH_DAY, MAX_EPOCH_DAY),
  );
}

export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
}

/** Returns six weeks of seven cells for the month of `day`. Cells outside the month are null. */
export function buildMonthGrid(day: EpochDay, firstWeekday: Weekday): (EpochDay | null)[][] {
  const { year, month } = toCivilDate(day);
  const monthStart = toEpochDay(year, month, 1);
  const nextMonthStart = toEpochDay(year, month + 1, 1);
  const gridStart = monthStart - listWeekdays(firstWeekday).indexOf(getWeekday(monthStart));
  return Array.from({ length: WEEKS_PER_MONTH_GRID }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_cell, columnIndex) => {
      const cellDay = gridStart + weekIndex * DAYS_PER_WEEK + columnIndex;
      return cellDay >= monthStart && cellDay < nextMonthStart ? cellDay : null;
    }),
  );
}
