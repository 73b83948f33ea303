import { isSupportedDay, toCivilDate, toEpochDay, tryParseIsoDate } from '@/core/calendar/epochDay';
import type { DateOrder } from '@/types/import.types';
import type { EpochDay } from '@/types/project.types';

import { findMonth } from './calendarNames';
import { toKeyword } from './text';

const MAX_DATE_LENGTH = 64;
const TWO_DIGIT_YEAR_BASE = 2000;
const BUDDHIST_ERA_OFFSET = 543;
/** Thai spreadsheets write 2000 to 2099 as these years, which are otherwise unsupported. */
const BUDDHIST_YEARS = { min: 2543, max: 2642 };
/** Year 1 of the Japanese era, written `R1` or `令和1`, is 2019. */
const REIWA_ERA_OFFSET = 2018;
const REIWA_YEAR_PATTERN = /^(?:R|令和) ?(\d{1,2})/;

/** Day 0 of the serial numbers in which spreadsheets store dates. */
export const SERIAL_EPOCH = toEpochDay(1899, 12, 30);
/** 1982 to 2091, which no day count or year is mistaken for. */
const SERIAL_PATTERN = /^([3-6]\d{4})(?:[.,]\d+)?$/;

/** Every spelling has two numbers, or six digits as in `R090302`. Most names and amounts do not. */
const DATE_DIGITS_PATTERN = /\d\D+\d|\d{6}/;
const TIME_PATTERN = /(?:T|\s)\d{1,2}(?::\d{2}.*|[.h]\d{2})$/;
const ORDINAL_SUFFIX_PATTERN = /(\d)(?:st|nd|rd|th|er)\b/;
const FILLER_WORD_PATTERN = /\s(?:de|del|of)\s/g;
const NUMERIC_PATTERN = /^\D*(\d{1,2}) ?[/-] ?(\d{1,2}) ?[/-] ?(\d+)\D*$/;

type PartIndices = readonly [year: number, month: number, day: number];

const PART_INDICES: Record<DateOrder, PartIndices> = {
  dayFirst: [3, 2, 1],
  monthFirst: [3, 1, 2],
  yearFirst: [1, 2, 3],
};

/** Spellings that state their own order. Text before the date is a weekday. */
const FIXED_ORDER_PATTERNS: readonly (readonly [RegExp, DateOrder])[] = [
  [/^\D*(\d{4})\D{1,3}(\d{1,2})\D{1,3}(\d{1,2})\D*$/, 'yearFirst'], // 2027-03-01, 2027年3月1日
  [/^(\d{4})(\d{2})(\d{2})$/, 'yearFirst'], // 20270301
  [/^(\d{2})[年년] ?(\d{1,2})\D+(\d{1,2})\D*$/, 'yearFirst'], // 27年3月1日
  [/^(\d{4})(\D{3,})(\d{1,2})$/, 'yearFirst'], // 2027-Mar-01
  [/^\D*(\d{1,2})\. ?(\d{1,2})\. ?(\d+)\D*$/, 'dayFirst'], // 01.03.2027
  [/^(\d{1,2})[/-](\d{1,2})[月월][/-](\d+)\D*$/, 'dayFirst'], // 01/3월/27
  [/^\D*(\d{1,2}) (?:tháng|thg) (\d{1,2})\D+(\d+)$/, 'dayFirst'], // 1 tháng 3 năm 2027
  [/^\D*(\d{1,2})[ ./-]*([^\d ,./-]\D*)(\d+)\D*$/, 'dayFirst'], // 1 March 2027
  [/^(?:\D*[ ,])?([^\d ,./-]+)[ ./-]*(\d{1,2})[ ,/'-]+(\d+)\D*$/, 'monthFirst'], // March 1, 2027
];

function parseYear(text: string): number | null {
  const year = Number(text);
  if (text.length === 2) return TWO_DIGIT_YEAR_BASE + year;
  if (text.length !== 4 || text.startsWith('0')) return null;
  const isBuddhist = year >= BUDDHIST_YEARS.min && year <= BUDDHIST_YEARS.max;
  return isBuddhist ? year - BUDDHIST_ERA_OFFSET : year;
}

function buildDate(match: RegExpExecArray, order: DateOrder): EpochDay | null {
  const [yearText, monthText, dayText] = PART_INDICES[order].map((index) => match[index]);
  const year = parseYear(yearText);
  const month = /^\d/.test(monthText) ? Number(monthText) : findMonth(toKeyword(monthText));
  if (year === null || month === null) return null;
  const date = toEpochDay(year, month, Number(dayText));
  const civilDate = toCivilDate(date);
  return civilDate.month === month && civilDate.day === Number(dayText) ? date : null;
}

/** Ignores the time of day. `order` applies only to spellings such as `01/03/27`. */
export function parseDate(text: string, order: DateOrder = 'dayFirst'): EpochDay | null {
  if (text === '' || text.length > MAX_DATE_LENGTH) return null;
  // The spelling of every export takes the cheapest path.
  const isoDate = tryParseIsoDate(text.split('T', 1)[0]);
  if (isoDate !== null) return isoDate;

  const normalizedText = text.normalize('NFKC');
  if (!DATE_DIGITS_PATTERN.test(normalizedText)) return null;
  const dateText = normalizedText
    .replace(TIME_PATTERN, '')
    .replace(REIWA_YEAR_PATTERN, (_match, year) => String(REIWA_ERA_OFFSET + Number(year)))
    .replace(ORDINAL_SUFFIX_PATTERN, '$1')
    .replace(FILLER_WORD_PATTERN, ' ');
  for (const [pattern, fixedOrder] of FIXED_ORDER_PATTERNS) {
    const match = pattern.exec(dateText);
    if (match) return buildDate(match, fixedOrder);
  }
  const match = NUMERIC_PATTERN.exec(dateText);
  return match ? buildDate(match, order) : null;
}

/** `parseDate` for a cell known to hold a date, which may have lost its date format. */
export function parseDateCell(text: string, order?: DateOrder): EpochDay | null {
  const serial = SERIAL_PATTERN.exec(text)?.[1];
  return serial === undefined ? parseDate(text, order) : SERIAL_EPOCH + Number(serial);
}

/** `parseDateCell` for an optional field, where an unsupported year is only an invalid value. */
export function parseSupportedDate(text: string, order?: DateOrder): EpochDay | null {
  const date = parseDateCell(text, order);
  return date !== null && isSupportedDay(date) ? date : null;
}
