import { createTaskMatcher, EMPTY_FILTER, isFilterActive } from '@/core/outline/filter';
import { getTaskIndices } from '@/core/outline/selection';
import { includeAncestors, NO_INDEX } from '@/core/outline/tree';
import type { OpenProjectState } from '@/types/openProject.types';
import type { EpochDay } from '@/types/project.types';
import type { Schedule } from '@/types/schedule.types';
import type { TaskFilter, ViewState } from '@/types/view.types';

import { EMPTY_SELECTION } from './selection';

type ChartState = Pick<OpenProjectState, 'schedule' | 'viewState'>;

export function findMatchingIndices(
  schedule: Schedule,
  filter: TaskFilter,
  today: EpochDay,
): number[] {
  return [...schedule.project.tasks.keys()].filter(createTaskMatcher(schedule, filter, today));
}

/**
 * Returns the tasks for Select all. A command on a parent affects its whole subtree, so a parent is
 * left out if the filter hides any of its descendants.
 */
export function getSelectableTaskIds(
  { schedule, viewState }: ChartState,
  today: EpochDay,
): string[] {
  const { project, outline } = schedule;
  const matchesFilter = createTaskMatcher(schedule, viewState.filter, today);
  const isSelectable = project.tasks.map((_task, taskIndex) => matchesFilter(taskIndex));
  for (let taskIndex = outline.taskCount - 1; taskIndex >= 0; taskIndex--) {
    const parentIndex = outline.parentIndices[taskIndex];
    if (!isSelectable[taskIndex] && parentIndex !== NO_INDEX) isSelectable[parentIndex] = false;
  }
  return project.tasks.filter((_task, index) => isSelectable[index]).map((task) => task.id);
}

/** Returns `collapsedTaskIds` without the ancestors of `taskIndices`; the same set if it has none. */
function expandAncestors(
  { schedule, viewState }: ChartState,
  taskIndices: readonly number[],
): ReadonlySet<string> {
  const { outline, project } = schedule;
  const parentIndices = taskIndices.map((taskIndex) => outline.parentIndices[taskIndex]);
  const collapsedIds = new Set(viewState.collapsedTaskIds);
  for (const index of includeAncestors(outline, parentIndices)) {
    collapsedIds.delete(project.tasks[index].id);
  }
  return collapsedIds.size < viewState.collapsedTaskIds.size
    ? collapsedIds
    : viewState.collapsedTaskIds;
}

/** Returns the view state that gives each of `taskIds` a row of its own. */
export function computeRevealPatch(
  state: ChartState,
  taskIds: readonly string[],
  today: EpochDay,
): Pick<ViewState, 'filter' | 'collapsedTaskIds'> {
  const { schedule, viewState } = state;
  const taskIndices = getTaskIndices(schedule.outline, taskIds);
  const matchesFilter = createTaskMatcher(schedule, viewState.filter, today);
  return {
    filter: taskIndices.every(matchesFilter) ? viewState.filter : EMPTY_FILTER,
    collapsedTaskIds: expandAncestors(state, taskIndices),
  };
}

/** An active `filter` expands the groups of its matches and clears the selection, which it may hide. */
export function computeFilterPatch(
  state: ChartState,
  filter: TaskFilter,
  today: EpochDay,
): Partial<ViewState> {
  if (!isFilterActive(filter)) return { filter };
  const collapsedTaskIds = expandAncestors(
    state,
    findMatchingIndices(state.schedule, filter, today),
  );
  return { ...EMPTY_SELECTION, filter, collapsedTaskIds };
}
