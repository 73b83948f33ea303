import { getRootIndices, getSubtreeIndices } from '@/core/outline/selection';
import { getChildIndices, NO_INDEX } from '@/core/outline/tree';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import type { EditResult, TaskIds } from '@/types/edit.types';
import type { Project } from '@/types/project.types';

import { applyChangesAndCascade } from './editResult';
import { reuseIfEqual } from './equality';
import { convertParentToLeaf, updateTasks } from './taskList';

/** Counts the tasks and their descendants, which is what `deleteTasks` removes. */
export function countDeletedTasks(project: Project, taskIds: TaskIds): number {
  return getSubtreeIndices(computeSchedule(project).outline, taskIds).length;
}

/** Deletes the tasks with their descendants, links, assignments and anchored annotations. */
export function deleteTasks(project: Project, { taskIds }: { taskIds: TaskIds }): EditResult {
  const schedule = computeSchedule(project);
  const { outline, graph } = schedule;
  const deletedIndices = getSubtreeIndices(outline, taskIds);
  const deletedIds = new Set(deletedIndices.map((taskIndex) => project.tasks[taskIndex].id));
  const isKept = new Array<boolean>(outline.taskCount).fill(true);
  for (const taskIndex of deletedIndices) isKept[taskIndex] = false;

  const parentIndices = getRootIndices(outline, taskIds).map((root) => outline.parentIndices[root]);
  const emptiedIndices = [...new Set(parentIndices)].filter(
    (parent) =>
      parent !== NO_INDEX && !getChildIndices(outline, parent).some((child) => isKept[child]),
  );
  const tasks = updateTasks(project.tasks, emptiedIndices, (_task, taskIndex) =>
    convertParentToLeaf(schedule, taskIndex),
  ).filter((_task, taskIndex) => isKept[taskIndex]);
  const links = project.links.filter(
    (_link, index) => isKept[graph.fromIndices[index]] && isKept[graph.toIndices[index]],
  );

  function removeAttachedItems<Item extends { taskId: string | null }>(
    items: readonly Item[],
  ): readonly Item[] {
    const keptItems = items.filter(({ taskId }) => taskId === null || !deletedIds.has(taskId));
    return reuseIfEqual(items, keptItems);
  }

  return applyChangesAndCascade(project, {
    tasks,
    links: reuseIfEqual(project.links, links),
    assignments: removeAttachedItems(project.assignments),
    annotations: removeAttachedItems(project.annotations),
  });
}
