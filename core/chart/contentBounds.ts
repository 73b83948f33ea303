import type { Job } from '@/core/job';
import { memoizeLatest } from '@/core/memoize';
import type { ChartScene, HorizontalSpan, Rect, VerticalSpan } from '@/types/chart.types';
import type { DateRange } from '@/types/project.types';
import type { Schedule } from '@/types/schedule.types';

import { getAnnotationBounds, listAnnotationLayouts } from './annotationLayout';
import { getRowHeight, getRowsInWindow } from './barGeometry';
import { computeBarLabels } from './barLabels';
import { computeRowLayout } from './chartLayout';
import { getBaselineRect, getDeadlineRect } from './markers';

/** Wider than a shadow and than the loop of an arrow that turns back. */
const SIDE_MARGIN = 12;
const ROWS_PER_STEP = 250;

/** Returns the days that hold a bar, a baseline or a deadline. */
export const getContentDates = memoizeLatest(({ project, range }: Schedule): DateRange => {
  let { start, end } = range;
  for (const { baselineStart, baselineEnd, deadline } of project.tasks) {
    if (baselineStart !== null && baselineStart < start) start = baselineStart;
    if (baselineEnd !== null && baselineEnd > end) end = baselineEnd;
    if (deadline !== null && deadline < start) start = deadline;
    if (deadline !== null && deadline > end) end = deadline;
  }
  return { start, end };
});

/** Returns the height of the rows and of any annotation that extends below them. */
export function getContentHeight(scene: ChartScene): number {
  return listAnnotationLayouts(scene)
    .map(getAnnotationBounds)
    .reduce(
      (bottom, { y, height }) => Math.max(bottom, y + height),
      scene.rows.items.length * getRowHeight(scene),
    );
}

/**
 * Measures the horizontal extent of the bars, labels, markers and annotations between `band.y` and
 * `band.y + band.height`, in chart coordinates. Returns null if the band is empty.
 */
export function* measureContentSpan(
  scene: ChartScene,
  band: VerticalSpan,
): Job<HorizontalSpan | null> {
  let left = Infinity;
  let right = -Infinity;
  const includeRect = (rect: Rect | null): void => {
    if (!rect) return;
    left = Math.min(left, rect.x - SIDE_MARGIN);
    right = Math.max(right, rect.x + rect.width + SIDE_MARGIN);
  };

  const { firstRowIndex, lastRowIndex } = getRowsInWindow(scene, band);
  for (let rowIndex = firstRowIndex; rowIndex <= lastRowIndex; rowIndex++) {
    const row = computeRowLayout(scene, rowIndex);
    includeRect(row.bar);
    includeRect(getBaselineRect(scene, row));
    includeRect(getDeadlineRect(scene, row));
    computeBarLabels(scene, row).forEach(includeRect);
    if (rowIndex % ROWS_PER_STEP === 0) yield rowIndex / scene.rows.items.length;
  }
  listAnnotationLayouts(scene)
    .map(getAnnotationBounds)
    .filter(({ y, height }) => y < band.y + band.height && y + height > band.y)
    .forEach(includeRect);
  return left < right ? { x: left, width: right - left } : null;
}
