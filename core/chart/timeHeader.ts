import { DAYS_PER_WEEK, getWeekday, toCivilDate, toEpochDay } from '@/core/calendar/epochDay';
import { getWeekNumber, getWeekStart } from '@/core/calendar/weeks';
import { isWorkingDay } from '@/core/calendar/workCalendar';
import type { ChartFont, ChartScene, HeaderCell, TimeHeader } from '@/types/chart.types';
import type { DateRange, EpochDay } from '@/types/project.types';

import { COMPACT_FONT_SIZE, HEADER_FONT_SIZE, HEADER_LABEL_PADDING } from './metrics';
import { estimateTextWidth } from './text';
import { convertDayToX, getZoomLevel } from './timeScale';

type DayFormatter = (day: EpochDay, scene: ChartScene) => string;

interface Tier {
  /** Returns the period that contains `day`. */
  readonly getPeriod: (day: EpochDay, scene: ChartScene) => DateRange;
  /** From the longest to the shortest. The first that fits every cell is used. */
  readonly formats: readonly { formatLabel: DayFormatter; formatDetail?: DayFormatter }[];
}

const MIN_WEEK_CELL_WIDTH = 24;
const MIN_MONTH_CELL_WIDTH = 32;
const AVERAGE_MONTH_DAYS = 30;

function createMonthPeriod(monthCount: number): Tier['getPeriod'] {
  const getFirstDay = (monthIndex: number): EpochDay =>
    toEpochDay(Math.floor(monthIndex / 12), (monthIndex % 12) + 1, 1);
  return (day) => {
    const { year, month } = toCivilDate(day);
    const monthIndex = Math.floor((year * 12 + month - 1) / monthCount) * monthCount;
    return { start: getFirstDay(monthIndex), end: getFirstDay(monthIndex + monthCount) - 1 };
  };
}

const getDayPeriod: Tier['getPeriod'] = (day) => ({ start: day, end: day });
const getWeekPeriod: Tier['getPeriod'] = (day, { schedule }) => {
  const start = getWeekStart(schedule.project.startDate, day);
  return { start, end: start + DAYS_PER_WEEK - 1 };
};

function getVisibleWeekNumber(day: EpochDay, { schedule: { project } }: ChartScene): number | null {
  return project.showWeekNumbers ? getWeekNumber(project.startDate, day) : null;
}

const formatDayOfMonth: DayFormatter = (day) => String(toCivilDate(day).day);
const formatYear: DayFormatter = (day) => String(toCivilDate(day).year);
const formatShortDate: DayFormatter = (day, { formatter }) => formatter.formatShortDate(day);
const formatShortMonth: DayFormatter = (day, { formatter }) => formatter.formatShortMonth(day);
const formatWeekdayInitial: DayFormatter = (day, { formatter }) =>
  formatter.formatWeekday(getWeekday(day), 'narrow');
// Vietnamese initials (T2, T3 and so on) differ only in their digit.
const formatWeekdayCharacter: DayFormatter = (day, scene) => {
  const initial = formatWeekdayInitial(day, scene);
  return /\d/.exec(initial)?.[0] ?? initial.charAt(0);
};
const formatBareWeekNumber: DayFormatter = (day, scene) =>
  String(getVisibleWeekNumber(day, scene) ?? '');
const formatWeekNumber: DayFormatter = (day, scene) => {
  const weekNumber = getVisibleWeekNumber(day, scene);
  return weekNumber === null ? '' : scene.formatter.formatWeekNumber(weekNumber);
};

const TIERS = {
  dayOfMonth: { getPeriod: getDayPeriod, formats: [{ formatLabel: formatDayOfMonth }] },
  weekday: {
    getPeriod: getDayPeriod,
    formats: [{ formatLabel: formatWeekdayInitial }, { formatLabel: formatWeekdayCharacter }],
  },
  week: {
    getPeriod: getWeekPeriod,
    formats: [
      { formatLabel: formatShortDate, formatDetail: formatWeekNumber },
      { formatLabel: formatShortDate },
      { formatLabel: formatDayOfMonth },
    ],
  },
  weekNumber: {
    getPeriod: getWeekPeriod,
    formats: [{ formatLabel: formatWeekNumber }, { formatLabel: formatBareWeekNumber }],
  },
  weekStart: { getPeriod: getWeekPeriod, formats: [{ formatLabel: formatDayOfMonth }] },
  monthAndYear: {
    getPeriod: createMonthPeriod(1),
    formats: [
      { formatLabel: (day, { formatter }) => formatter.formatMonthYear(day) },
      { formatLabel: (day, { formatter }) => formatter.formatShortMonthYear(day) },
      { formatLabel: formatShortMonth },
    ],
  },
  month: {
    getPeriod: createMonthPeriod(1),
    formats: [
      { formatLabel: formatShortMonth },
      { formatLabel: (day) => String(toCivilDate(day).month) },
    ],
  },
  quarter: { getPeriod: createMonthPeriod(3), formats: [{ formatLabel: formatShortMonth }] },
  year: {
    getPeriod: createMonthPeriod(12),
    formats: [
      { formatLabel: formatYear },
      { formatLabel: (day, scene) => formatYear(day, scene).slice(-2) },
    ],
  },
  fiveYears: { getPeriod: createMonthPeriod(60), formats: [{ formatLabel: formatYear }] },
} satisfies Record<string, Tier>;

