import { diffWorkingDays, snapForward } from '@/core/calendar/workCalendar';
import { computeAnnotationLayout } from '@/core/chart/annotationLayout';
import { ROW_HEIGHT } from '@/core/chart/metrics';
import { updateAnnotation } from '@/core/edits/annotationEdits';
import { moveTask, resizeTask, shiftTasks } from '@/core/edits/dateEdits';
import { rejectEdit } from '@/core/edits/editResult';
import { findLinkError, linkTasks } from '@/core/edits/linkEdits';
import { reorderTasks } from '@/core/edits/outlineEdits';
import { clamp } from '@/core/math';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { findScheduledTask } from '@/core/schedule/scheduledTask';
import { selectAnnotation, selectTask } from '@/core/view/selection';
import type { Drag, DragOfType, DragPreview, Selection } from '@/types/canvas.types';
import type { ChartScene, Size } from '@/types/chart.types';
import type { Edit, EditResult } from '@/types/edit.types';
import type { Annotation, IdGenerator, Project } from '@/types/project.types';

import { findDropTarget, findLinkTargetId, findRowIndex } from './dropTargets';

const MIN_ANNOTATION_SIZE: Size = { width: 64, height: 32 };
const MAX_ANNOTATION_SIZE: Size = { width: 480, height: 480 };

function isSelectionDrag(drag: Drag, { selectedTaskIds }: Selection): boolean {
  if (drag.type !== 'dates' || drag.edge !== 'both') return false;
  return selectedTaskIds.size > 1 && selectedTaskIds.has(drag.taskId);
}

/** Returns the selection during and after `drag`. */
export function getDragSelection(drag: Drag, selection: Selection): Selection {
  if (drag.type === 'annotation') return selectAnnotation(drag.annotationId);
  return isSelectionDrag(drag, selection) ? selection : selectTask(drag.taskId);
}

function changeDates(
  project: Project,
  drag: DragOfType<'dates'>,
  selection: Selection,
): EditResult {
  const { taskId, edge, dayOffset } = drag;
  const schedule = computeSchedule(project);
  const current = findScheduledTask(schedule, taskId);
  if (!current) return rejectEdit('notFound');
  if (edge !== 'both') {
    return resizeTask(project, { taskId, edge, date: current[edge] + dayOffset });
  }

  const start = current.start + dayOffset;
  if (!isSelectionDrag(drag, selection)) return moveTask(project, { taskId, start });
  const { calendar } = schedule;
  const dayCount = diffWorkingDays(calendar, current.start, snapForward(calendar, start));
  return shiftTasks(project, { taskIds: selection.selectedTaskIds, dayCount });
}

function getDraggedAnnotation(
  scene: ChartScene,
  drag: DragOfType<'annotation'>,
): Annotation | null {
  const annotation = scene.schedule.project.annotations.find(({ id }) => id === drag.annotationId);
  const layout = annotation && computeAnnotationLayout(scene, annotation);
  if (!layout) return null;

  const { box, anchorBar } = layout;
  const { offsetX, offsetY } = drag;
  if (drag.isResize) {
    const width = clamp(box.width + offsetX, MIN_ANNOTATION_SIZE.width, MAX_ANNOTATION_SIZE.width);
    const height = clamp(
      box.height + offsetY,
      MIN_ANNOTATION_SIZE.height,
      MAX_ANNOTATION_SIZE.height,
    );
    return { ...annotation, width: Math.round(width), height: Math.round(height) };
  }
  const anchorRowIndex = anchorBar ? Math.floor(anchorBar.y / ROW_HEIGHT) : 0;
  return {
    ...annotation,
    x: annotation.x + offsetX / scene.dayWidth,
    y: Math.max(box.y + offsetY, 0) / ROW_HEIGHT - anchorRowIndex,
  };
}

/** Returns the edit that dropping `drag` commits, or null if it is not over a target. */
export function createDropEdit(
  scene: ChartScene,
  drag: Drag,
  selection: Selection,
  createId: IdGenerator,
): Edit | null {
  switch (drag.type) {
    case 'dates':
      return (project) => changeDates(project, drag, selection);
    case 'link': {
      const toTaskId = findLinkTargetId(scene, drag);
      if (toTaskId === null) return null;
      return (project) => linkTasks(project, { fromTaskId: drag.taskId, toTaskId, createId });
    }
    case 'reorder': {
      const dropTarget = findDropTarget(scene, drag);
      if (dropTarget === null) return null;
      return (project) => reorderTasks(project, { taskIds: [drag.taskId], ...dropTarget });
    }
    case 'annotation': {
      const patch = getDraggedAnnotation(scene, drag);
      if (patch === null) return null;
      return (project) => updateAnnotation(project, { annotationId: drag.annotationId, patch });
    }
  }
}

/** `scene` is the state before the drag, so moving back releases the pushed successors. */
export function computePreviewScene(
  scene: ChartScene,
  drag: Drag,
  selection: Selection,
): ChartScene {
  if (drag.type !== 'dates') return scene;
  const result = changeDates(scene.schedule.project, drag, selection);
  return result.ok ? { ...scene, schedule: computeSchedule(result.project) } : scene;
}

export function computeDragPreview(scene: ChartScene, drag: Drag): DragPreview | null {
  if (drag.type === 'annotation') {
    const annotation = getDraggedAnnotation(scene, drag);
    return annotation && { type: 'annotation', annotation };
  }
  const rowIndex = findRowIndex(scene, drag.taskId);
  if (rowIndex === null) return null;

  const { project } = scene.schedule;
  switch (drag.type) {
    case 'dates':
      return { type: 'dates', rowIndex, isMove: drag.edge === 'both' };
    case 'link': {
      const toTaskId = findLinkTargetId(scene, drag);
      if (toTaskId === null) return { type: 'link', rowIndex, targetRowIndex: null, error: null };
      const error = findLinkError(project, { fromTaskId: drag.taskId, toTaskId });
      return { type: 'link', rowIndex, targetRowIndex: drag.rowIndex, error };
    }
    case 'reorder':
      return { type: 'reorder', rowIndex, dropTarget: findDropTarget(scene, drag) };
  }
}
