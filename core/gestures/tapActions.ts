import { ROW_HEIGHT } from '@/core/chart/metrics';
import { getRowTask } from '@/core/outline/visibleRows';
import {
  EMPTY_SELECTION,
  extendSelection,
  selectAnnotation,
  selectTask,
  toggleTaskSelection,
} from '@/core/view/selection';
import { isOnEdgeMarker } from '@/core/viewport/edgeMarkers';
import type { CanvasTouch, HitTarget, Selection, ViewportMetrics } from '@/types/canvas.types';
import type { ChartScene } from '@/types/chart.types';

export type TapTarget = Pick<HitTarget, 'kind' | 'id'>;

type TapAction =
  | { readonly type: 'none' }
  | { readonly type: 'select'; readonly selection: Selection }
  | { readonly type: 'openTask' | 'toggleCollapsed'; readonly taskId: string }
  | { readonly type: 'openAnnotation'; readonly annotationId: string }
  | { readonly type: 'link'; readonly fromTaskId: string; readonly toTaskId: string };

function isAnnotationTarget({ kind }: TapTarget): boolean {
  return kind === 'annotation' || kind === 'annotationHandle';
}

function resolveTaskTap(target: TapTarget, selection: Selection, isDoubleTap: boolean): TapAction {
  const { selectedTaskIds, selectionMode } = selection;
  const taskId = target.id;
  if (target.kind === 'chevron') return { type: 'toggleCollapsed', taskId };
  if (selectionMode === 'multiple') {
    return { type: 'select', selection: toggleTaskSelection(selection, taskId) };
  }
  if (selectionMode === 'link' && selectedTaskIds.size > 0) {
    const [fromTaskId] = selectedTaskIds;
    return { type: 'link', fromTaskId, toTaskId: taskId };
  }
  const shouldOpen = target.kind === 'row' || (isDoubleTap && selectedTaskIds.has(taskId));
  return shouldOpen
    ? { type: 'openTask', taskId }
    : { type: 'select', selection: selectTask(taskId) };
}

/** A `target` of null is the empty canvas. */
export function resolveTap(
  target: TapTarget | null,
  selection: Selection,
  isDoubleTap: boolean,
): TapAction {
  if (target === null) {
    // A tap that misses a bar must not discard a selection of many tasks.
    if (selection.selectionMode === 'multiple') return { type: 'none' };
    return { type: 'select', selection: EMPTY_SELECTION };
  }
  if (!isAnnotationTarget(target)) return resolveTaskTap(target, selection, isDoubleTap);
  return isDoubleTap
    ? { type: 'openAnnotation', annotationId: target.id }
    : { type: 'select', selection: selectAnnotation(target.id) };
}

export function resolveLongPress(target: TapTarget, selection: Selection): Selection {
  return isAnnotationTarget(target)
    ? selectAnnotation(target.id)
    : extendSelection(selection, target.id);
}

/** Returns the id of the task whose edge marker lies under `touch`, or null. */
export function findEdgeMarkerTaskId(
  scene: ChartScene,
  { canvasPoint, chartPoint, isInOutline, target }: CanvasTouch,
  { outlineWidth, timelineWidth }: Pick<ViewportMetrics, 'outlineWidth' | 'timelineWidth'>,
): string | null {
  const rowIndex = Math.floor(chartPoint.y / ROW_HEIGHT);
  if (target !== null || isInOutline || rowIndex >= scene.rows.items.length) return null;
  const visibleSpan = { x: chartPoint.x - (canvasPoint.x - outlineWidth), width: timelineWidth };
  if (!isOnEdgeMarker(scene, rowIndex, visibleSpan, chartPoint.x)) return null;
  return getRowTask(scene, rowIndex).id;
}
