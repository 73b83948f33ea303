import type { Day } from 'date-fns';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import type { TFunction } from 'i18next';

import { getWeekday, isWithinOneYear, toCivilDate } from '@/core/calendar/epochDay';
import { memoize } from '@/core/memoize';
import { getI18n } from '@/locales/i18n';
import { LANGUAGES } from '@/locales/languages';
import type { Formatter } from '@/types/format.types';
import type { DateFormat, DateRange, EpochDay, Timestamp } from '@/types/project.types';
import type { LanguageCode } from '@/types/settings.types';

import { getLocalDay } from './localDay';

type DayFormatter = (day: EpochDay) => string;

interface DatePatterns {
  readonly date: string;
  readonly shortDate: string;
  readonly sameYearRangeStart: string;
  readonly sameYearRangeEnd: string;
}

const MAX_RELATIVE_DAY_COUNT = 6;
const MAX_FRACTION_DIGITS = 10;

const NUMERIC_PATTERNS: Partial<Record<DateFormat, DatePatterns>> = {
  'yyyy-MM-dd': {
    date: 'yyyy-MM-dd',
    shortDate: 'MM-dd',
    sameYearRangeStart: 'yyyy-MM-dd',
    sameYearRangeEnd: 'MM-dd',
  },
  'dd/MM/yyyy': {
    date: 'dd/MM/yyyy',
    shortDate: 'dd/MM',
    sameYearRangeStart: 'dd/MM',
    sameYearRangeEnd: 'dd/MM/yyyy',
  },
  'MM/dd/yyyy': {
    date: 'MM/dd/yyyy',
    shortDate: 'MM/dd',
    sameYearRangeStart: 'MM/dd',
    sameYearRangeEnd: 'MM/dd/yyyy',
  },
};

/** For headings in languages that write month and weekday names in lower case. */
function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function createDayFormatter(pattern: string, language: LanguageCode): DayFormatter {
  const locale = LANGUAGES[language].dateLocale;
  return memoize((epochDay: EpochDay) => {
    const { year, month, day } = toCivilDate(epochDay);
    return format(new Date(year, month - 1, day), pattern, { locale });
  });
}

function formatEditedTime(
  t: TFunction,
  formatDate: DayFormatter,
  editedAt: Timestamp,
  now: Timestamp,
): string {
  const minuteCount = differenceInMinutes(now, editedAt);
  const hourCount = differenceInHours(now, editedAt);
  const dayCount = getLocalDay(now) - getLocalDay(editedAt);
  if (minuteCount < 1) return t('formats.editedJustNow');
  if (hourCount < 1) return t('formats.editedMinutesAgo', { count: minuteCount });
  if (dayCount < 1) return t('formats.editedHoursAgo', { count: hourCount });
  if (dayCount === 1) return t('formats.editedYesterday');
  if (dayCount <= MAX_RELATIVE_DAY_COUNT) return t('formats.editedDaysAgo', { count: dayCount });
  return t('formats.editedOnDate', { date: formatDate(getLocalDay(editedAt)) });
}

function createFormatter(language: LanguageCode, dateFormat: DateFormat): Formatter {
  const { t } = getI18n(language);
  const patterns = {
    ...t('formats.patterns', { returnObjects: true }),
    ...NUMERIC_PATTERNS[dateFormat],
  };
  const formatDate = createDayFormatter(patterns.date, language);
  const formatShortDate = createDayFormatter(patterns.shortDate, language);
  const formatRangeStart = createDayFormatter(patterns.sameYearRangeStart, language);
  const formatRangeEnd = createDayFormatter(patterns.sameYearRangeEnd, language);
  const formatMonthYear = createDayFormatter(patterns.monthYear, language);
  const numberFormat = new Intl.NumberFormat(language, {
    maximumFractionDigits: MAX_FRACTION_DIGITS,
  });
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });
  const listSeparator = t('formats.listSeparator');

  const formatWeekday: Formatter['formatWeekday'] = (weekday, requestedWidth) => {
    const { dateLocale, usesShortWeekdays } = LANGUAGES[language];
    const width = requestedWidth === 'abbreviated' && usesShortWeekdays ? 'short' : requestedWidth;
    const name = dateLocale.localize.day(weekday as Day, { width, context: 'standalone' });
    return width === 'narrow' ? capitalizeText(name) : name;
  };

  function formatRange({ start, end }: DateRange, formatDay: DayFormatter): string {
    if (start === end) return formatDay(start);
    return t('formats.range', { start: formatDay(start), end: formatDay(end) });
  }

  return {
    formatDate,
    formatShortDate,
    formatWeekday,
    formatWeekdayDate: (day) =>
      t('formats.weekdayDate', {
        weekday: formatWeekday(getWeekday(day), 'abbreviated'),
        date: formatShortDate(day),
      }),
    formatDateRange: (range) =>
      isWithinOneYear(range) && range.start !== range.end
        ? t('formats.range', {
            start: formatRangeStart(range.start),
            end: formatRangeEnd(range.end),
          })
        : formatRange(range, formatDate),
    formatShortDateRange: (range) =>
      formatRange(range, isWithinOneYear(range) ? formatShortDate : formatDate),
    formatMonthYear: (day) => capitalizeText(formatMonthYear(day)),
    formatShortMonthYear: createDayFormatter(patterns.shortMonthYear, language),
    formatShortMonth: createDayFormatter(patterns.shortMonth, language),
    formatWeekNumber: memoize((number: number) => t('formats.weekNumber', { number })),
    formatDuration: memoize((count: number) => t('formats.duration', { count })),
    decimalSeparator: numberFormat.format(0.5).includes(',') ? ',' : '.',
    formatNumber: memoize((value: number) => numberFormat.format(value)),
    formatPercent: memoize((percent: number) => percentFormat.format(percent / 100)),
    formatList: (items) => items.join(listSeparator),
    formatEditedTime: (editedAt, now) => formatEditedTime(t, formatDate, editedAt, now),
  };
}

const getFormatterCache = memoize((language: LanguageCode) =>
  memoize((dateFormat: DateFormat) => createFormatter(language, dateFormat)),
);

/** Returns the same instance for the same arguments, so its cached strings are shared. */
export function getFormatter(language: LanguageCode, dateFormat: DateFormat): Formatter {
  return getFormatterCache(language)(dateFormat);
}
