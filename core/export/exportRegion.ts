import { getRowHeight } from '@/core/chart/barGeometry';
import { getContentHeight, measureContentSpan } from '@/core/chart/contentBounds';
import { convertDayToX } from '@/core/chart/timeScale';
import type { Job } from '@/core/job';
import { clamp } from '@/core/math';
import type { ChartScene, HorizontalSpan, VerticalSpan } from '@/types/chart.types';
import type { VisibleRange } from '@/types/view.types';

/** A short project gets empty days after it instead of wider days. */
const MAX_FITTED_DAY_WIDTH = 48;
const MAX_FIT_ITERATIONS = 5;
/** The iteration approaches its target from above, so the target lies this far inside the limit. */
const FIT_TOLERANCE = 8;
/** The fraction of the width that the days keep when labels and annotations are very wide. */
const MIN_TIMELINE_FRACTION = 0.25;

/** Returns the exported rows. Empty rows for annotations below the last task are exported with it. */
export function getExportedRows(scene: ChartScene, range: VisibleRange | null): VerticalSpan {
  const rowHeight = getRowHeight(scene);
  const rowCount = Math.ceil(getContentHeight(scene) / rowHeight);
  const firstRowIndex = clamp(range?.firstRowIndex ?? 0, 0, rowCount - 1);
  const includesLastTask = range === null || range.lastRowIndex >= scene.rows.items.length - 1;
  const lastRowIndex = clamp(
    includesLastTask ? rowCount : range.lastRowIndex,
    firstRowIndex,
    rowCount - 1,
  );
  return { y: firstRowIndex * rowHeight, height: (lastRowIndex - firstRowIndex + 1) * rowHeight };
}

/** Returns the dates of `range`, or else the extent of the content of `rows`. */
export function* measureExportedSpan(
  scene: ChartScene,
  range: VisibleRange | null,
  rows: VerticalSpan = getExportedRows(scene, range),
): Job<HorizontalSpan> {
  if (range === null) return (yield* measureContentSpan(scene, rows)) ?? { x: 0, width: 0 };
  const { start, end } = range.dates;
  return { x: convertDayToX(scene, start), width: (end - start + 1) * scene.dayWidth };
}

/**
 * Finds the day width at which the exported span fills `width`. Labels and annotations do not scale
 * with the days, so the whole chart is solved by the secant method.
 */
export function* fitDayWidth(
  scene: ChartScene,
  range: VisibleRange | null,
  width: number,
): Job<number> {
  if (range !== null) return width / (range.dates.end - range.dates.start + 1);

  let previous = { dayWidth: 0, spanWidth: 0 };
  let dayWidth = MAX_FITTED_DAY_WIDTH;
  let minDayWidth: number | undefined;
  for (let iteration = 0; iteration < MAX_FIT_ITERATIONS; iteration++) {
    const spanWidth = (yield* measureExportedSpan({ ...scene, dayWidth }, null)).width;
    const slope = (spanWidth - previous.spanWidth) / (dayWidth - previous.dayWidth);
    if (spanWidth <= width || slope <= 0 || dayWidth === minDayWidth) break;
    minDayWidth ??= (MIN_TIMELINE_FRACTION * width) / slope;
    previous = { dayWidth, spanWidth };
    dayWidth = Math.max(dayWidth - (spanWidth - width + FIT_TOLERANCE) / slope, minDayWidth);
  }
  return dayWidth;
}
