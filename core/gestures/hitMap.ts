import { findAnnotationLayouts } from '@/core/chart/annotationLayout';
import { getBarKind, getBarRect } from '@/core/chart/barGeometry';
import { ROW_HEIGHT } from '@/core/chart/metrics';
import { getCenter } from '@/core/chart/rect';
import { hasChildren } from '@/core/outline/tree';
import { getHandleTaskId } from '@/core/view/selection';
import { getRowIndent } from '@/core/viewport/outlineLayout';
import { listRowIndices } from '@/core/viewport/tiles';
import type { HitMap, HitTarget, OutlineLayout, Selection } from '@/types/canvas.types';
import type { AnnotationLayout, ChartScene, Point, Rect } from '@/types/chart.types';

const TARGET_SIZE = 44;
/** The part of a bar, at each end, that resizes it. */
const EDGE_INSET = 12;
/** An unselected bar that is narrower than this only moves. */
const MIN_RESIZABLE_WIDTH = 48;
const LINK_HANDLE_DISTANCE = 46;
const CHEVRON_TARGET_END = 30;

export function getLinkHandleCenter(bar: Rect): Point {
  return { x: bar.x + bar.width + LINK_HANDLE_DISTANCE, y: getCenter(bar).y };
}

function expandRectToTargetSize(rect: Rect): Rect {
  const center = getCenter(rect);
  const width = Math.max(rect.width, TARGET_SIZE);
  const height = Math.max(rect.height, TARGET_SIZE);
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** The targets extend outward, so that the middle of a one-day bar still moves it. */
function listEdgeTargets(id: string, bar: Rect, width: number): HitTarget[] {
  const { y, height } = expandRectToTargetSize(bar);
  const inset = Math.min(EDGE_INSET, bar.width / 4);
  return [
    { kind: 'startHandle', id, x: bar.x + inset - width, y, width, height },
    { kind: 'endHandle', id, x: bar.x + bar.width - inset, y, width, height },
  ];
}

function listBarTargets(scene: ChartScene, rowIndex: number, selection: Selection): HitTarget[] {
  const { taskIndex, isDimmed } = scene.rows.items[rowIndex];
  if (isDimmed) return [];
  const { id } = scene.schedule.project.tasks[taskIndex];
  const barKind = getBarKind(scene.schedule, taskIndex);
  const bar = getBarRect(scene, rowIndex);
  const body = expandRectToTargetSize(bar);
  const hasHandles = id === getHandleTaskId(selection);

  const targets: HitTarget[] = [];
  if (hasHandles) {
    const x = bar.x + bar.width + TARGET_SIZE - EDGE_INSET;
    targets.push({ kind: 'linkHandle', id, ...body, x, width: TARGET_SIZE });
  }
  if (barKind === 'task' && (hasHandles || bar.width >= MIN_RESIZABLE_WIDTH)) {
    targets.push(...listEdgeTargets(id, bar, hasHandles ? TARGET_SIZE : 2 * EDGE_INSET));
  }
  targets.push({ kind: barKind === 'summary' ? 'summaryBar' : 'bar', id, ...body });
  return targets;
}

function listAnnotationTargets(layout: AnnotationLayout, selection: Selection): HitTarget[] {
  const { id } = layout.annotation;
  const { box } = layout;
  const body: HitTarget = { kind: 'annotation', id, ...expandRectToTargetSize(box) };
  if (id !== selection.selectedAnnotationId) return [body];
  const x = box.x + box.width - EDGE_INSET;
  const y = box.y + box.height - EDGE_INSET;
  return [{ kind: 'annotationHandle', id, x, y, width: TARGET_SIZE, height: TARGET_SIZE }, body];
}

function listRowTargets(scene: ChartScene, rowIndex: number, layout: OutlineLayout): HitTarget[] {
  const { outline, project } = scene.schedule;
  const { taskIndex, isDimmed } = scene.rows.items[rowIndex];
  const row = { id: project.tasks[taskIndex].id, y: rowIndex * ROW_HEIGHT, height: ROW_HEIGHT };

  const targets: HitTarget[] = [];
  if (hasChildren(outline, taskIndex)) {
    const iconX = layout.nameX + getRowIndent(outline.depths[taskIndex], layout.nameWidth);
    const x = Math.max(iconX + CHEVRON_TARGET_END - TARGET_SIZE, 0);
    targets.push({ kind: 'chevron', ...row, x, width: TARGET_SIZE });
  }
  if (!isDimmed) targets.push({ kind: 'row', ...row, x: 0, width: layout.width });
  return targets;
}

/** Returns the touch targets of the rows and annotations in `window`. */
export function buildHitMap(
  scene: ChartScene,
  window: Rect,
  outlineLayout: OutlineLayout,
  selection: Selection,
): HitMap {
  const rowIndices = listRowIndices(window, scene.rows.items.length);
  const annotationTargets = findAnnotationLayouts(scene, window)
    .reverse()
    .flatMap((layout) => listAnnotationTargets(layout, selection));
  const barTargets = rowIndices.flatMap((rowIndex) => listBarTargets(scene, rowIndex, selection));
  // The handles of the selected bar are drawn over the annotations.
  const handleTaskId = getHandleTaskId(selection);
  const isVisibleHandle = ({ id, kind }: HitTarget): boolean =>
    id === handleTaskId && kind !== 'bar' && kind !== 'summaryBar';
  return {
    outline: rowIndices.flatMap((rowIndex) => listRowTargets(scene, rowIndex, outlineLayout)),
    timeline: [
      ...barTargets.filter(isVisibleHandle),
      ...annotationTargets,
      ...barTargets.filter((target) => !isVisibleHandle(target)),
    ],
  };
}
