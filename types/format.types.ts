import type { DateRange, EpochDay, Timestamp, Weekday } from './project.types';

/** Display text in the current language and one `DateFormat`. Examples use `d MMM yyyy`. */
export interface Formatter {
  /** `14 Jan 2027` */
  readonly formatDate: (day: EpochDay) => string;
  /** `14 Jan` */
  readonly formatShortDate: (day: EpochDay) => string;
  /** `Thu 14 Jan` */
  readonly formatWeekdayDate: (day: EpochDay) => string;
  /** `4 Jan – 5 Feb 2027` */
  readonly formatDateRange: (range: DateRange) => string;
  /** `4 Jan – 5 Feb` */
  readonly formatShortDateRange: (range: DateRange) => string;
  /** `January 2027` */
  readonly formatMonthYear: (day: EpochDay) => string;
  /** `Jan 2027` */
  readonly formatShortMonthYear: (day: EpochDay) => string;
  /** `Jan` */
  readonly formatShortMonth: (day: EpochDay) => string;
  /** `T`, `Thu` or `Thursday` */
  readonly formatWeekday: (weekday: Weekday, width: 'narrow' | 'abbreviated' | 'wide') => string;
  /** `W2` */
  readonly formatWeekNumber: (weekNumber: number) => string;
  /** `3 days` */
  readonly formatDuration: (dayCount: number) => string;
  readonly decimalSeparator: '.' | ',';
  /** `1,234.5` */
  readonly formatNumber: (value: number) => string;
  /** `41%`, for a `percent` of 41 */
  readonly formatPercent: (percent: number) => string;
  /** `Ana, Chen` */
  readonly formatList: (items: readonly string[]) => string;
  /** `Edited 2 min ago`, `Edited yesterday` or `Edited 18 Dec 2026` */
  readonly formatEditedTime: (editedAt: Timestamp, now: Timestamp) => string;
}
