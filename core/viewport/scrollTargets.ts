import { doRangesOverlap } from '@/core/calendar/epochDay';
import { getAnnotationBounds, listAnnotationLayouts } from '@/core/chart/annotationLayout';
import { getContentDates } from '@/core/chart/contentBounds';
import { ROW_HEIGHT } from '@/core/chart/metrics';
import { inflateRect } from '@/core/chart/rect';
import { getDaysInSpan, MAX_DAY_WIDTH, MIN_DAY_WIDTH } from '@/core/chart/timeScale';
import { clamp } from '@/core/math';
import { hasChildren, NO_INDEX } from '@/core/outline/tree';
import { getTaskRange } from '@/core/schedule/scheduledTask';
import type { ScrollPosition, ViewportMetrics } from '@/types/canvas.types';
import type { AnnotationLayout, ChartScene, Rect } from '@/types/chart.types';
import type { DateRange, EpochDay } from '@/types/project.types';
import type { Schedule } from '@/types/schedule.types';
import type { VisibleRange, VisibleRow } from '@/types/view.types';

import { clampPosition, getVisibleRect, zoomPosition } from './scrollLimits';

/** The fraction of the timeline that lies before today. */
const TODAY_POSITION_RATIO = 0.4;
const START_MARGIN = 16;
/** Space for a short label beside the first or the last bar. */
const LABEL_MARGIN = 56;
const MIN_FIT_WIDTH = 60;
/** Space for the resize handle of an annotation and for the bar at the tip of its pointer. */
const ANNOTATION_MARGIN = 24;

/** Returns the extent of the rows, the annotations and today. */
export function measureContent(
  scene: ChartScene,
): Pick<ViewportMetrics, 'contentDates' | 'contentHeight'> {
  const taskDates = getContentDates(scene.schedule);
  let start = Math.min(taskDates.start, scene.today);
  let end = Math.max(taskDates.end, scene.today);
  let contentHeight = scene.rows.items.length * ROW_HEIGHT;
  for (const bounds of listAnnotationLayouts(scene).map(getAnnotationBounds)) {
    const dates = getDaysInSpan(scene, bounds);
    start = Math.min(start, dates.start);
    end = Math.max(end, dates.end);
    contentHeight = Math.max(contentHeight, bounds.y + bounds.height);
  }
  return { contentDates: { start, end }, contentHeight };
}

/** Keeps `top` if a visible row has a task in the visible dates, else moves to the first that has. */
function moveToOccupiedRows(
  { schedule, rows }: ChartScene,
  position: ScrollPosition,
  metrics: ViewportMetrics,
): ScrollPosition {
  const { dates, firstRowIndex, lastRowIndex } = computeVisibleRange(
    position,
    metrics,
    rows.items.length,
  );
  const isOccupied = ({ taskIndex, isCollapsed }: VisibleRow): boolean =>
    (isCollapsed || !hasChildren(schedule.outline, taskIndex)) &&
    doRangesOverlap(getTaskRange(schedule, taskIndex), dates);
  if (rows.items.slice(firstRowIndex, lastRowIndex + 1).some(isOccupied)) return position;

  const rowIndex = rows.items.findIndex(isOccupied);
  if (rowIndex === NO_INDEX) return position;
  return clampPosition({ ...position, top: (rowIndex - 1) * ROW_HEIGHT }, metrics);
}

export function getTodayPosition(
  scene: ChartScene,
  top: number,
  metrics: ViewportMetrics,
): ScrollPosition {
  const { today, dayWidth } = scene;
  const leftDay = today + 0.5 - (metrics.timelineWidth * TODAY_POSITION_RATIO) / dayWidth;
  return moveToOccupiedRows(scene, { leftDay, top, dayWidth }, metrics);
}

/** Returns the `leftDay` that shows the earliest bar with its left label. */
function getStartLeftDay({ project, range }: Schedule, dayWidth: number): number {
  const labelMargin = project.leftLabelField === 'none' ? 0 : LABEL_MARGIN;
  return range.start - (START_MARGIN + labelMargin) / dayWidth;
}

/** A project opens at today, or at its start if today lies outside it or near its start. */
export function getInitialPosition(scene: ChartScene, metrics: ViewportMetrics): ScrollPosition {
  const { today, dayWidth } = scene;
  const { start, end } = scene.schedule.range;
  const startPosition = { leftDay: getStartLeftDay(scene.schedule, dayWidth), top: 0, dayWidth };
  const isFullyVisible = (end + 1 - startPosition.leftDay) * dayWidth <= metrics.timelineWidth;
  if (today < start || today > end || isFullyVisible) return startPosition;
  const todayPosition = getTodayPosition(scene, 0, metrics);
  return todayPosition.leftDay > startPosition.leftDay ? todayPosition : startPosition;
}

