import { clamp } from '@/core/math';
import { getTaskIndices } from '@/core/outline/selection';
import { getTaskRange } from '@/core/schedule/scheduledTask';
import type { OpenProjectState } from '@/types/openProject.types';
import type { VisibleRange } from '@/types/view.types';

import type { AnnotationPlacement } from './annotationForm';

/** Points between the left edge of a new annotation and the right edge of the viewport. */
const RESERVED_WIDTH = 200;
/** Points between the start of the anchor's bar and the left edge of a new annotation. */
const ANCHOR_OFFSET = 24;
const ROWS_ABOVE_ANCHOR = -1.5;
const ROWS_BELOW_ANCHOR = 1.4;

/**
 * Positions a new annotation inside `visibleRange`: beside the first selected task, or free in the
 * middle if no task is selected. `rowIndexByTaskIndex` comes from `buildVisibleRows`.
 */
export function computeAnnotationPlacement(
  { schedule, viewState }: Pick<OpenProjectState, 'schedule' | 'viewState'>,
  { dates, firstRowIndex, lastRowIndex }: VisibleRange,
  rowIndexByTaskIndex: ArrayLike<number>,
): AnnotationPlacement {
  const { project, outline } = schedule;
  const { dayWidth, selectedTaskIds } = viewState;
  const latestDay = Math.max(dates.start, dates.end - RESERVED_WIDTH / dayWidth);
  const anchorIndex = getTaskIndices(outline, selectedTaskIds).shift();
  if (anchorIndex === undefined) {
    const middleDay = (dates.start + 1 + latestDay) / 2;
    return {
      taskId: null,
      x: middleDay - project.startDate,
      y: Math.max(0, firstRowIndex + lastRowIndex) / 2,
    };
  }

  const { start } = getTaskRange(schedule, anchorIndex);
  const fitsAbove = rowIndexByTaskIndex[anchorIndex] + ROWS_ABOVE_ANCHOR >= firstRowIndex;
  return {
    taskId: project.tasks[anchorIndex].id,
    x: clamp(start + ANCHOR_OFFSET / dayWidth, dates.start + 1, latestDay + 1) - start,
    y: fitsAbove ? ROWS_ABOVE_ANCHOR : ROWS_BELOW_ANCHOR,
  };
}