function canShowWeeks(dayWidth: number): boolean {
  return dayWidth * DAYS_PER_WEEK >= MIN_WEEK_CELL_WIDTH;
}

function selectTiers({ dayWidth, schedule }: ChartScene): { upper: Tier; lower: Tier } {
  const zoomLevel = getZoomLevel(dayWidth);
  if (zoomLevel === 'day') return { upper: TIERS.week, lower: TIERS.dayOfMonth };
  if (zoomLevel === 'week') return { upper: TIERS.week, lower: TIERS.weekday };
  if (canShowWeeks(dayWidth)) {
    const lower = schedule.project.showWeekNumbers ? TIERS.weekNumber : TIERS.weekStart;
    return { upper: TIERS.monthAndYear, lower };
  }
  const monthWidth = dayWidth * AVERAGE_MONTH_DAYS;
  if (monthWidth >= MIN_MONTH_CELL_WIDTH) return { upper: TIERS.year, lower: TIERS.month };
  if (3 * monthWidth >= MIN_MONTH_CELL_WIDTH) return { upper: TIERS.year, lower: TIERS.quarter };
  return { upper: TIERS.fiveYears, lower: TIERS.year };
}

function listPeriods(scene: ChartScene, tier: Tier, dates: DateRange): DateRange[] {
  const periods: DateRange[] = [];
  for (let day = dates.start; day <= dates.end; day = periods[periods.length - 1].end + 1) {
    periods.push(tier.getPeriod(day, scene));
  }
  return periods;
}

function getCellTone(scene: ChartScene, { start, end }: DateRange): HeaderCell['tone'] {
  if (start !== end) return 'default';
  if (start === scene.today) return 'today';
  return isWorkingDay(scene.schedule.calendar, start) ? 'default' : 'nonWorking';
}

function buildCells(
  scene: ChartScene,
  tier: Tier,
  dates: DateRange,
  measureCell: (cell: HeaderCell) => number,
): HeaderCell[] {
  const emptyCells = listPeriods(scene, tier, dates).map((period) => ({
    startDay: period.start,
    x: convertDayToX(scene, period.start),
    width: (period.end - period.start + 1) * scene.dayWidth,
    label: '',
    detail: '',
    tone: getCellTone(scene, period),
  }));
  for (const { formatLabel, formatDetail } of tier.formats) {
    const cells = emptyCells.map((cell) => ({
      ...cell,
      label: formatLabel(cell.startDay, scene),
      detail: formatDetail?.(cell.startDay, scene) ?? '',
    }));
    if (cells.every((cell) => measureCell(cell) <= cell.width)) return cells;
  }
  return emptyCells;
}

/** Returns the width that the padding, label and detail of an upper cell need. */
export function measureUpperCell({ label, detail }: HeaderCell): number {
  const font: ChartFont = { fontFamily: 'sans', fontSize: HEADER_FONT_SIZE, isBold: false };
  return HEADER_LABEL_PADDING + estimateTextWidth(label + detail, font);
}

/** Returns the periods between grid lines that overlap `dates`. */
export function listGridPeriods(scene: ChartScene, dates: DateRange): DateRange[] {
  const { upper, lower } = selectTiers(scene);
  return listPeriods(scene, canShowWeeks(scene.dayWidth) ? upper : lower, dates);
}

/** Returns the cells that overlap `dates`. The first and last may extend past them. */
export function computeTimeHeader(scene: ChartScene, dates: DateRange): TimeHeader {
  const { upper, lower } = selectTiers(scene);
  const fontSize = lower === TIERS.dayOfMonth ? HEADER_FONT_SIZE : COMPACT_FONT_SIZE;
  const measureLowerCell = ({ label }: HeaderCell): number =>
    estimateTextWidth(label, { fontFamily: 'sans', fontSize, isBold: false });
  return {
    upperCells: buildCells(scene, upper, dates, measureUpperCell),
    lowerCells: buildCells(scene, lower, dates, measureLowerCell),
    lowerFontSize: fontSize,
  };
}