export function getFitPosition(dates: DateRange, timelineWidth: number): ScrollPosition {
  const availableWidth = Math.max(timelineWidth - START_MARGIN - LABEL_MARGIN, MIN_FIT_WIDTH);
  const dayCount = dates.end - dates.start + 1;
  const dayWidth = clamp(availableWidth / dayCount, MIN_DAY_WIDTH, MAX_DAY_WIDTH);
  return { leftDay: dates.start - START_MARGIN / dayWidth, top: 0, dayWidth };
}

/** Zooms around today if it is visible, otherwise around the left edge. */
export function getPresetZoomPosition(
  { today, schedule }: ChartScene,
  position: ScrollPosition,
  dayWidth: number,
  timelineWidth: number,
): ScrollPosition {
  const todayX = (today + 0.5 - position.leftDay) * position.dayWidth;
  const isTodayVisible = todayX >= 0 && todayX <= timelineWidth;
  const zoomed = zoomPosition(position, dayWidth, isTodayVisible ? todayX : 0);
  const startLeftDay = getStartLeftDay(schedule, zoomed.dayWidth);
  return { ...zoomed, leftDay: Math.max(zoomed.leftDay, startLeftDay) };
}

/** Returns the position that shows a row and the start of its bar. An axis moves only if needed. */
export function getRevealPosition(
  position: ScrollPosition,
  metrics: ViewportMetrics,
  { rowIndex, start }: { rowIndex: number; start: EpochDay },
): ScrollPosition {
  'worklet';
  const { leftDay, dayWidth } = position;
  const { width, height } = getVisibleRect(position, metrics);
  const rowTop = rowIndex * ROW_HEIGHT;
  const rowMargin = clamp((height - ROW_HEIGHT) / 2, 0, ROW_HEIGHT / 2);
  const top = clamp(position.top, rowTop + ROW_HEIGHT + rowMargin - height, rowTop - rowMargin);

  const startX = (start - leftDay) * dayWidth;
  const isStartVisible = startX >= 0 && startX <= width - LABEL_MARGIN;
  // A bar just past the right edge stops in the middle, so the bars before it stay in view.
  const isNearRightEdge = startX > 0 && startX < 2 * width;
  const revealedX = isNearRightEdge ? width / 2 : 2 * START_MARGIN;
  return {
    leftDay: isStartVisible ? leftDay : start - revealedX / dayWidth,
    top: Math.max(top, 0),
    dayWidth,
  };
}

/** Returns the box of an annotation with its handle, and with its pointer if that is short. */
export function getAnnotationRevealBox(layout: AnnotationLayout): Rect {
  const { box } = layout;
  const bounds = getAnnotationBounds(layout);
  const pointerExtent = Math.max(bounds.width - box.width, bounds.height - box.height);
  return inflateRect(pointerExtent <= 2 * ROW_HEIGHT ? bounds : box, ANNOTATION_MARGIN);
}

/** Returns the nearest position that shows `box`, or its top left corner if it does not fit. */
export function getBoxRevealPosition(
  position: ScrollPosition,
  metrics: ViewportMetrics,
  box: Rect,
): ScrollPosition {
  'worklet';
  const { leftDay, dayWidth } = position;
  const { x, y, width, height } = getVisibleRect(position, metrics);
  const left = clamp(x, box.x + box.width - width, box.x);
  const top = clamp(y, box.y + box.height - height, box.y);
  return { leftDay: leftDay + (left - x) / dayWidth, top, dayWidth };
}

/** Moves a row above `metrics.bottomInset` if the inset covers any of it. */
export function getUncoveredRowPosition(
  position: ScrollPosition,
  { bodyHeight, bottomInset }: ViewportMetrics,
  rowIndex: number,
): ScrollPosition {
  'worklet';
  const overlap = (rowIndex + 1) * ROW_HEIGHT - (position.top + bodyHeight - bottomInset);
  const isCovered = overlap > 0 && overlap < bottomInset + ROW_HEIGHT;
  return isCovered ? { ...position, top: position.top + overlap } : position;
}

export function computeVisibleRange(
  position: ScrollPosition,
  metrics: ViewportMetrics,
  rowCount: number,
): VisibleRange {
  const { x, y, width, height } = getVisibleRect(position, metrics);
  const scale = { originDay: metrics.originDay, dayWidth: position.dayWidth };
  const lastRowIndex = Math.min(Math.ceil((y + height) / ROW_HEIGHT), rowCount) - 1;
  return {
    // A table-only canvas reports the dates that a timeline of its width would show.
    dates: getDaysInSpan(scale, { x, width: width > 0 ? width : metrics.outlineWidth }),
    firstRowIndex: Math.max(Math.min(Math.floor(y / ROW_HEIGHT), lastRowIndex), 0),
    lastRowIndex,
  };
}
