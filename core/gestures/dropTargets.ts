import { hasChildren, isAncestor, NO_INDEX } from '@/core/outline/tree';
import type { DragOfType, DropTarget } from '@/types/canvas.types';
import type { ChartScene } from '@/types/chart.types';

type RowContext = Pick<ChartScene, 'schedule' | 'rows'>;

/** Returns the row of a task or of its collapsed group, or null if it is filtered out or unknown. */
export function findRowIndex({ schedule, rows }: RowContext, taskId: string): number | null {
  const taskIndex = schedule.outline.taskIndexById.get(taskId);
  const rowIndex = taskIndex === undefined ? NO_INDEX : rows.rowIndexByTaskIndex[taskIndex];
  return rowIndex === NO_INDEX ? null : rowIndex;
}

/** The whole row accepts a link, so that a task whose bar is off screen can be a successor. */
export function findLinkTargetId(
  { schedule, rows }: RowContext,
  { taskId, rowIndex }: DragOfType<'link'>,
): string | null {
  if (rowIndex < 0 || rowIndex >= rows.items.length) return null;
  const { taskIndex, isDimmed } = rows.items[rowIndex];
  const { id } = schedule.project.tasks[taskIndex];
  return isDimmed || id === taskId ? null : id;
}

function locateGap(
  { schedule: { outline }, rows }: RowContext,
  { rowIndex, isInLowerHalf }: DragOfType<'reorder'>,
): Pick<DropTarget, 'position' | 'gapIndex'> & { taskIndex: number } {
  const rowCount = rows.items.length;
  if (rowIndex < 0) return { taskIndex: rows.items[0].taskIndex, position: 'before', gapIndex: 0 };
  if (rowIndex >= rowCount) {
    let { taskIndex } = rows.items[rowCount - 1];
    while (outline.depths[taskIndex] > 0) taskIndex = outline.parentIndices[taskIndex];
    return { taskIndex, position: 'after', gapIndex: rowCount };
  }
  const { taskIndex, isCollapsed } = rows.items[rowIndex];
  if (!isInLowerHalf) return { taskIndex, position: 'before', gapIndex: rowIndex };
  const isExpandedGroup = hasChildren(outline, taskIndex) && !isCollapsed;
  return { taskIndex, position: isExpandedGroup ? 'firstChild' : 'after', gapIndex: rowIndex + 1 };
}

/** Returns where a dragged row would be inserted, or null over the row and its descendants. */
export function findDropTarget(
  context: RowContext,
  drag: DragOfType<'reorder'>,
): DropTarget | null {
  const { outline, project } = context.schedule;
  const draggedIndex = outline.taskIndexById.get(drag.taskId);
  if (draggedIndex === undefined || context.rows.items.length === 0) return null;

  const { taskIndex, position, gapIndex } = locateGap(context, drag);
  if (taskIndex === draggedIndex || isAncestor(outline, draggedIndex, taskIndex)) return null;
  const depth = outline.depths[taskIndex] + (position === 'firstChild' ? 1 : 0);
  return { targetTaskId: project.tasks[taskIndex].id, position, gapIndex, depth };
}
