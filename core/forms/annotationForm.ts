import { measureAnnotation } from '@/core/chart/annotationLayout';
import { ROW_HEIGHT } from '@/core/chart/metrics';
import { estimateTextWidth } from '@/core/chart/text';
import { BAR_PALETTE, DEFAULT_FONT_SIZE } from '@/core/defaults';
import { NO_INDEX } from '@/core/outline/tree';
import { findScheduledTask } from '@/core/schedule/scheduledTask';
import type { Size } from '@/types/chart.types';
import type { Annotation, HexColor } from '@/types/project.types';
import type { Schedule } from '@/types/schedule.types';
import type { VisibleRows } from '@/types/view.types';

export type AnnotationPlacement = Pick<Annotation, 'taskId' | 'x' | 'y'>;

export const FILL_PALETTE: readonly HexColor[] = [
  '#FFF6D6',
  '#FFFFFF',
  '#E8EEFC',
  '#E3F5EE',
  '#FBEAE0',
  '#F1E7FB',
  '#FEF2F2',
];
export const BORDER_PALETTE: readonly HexColor[] = ['#E2B93B', ...BAR_PALETTE.slice(0, -1)];

const MIN_FITTED_SIZE: Size = { width: 56, height: 32 };
/** The fitted width is limited both in multiples of the font size and in points. */
const MAX_FITTED_WIDTH = { ems: 14, points: 240 };
/** Keeps rounding from wrapping the longest line again. */
const FITTED_WIDTH_MARGIN = 2;
/** Below the bar, where the first row also has space. */
const NEW_ANCHOR_OFFSET = { x: 1, y: 1.2 };

export function createAnnotation(id: string, placement: AnnotationPlacement): Annotation {
  return {
    id,
    ...placement,
    ...MIN_FITTED_SIZE,
    kind: 'callout',
    text: '',
    fill: FILL_PALETTE[0],
    border: BORDER_PALETTE[0],
    fontFamily: 'sans',
    fontSize: DEFAULT_FONT_SIZE,
    shadow: true,
  };
}

/** Returns the smallest box that holds the text when it wraps at `MAX_FITTED_WIDTH`. */
function computeFittedSize(annotation: Annotation): Size {
  const maxWidth = Math.min(MAX_FITTED_WIDTH.ems * annotation.fontSize, MAX_FITTED_WIDTH.points);
  const widest = { ...annotation, width: maxWidth, height: MIN_FITTED_SIZE.height };
  const { font, lines, textWidth, boxSize } = measureAnnotation(widest);
  const lineWidth = Math.max(0, ...lines.map((line) => estimateTextWidth(line, font)));
  const width = Math.ceil(maxWidth - (textWidth - lineWidth)) + FITTED_WIDTH_MARGIN;
  return { width: Math.max(width, MIN_FITTED_SIZE.width), height: boxSize.height };
}

/** Returns `draft` as it is saved: trimmed, and sized to its text unless `original` was resized. */
export function finalizeAnnotation(original: Annotation, draft: Annotation): Annotation {
  const trimmed = { ...draft, text: draft.text.trim() };
  const fittedSize = computeFittedSize(original);
  const isResized = original.width !== fittedSize.width || original.height !== fittedSize.height;
  if (isResized) return trimmed;
  const size = computeFittedSize(trimmed);
  // A box above its anchor grows upward, so that it does not cover the bar.
  const isAboveAnchor = draft.taskId !== null && draft.y < 0;
  const y = isAboveAnchor ? draft.y - (size.height - draft.height) / ROW_HEIGHT : draft.y;
  return { ...trimmed, ...size, y };
}

/** Returns `annotation` with only its first lines, so that a scaled preview stays readable. */
export function truncateAnnotation(annotation: Annotation, maxLineCount: number): Annotation {
  const { lines } = measureAnnotation(annotation);
  if (lines.length <= maxLineCount) return annotation;
  const text = [...lines.slice(0, maxLineCount - 1), '…'].join('\n');
  return { ...annotation, text, height: MIN_FITTED_SIZE.height };
}

/** A new anchor moves the annotation to that bar. A `taskId` of null keeps its chart position. */
export function changeAnchor(
  { schedule, rows }: { schedule: Schedule; rows: VisibleRows },
  { taskId: currentTaskId, x, y }: AnnotationPlacement,
  taskId: string | null,
): AnnotationPlacement {
  if (taskId !== null && taskId !== currentTaskId) return { taskId, ...NEW_ANCHOR_OFFSET };
  const isDetached = taskId === null && currentTaskId !== null;
  const anchor = isDetached ? findScheduledTask(schedule, currentTaskId) : undefined;
  if (!anchor) return { taskId, x, y };
  const rowIndex = rows.rowIndexByTaskIndex[anchor.taskIndex];
  return {
    taskId,
    x: x + anchor.start - schedule.project.startDate,
    y: Math.max(y + (rowIndex === NO_INDEX ? 0 : rowIndex), 0),
  };
}
