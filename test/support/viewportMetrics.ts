import { parseIsoDate } from '@/core/calendar/epochDay';
import type { ViewportMetrics } from '@/types/canvas.types';

import { DEFAULT_START } from './projectBuilders';

export const ORIGIN_DAY = parseIsoDate(DEFAULT_START);

/** A phone that shows 10 of 100 rows of a 200-day project. */
export const PHONE_METRICS: ViewportMetrics = {
  originDay: ORIGIN_DAY,
  outlineWidth: 140,
  timelineWidth: 250,
  bodyHeight: 440,
  bottomInset: 0,
  contentHeight: 4400,
  contentDates: { start: ORIGIN_DAY, end: ORIGIN_DAY + 199 },
  maxTableOffset: 0,
};
