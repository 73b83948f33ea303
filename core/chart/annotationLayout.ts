import { clamp } from '@/core/math';
import { getTaskRange } from '@/core/schedule/scheduledTask';
import type {
  AnnotationLayout,
  ChartFont,
  ChartScene,
  Point,
  Rect,
  Size,
} from '@/types/chart.types';
import type { Annotation, EpochDay } from '@/types/project.types';

import { getBarRect, getRowHeight } from './barGeometry';
import { MILESTONE_SIZE, ROW_HEIGHT } from './metrics';
import { doRectsOverlap, getBoundingRect, getCenter, inflateRect, toRelativeRect } from './rect';
import { getLineHeight, wrapText } from './text';
import { convertDayToX } from './timeScale';

interface AnnotationText {
  readonly font: ChartFont;
  readonly lines: readonly string[];
  readonly textWidth: number;
  /** The size of the annotation, with its height extended to hold `lines`. */
  readonly boxSize: Size;
}

const TEXT_PADDING: Point = { x: 10, y: 6 };
/** The fraction of the width and the height that the outline of each kind leaves for text. */
const TEXT_AREA_RATIOS = { callout: 1, balloon: 0.86 };
/** Space for the border and the shadow. */
const BOUNDS_MARGIN = 5;
const FREE_POINTER_LENGTH = 12;

const textByAnnotation = new WeakMap<Annotation, AnnotationText>();

/** Wraps the text of `annotation`. The result is cached, since scrolling asks for it repeatedly. */
export function measureAnnotation(annotation: Annotation): AnnotationText {
  const cachedText = textByAnnotation.get(annotation);
  if (cachedText) return cachedText;

  const { fontFamily, fontSize, width, kind } = annotation;
  const font = { fontFamily, fontSize, isBold: false };
  const textWidth = width * TEXT_AREA_RATIOS[kind] - 2 * TEXT_PADDING.x;
  const lines = wrapText(annotation.text, textWidth, font);
  const paddedHeight = lines.length * getLineHeight(fontSize) + 2 * TEXT_PADDING.y;
  const height = Math.max(annotation.height, Math.ceil(paddedHeight / TEXT_AREA_RATIOS[kind]));
  const text = { font, lines, textWidth, boxSize: { width, height } };
  textByAnnotation.set(annotation, text);
  return text;
}

function computeBox(
  scene: ChartScene,
  annotation: Annotation,
  originDay: EpochDay,
  originRowIndex: number,
): Rect {
  const { width, height } = measureAnnotation(annotation).boxSize;
  const rowHeight = getRowHeight(scene);
  // A box above its anchor keeps its bottom edge, so it stays clear of the bar in lower rows.
  const y =
    annotation.y < 0
      ? (originRowIndex + annotation.y + height / ROW_HEIGHT) * rowHeight - height
      : (originRowIndex + annotation.y) * rowHeight;
  // Sorting or filtering can move the anchor up so far that the box would lie behind the header.
  const visibleY = y < -height / 2 ? (originRowIndex + 1) * rowHeight : Math.max(y, 0);
  return { x: convertDayToX(scene, originDay + annotation.x), y: visibleY, width, height };
}

/** Returns the layout in chart coordinates, or null if the anchor task is hidden. */
export function computeAnnotationLayout(
  scene: ChartScene,
  annotation: Annotation,
): AnnotationLayout | null {
  const { schedule, rows } = scene;
  if (annotation.taskId === null) {
    const box = computeBox(scene, annotation, schedule.project.startDate, 0);
    return { annotation, box, anchorBar: null };
  }

  const taskIndex = schedule.outline.taskIndexById.get(annotation.taskId);
  if (taskIndex === undefined) return null;
  const rowIndex = rows.rowIndexByTaskIndex[taskIndex];
  if (rows.items[rowIndex]?.taskIndex !== taskIndex) return null;
  const box = computeBox(scene, annotation, getTaskRange(schedule, taskIndex).start, rowIndex);
  return { annotation, box, anchorBar: getBarRect(scene, rowIndex) };
}

/** Returns the nearest point on the anchor bar, or a point just below a free annotation. */
export function getPointerTip({ box, anchorBar: bar }: AnnotationLayout): Point {
  if (bar === null)
    return { x: box.x + box.width / 5, y: box.y + box.height + FREE_POINTER_LENGTH };
  const center = getCenter(box);
  const isBeside = box.y < bar.y + bar.height && bar.y < box.y + box.height;
  if (isBeside) return { x: clamp(center.x, bar.x, bar.x + bar.width), y: getCenter(bar).y };
  // The inset avoids the rounded corners of a bar and selects the vertex of a diamond.
  const inset = Math.min(MILESTONE_SIZE, bar.width) / 2;
  return {
    x: clamp(center.x, bar.x + inset, bar.x + bar.width - inset),
    y: center.y < bar.y ? bar.y : bar.y + bar.height,
  };
}

/** Returns the rectangle around the box, the pointer and the shadow. */
export function getAnnotationBounds(layout: AnnotationLayout): Rect {
  const tip = { ...getPointerTip(layout), width: 0, height: 0 };
  return inflateRect(getBoundingRect(layout.box, tip), BOUNDS_MARGIN);
}

/** Returns `layout` in coordinates whose zero is `origin`. */
export function toRelativeLayout(layout: AnnotationLayout, origin: Point): AnnotationLayout {
  return {
    annotation: layout.annotation,
    box: toRelativeRect(layout.box, origin),
    anchorBar: layout.anchorBar && toRelativeRect(layout.anchorBar, origin),
  };
}

/** Returns the annotations that are not hidden with their task, in chart coordinates. */
export function listAnnotationLayouts(scene: ChartScene): AnnotationLayout[] {
  return scene.schedule.project.annotations.flatMap(
    (annotation) => computeAnnotationLayout(scene, annotation) ?? [],
  );
}

/** Returns the annotations that overlap `window`, in chart coordinates. */
export function findAnnotationLayouts(scene: ChartScene, window: Rect): AnnotationLayout[] {
  return listAnnotationLayouts(scene).filter((layout) =>
    doRectsOverlap(getAnnotationBounds(layout), window),
  );
}
