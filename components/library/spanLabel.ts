import { toCivilDate } from '@/core/calendar/epochDay';
import type { Formatter } from '@/types/format.types';
import type { DateRange, EpochDay } from '@/types/project.types';

/** The separators that the translations of `formats.range` use. */
const RANGE_SEPARATOR_PATTERN = /([–〜～~]) ?/;

/**
 * Formats a card's date range. A range that is too long omits the current year, or else wraps
 * between its dates.
 */
export function formatSpanLabel(
  span: DateRange,
  today: EpochDay,
  formatter: Formatter,
  fitsOneLine: (text: string) => boolean,
): string {
  const fullLabel = formatter.formatDateRange(span);
  if (fitsOneLine(fullLabel)) return fullLabel;
  const shortLabel = formatter.formatShortDateRange(span);
  const endsThisYear = toCivilDate(span.end).year === toCivilDate(today).year;
  if (endsThisYear && fitsOneLine(shortLabel)) return shortLabel;
  return fullLabel.replace(RANGE_SEPARATOR_PATTERN, '$1\n');
}
