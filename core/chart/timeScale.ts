import type { HorizontalSpan, TimeScale } from '@/types/chart.types';
import type { DateRange, EpochDay } from '@/types/project.types';
import type { ZoomLevel } from '@/types/view.types';

/** Small enough to fit a ten-year plan beside the outline of a phone. */
export const MIN_DAY_WIDTH = 0.05;
export const MAX_DAY_WIDTH = 96;
export const ZOOM_PRESETS: Readonly<Record<ZoomLevel, number>> = { day: 32, week: 12, month: 4 };

const MIN_DAY_LEVEL_WIDTH = 24;
const MIN_WEEK_LEVEL_WIDTH = 8;

export function getZoomLevel(dayWidth: number): ZoomLevel {
  if (dayWidth >= MIN_DAY_LEVEL_WIDTH) return 'day';
  return dayWidth >= MIN_WEEK_LEVEL_WIDTH ? 'week' : 'month';
}

/** Returns the x coordinate of the left edge of `day`. */
export function convertDayToX(scale: TimeScale, day: EpochDay): number {
  return (day - scale.originDay) * scale.dayWidth;
}

/** Returns the day that contains `x`. */
export function convertXToDay(scale: TimeScale, x: number): EpochDay {
  return scale.originDay + Math.floor(x / scale.dayWidth);
}

/** Returns the days that overlap the interval from `span.x` to `span.x + span.width`. */
export function getDaysInSpan(scale: TimeScale, span: HorizontalSpan): DateRange {
  return {
    start: convertXToDay(scale, span.x),
    end: scale.originDay + Math.ceil((span.x + span.width) / scale.dayWidth) - 1,
  };
}
