import { LIMITS } from '@/core/limits';
import { memoize } from '@/core/memoize';
import type { DateRange, EpochDay, Weekday } from '@/types/project.types';

/** A Gregorian date. `month` is 1–12 and `day` is 1–31. */
interface CivilDate {
  readonly year: number;
  readonly month: number;
  readonly day: number;
}

export const DAYS_PER_WEEK = 7;
export const MILLISECONDS_PER_DAY = 86_400_000;
export const MIN_EPOCH_DAY = toEpochDay(LIMITS.minYear, 1, 1);
export const MAX_EPOCH_DAY = toEpochDay(LIMITS.maxYear, 12, 31);

const EPOCH_WEEKDAY = 4;
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const ISO_DATE_LENGTH = 10;

/** `month` is 1–12. An overflowing `month` or `day` carries, so month 13 is the next January. */
export function toEpochDay(year: number, month: number, day: number): EpochDay {
  return Date.UTC(year, month - 1, day) / MILLISECONDS_PER_DAY;
}

/** Returns null unless the date exists and `year` is within the supported years. */
export function tryToEpochDay(year: number, month: number, day: number): EpochDay | null {
  const isYearSupported = year >= LIMITS.minYear && year <= LIMITS.maxYear;
  if (!isYearSupported || month < 1 || month > 12 || day < 1) return null;
  const epochDay = toEpochDay(year, month, day);
  return epochDay < toEpochDay(year, month + 1, 1) ? epochDay : null;
}

export function toCivilDate(epochDay: EpochDay): CivilDate {
  const date = new Date(epochDay * MILLISECONDS_PER_DAY);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

export function getWeekday(epochDay: EpochDay): Weekday {
  return (((epochDay + EPOCH_WEEKDAY) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns null unless `text` is an existing `yyyy-MM-dd` date within the supported years. */
export function tryParseIsoDate(text: string): EpochDay | null {
  if (!ISO_DATE_PATTERN.test(text)) return null;
  return tryToEpochDay(Number(text.slice(0, 4)), Number(text.slice(5, 7)), Number(text.slice(8)));
}

/** Throws a RangeError where `tryParseIsoDate` returns null. */
export function parseIsoDate(text: string): EpochDay {
  const epochDay = tryParseIsoDate(text);
  if (epochDay === null) {
    throw new RangeError(
      `text must be a yyyy-MM-dd date in ${LIMITS.minYear}–${LIMITS.maxYear}, received "${text}"`,
    );
  }
  return epochDay;
}

/** Memoized, because each save formats the same few dates for every task. */
export const formatIsoDate = memoize((epochDay: EpochDay): string =>
  new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, ISO_DATE_LENGTH),
);

export function isSupportedDay(epochDay: EpochDay): boolean {
  return Number.isInteger(epochDay) && epochDay >= MIN_EPOCH_DAY && epochDay <= MAX_EPOCH_DAY;
}

export function isWithinOneYear({ start, end }: DateRange): boolean {
  return toCivilDate(start).year === toCivilDate(end).year;
}

export function doRangesOverlap(first: DateRange, second: DateRange): boolean {
  return first.start <= second.end && second.start <= first.end;
}
