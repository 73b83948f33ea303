import { removeItems } from '@/core/arrays';
import { getRootIndices, getSubtreeIndices } from '@/core/outline/selection';
import { getChildIndices, NO_INDEX } from '@/core/outline/tree';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { listAttachedLinkIndices } from '@/core/schedule/dependencyGraph';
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

  const parentIndices = getRootIndices(outline, taskIds).map((root) => outline.parentIndices[root]);
  const emptiedIndices = [...new Set(parentIndices)].filter(
    (parent) =>
      parent !== NO_INDEX &&
      getChildIndices(outline, parent).every((child) => deletedIds.has(project.tasks[child].id)),
  );
  const tasks = updateTasks(project.tasks, emptiedIndices, (_task, taskIndex) =>
    convertParentToLeaf(schedule, taskIndex),
  );
  const linkIndices = deletedIndices.flatMap((index) => listAttachedLinkIndices(graph, index));

  function removeAttachedItems<Item extends { taskId: string | null }>(
    items: readonly Item[],
  ): readonly Item[] {
    const keptItems = items.filter(({ taskId }) => taskId === null || !deletedIds.has(taskId));
    return reuseIfEqual(items, keptItems);
  }

  return applyChangesAndCascade(project, {
    tasks: removeItems(tasks, deletedIndices),
    links: removeItems(project.links, linkIndices),
    assignments: removeAttachedItems(project.assignments),
    annotations: removeAttachedItems(project.annotations),
  });
}
