import { NO_INDEX } from '@/core/outline/tree';
import { getPredecessors } from '@/core/schedule/predecessors';
import type { OpenProjectState } from '@/types/openProject.types';
import type { Annotation } from '@/types/project.types';

import type { Command } from './command.types';

export function isCommandEnabled(command: Command, state: OpenProjectState): boolean {
  return command.isEnabled?.(state) ?? true;
}

export function isSorted({ viewState }: OpenProjectState): boolean {
  return viewState.sortKey !== 'outline';
}

export function isBlockedBySort(command: Command, state: OpenProjectState): boolean {
  return command.requiresOutlineOrder === true && isSorted(state);
}

export function hasTasks({ project }: OpenProjectState): boolean {
  return project.tasks.length > 0;
}

/** In a flat list, and only there, the last task is sibling number `taskCount`. */
export function hasGroups({ schedule }: OpenProjectState): boolean {
  const { siblingNumbers, taskCount } = schedule.outline;
  return taskCount > 0 && siblingNumbers[taskCount - 1] < taskCount;
}

export function hasSelectedTasks({ viewState }: OpenProjectState): boolean {
  return viewState.selectedTaskIds.size > 0;
}

export function findSelectedAnnotation({
  project,
  viewState,
}: OpenProjectState): Annotation | undefined {
  return project.annotations.find(({ id }) => id === viewState.selectedAnnotationId);
}

export function hasSelection(state: OpenProjectState): boolean {
  return hasSelectedTasks(state) || state.viewState.selectedAnnotationId !== null;
}

/** Also true in multi-select mode before the first task is tapped. */
export function isSelecting(state: OpenProjectState): boolean {
  return hasSelection(state) || state.viewState.selectionMode !== 'single';
}

export function hasLinkedSelection({ schedule, viewState }: OpenProjectState): boolean {
  return [...viewState.selectedTaskIds].some((taskId) => {
    const taskIndex = schedule.outline.taskIndexById.get(taskId);
    if (taskIndex === undefined) return false;
    const hasSuccessor = schedule.graph.outgoing.first[taskIndex] !== NO_INDEX;
    return hasSuccessor || getPredecessors(schedule, taskIndex).length > 0;
  });
}
