import type { CalendarSettings, DateRange, EpochDay } from '@/types/project.types';
import type { WorkCalendar, WorkdayIndex } from '@/types/schedule.types';

import { DAYS_PER_WEEK, getWeekday, MAX_EPOCH_DAY, MIN_EPOCH_DAY } from './epochDay';

const SUPPORTED_DAY_COUNT = MAX_EPOCH_DAY - MIN_EPOCH_DAY + 1;

/**
 * Bounds the index of a day outside the supported years, so that it fits an `Int32Array`. In such an
 * array it also replaces `Infinity`.
 */
export const MAX_WORKDAY_INDEX = 2 ** 29;

let latestCalendar: { key: string; calendar: WorkCalendar } | undefined;

/** Returns 1 for each working day and 0 for each day off, indexed from `MIN_EPOCH_DAY`. */
function buildWorkingDayFlags(settings: CalendarSettings): Uint8Array {
  const flags = new Uint8Array(SUPPORTED_DAY_COUNT);
  for (let offset = 0; offset < DAYS_PER_WEEK; offset++) {
    flags[offset] = Number(settings.workingWeekdays.includes(getWeekday(MIN_EPOCH_DAY + offset)));
  }
  for (let filledCount = DAYS_PER_WEEK; filledCount < flags.length; filledCount *= 2) {
    flags.copyWithin(filledCount, 0, filledCount);
  }
  for (const { startDate, endDate } of settings.holidays) {
    flags.fill(0, Math.max(startDate - MIN_EPOCH_DAY, 0), Math.max(endDate - MIN_EPOCH_DAY + 1, 0));
  }
  for (const date of settings.extraWorkingDates) flags[date - MIN_EPOCH_DAY] = 1;
  return flags;
}

function buildWorkCalendar(settings: CalendarSettings): WorkCalendar {
  const flags = buildWorkingDayFlags(settings);
  const workdayIndexByOffset = new Int32Array(SUPPORTED_DAY_COUNT);
  const workdays = new Int32Array(SUPPORTED_DAY_COUNT);
  let workdayCount = 0;
  for (let offset = 0; offset < SUPPORTED_DAY_COUNT; offset++) {
    workdayIndexByOffset[offset] = workdayCount;
    if (flags[offset] === 1) workdays[workdayCount++] = MIN_EPOCH_DAY + offset;
  }
  return { workdayIndexByOffset, workdays, workdayCount };
}

/** Consecutive calls with equal settings return the same calendar. */
export function createWorkCalendar({
  workingWeekdays,
  holidays = [],
  extraWorkingDates = [],
}: Pick<CalendarSettings, 'workingWeekdays'> & Partial<CalendarSettings>): WorkCalendar {
  const holidayRanges = holidays.map((holiday) => [holiday.startDate, holiday.endDate]);
  const key = JSON.stringify([workingWeekdays, holidayRanges, extraWorkingDates]);
  if (latestCalendar?.key !== key) {
    const calendar = buildWorkCalendar({ workingWeekdays, holidays, extraWorkingDates });
    latestCalendar = { key, calendar };
  }
  return latestCalendar.calendar;
}

/**
 * Returns the index of the first working day on or after `day`. Every day outside the supported
 * years counts as a working day, so an overflow yields a date that `isSupportedDay` rejects.
 */
export function toWorkdayIndex(calendar: WorkCalendar, day: EpochDay): WorkdayIndex {
  const offset = day - MIN_EPOCH_DAY;
  if (offset < 0) return Math.max(offset, -MAX_WORKDAY_INDEX);
  if (offset >= SUPPORTED_DAY_COUNT) {
    return Math.min(calendar.workdayCount + offset - SUPPORTED_DAY_COUNT, MAX_WORKDAY_INDEX);
  }
  return calendar.workdayIndexByOffset[offset];
}

export function fromWorkdayIndex(calendar: WorkCalendar, index: WorkdayIndex): EpochDay {
  if (index < 0) return MIN_EPOCH_DAY + index;
  if (index >= calendar.workdayCount) return MAX_EPOCH_DAY + 1 + index - calendar.workdayCount;
  return calendar.workdays[index];
}

export function isWorkingDay(calendar: WorkCalendar, day: EpochDay): boolean {
  return snapForward(calendar, day) === day;
}

/** Returns the first working day on or after `day`. */
export function snapForward(calendar: WorkCalendar, day: EpochDay): EpochDay {
  return addWorkingDays(calendar, day, 0);
}

/** Returns the last working day on or before `day`. */
export function snapBackward(calendar: WorkCalendar, day: EpochDay): EpochDay {
  return addWorkingDays(calendar, day + 1, -1);
}

/** Snaps `day` forward, then moves it by the signed `dayCount`. */
export function addWorkingDays(calendar: WorkCalendar, day: EpochDay, dayCount: number): EpochDay {
  return fromWorkdayIndex(calendar, toWorkdayIndex(calendar, day) + dayCount);
}

/** Returns the inclusive end. A `durationDays` of 0 gives the snapped start, as for a milestone. */
export function computeEndDate(
  calendar: WorkCalendar,
  start: EpochDay,
  durationDays: number,
): EpochDay {
  return addWorkingDays(calendar, start, Math.max(durationDays - 1, 0));
}

/** Counts the working days in the inclusive `range`; 0 if it ends before it starts. */
export function countWorkingDays(calendar: WorkCalendar, range: DateRange): number {
  return Math.max(diffWorkingDays(calendar, range.start, range.end + 1), 0);
}

/** Returns the signed working days from `from` to `to`; positive if `to` is later. */
export function diffWorkingDays(calendar: WorkCalendar, from: EpochDay, to: EpochDay): number {
  return toWorkdayIndex(calendar, to) - toWorkdayIndex(calendar, from);
}
