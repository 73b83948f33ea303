import { memoizeLatest } from '@/core/memoize';
import type { Job } from '@/core/progress';
import type { ChartScene, Rect } from '@/types/chart.types';
import type { DateRange } from '@/types/project.types';
import type { Schedule } from '@/types/schedule.types';

import { getAnnotationBounds, listAnnotationLayouts } from './annotationLayout';
import { getBarRect } from './barGeometry';
import { computeBarLabels } from './barLabels';
import { computeRowLayout } from './chartLayout';
import { getBaselineRect, getDeadlineRect } from './markers';
import { ROW_HEIGHT } from './metrics';
import { getBoundingRect } from './rect';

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

/**
 * Measures the rectangle around all rows, labels, markers and annotations, in chart coordinates.
 * `scene` must have at least one row.
 */
export function* measureContentBounds(scene: ChartScene): Job<Rect> {
  const rowCount = scene.rows.items.length;
  let rowBounds = getBarRect(scene, 0);
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const row = computeRowLayout(scene, rowIndex);
    const markers = [getBaselineRect(scene, row), getDeadlineRect(scene, row)];
    for (const rect of markers.concat(row.bar, computeBarLabels(scene, row))) {
      if (rect) rowBounds = getBoundingRect(rowBounds, rect);
    }
    if (rowIndex % ROWS_PER_STEP === 0) yield rowIndex / rowCount;
  }
  return listAnnotationLayouts(scene)
    .map(getAnnotationBounds)
    .reduce(getBoundingRect, {
      x: rowBounds.x - SIDE_MARGIN,
      y: 0,
      width: rowBounds.width + 2 * SIDE_MARGIN,
      height: rowCount * ROW_HEIGHT,
    });
}
