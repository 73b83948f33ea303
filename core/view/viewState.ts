import { createTaskMatcher, EMPTY_FILTER } from '@/core/outline/filter';
import type { EpochDay, StoredViewState } from '@/types/project.types';
import type { Schedule } from '@/types/schedule.types';
import type { ViewState } from '@/types/view.types';

export function createViewState(storedViewState: StoredViewState): ViewState {
  return {
    ...storedViewState,
    selectedTaskIds: new Set(),
    selectedAnnotationId: null,
    selectionMode: 'single',
    filter: EMPTY_FILTER,
    sortKey: 'outline',
  };
}

export function getStoredViewState(viewState: ViewState): StoredViewState {
  const { dayWidth, collapsedTaskIds, showCriticalPath, showBaseline } = viewState;
  return { dayWidth, collapsedTaskIds, showCriticalPath, showBaseline };
}

export function hasSameStoredFields(first: ViewState, second: ViewState): boolean {
  const fields = Object.keys(getStoredViewState(first)) as (keyof StoredViewState)[];
  return fields.every((field) => first[field] === second[field]);
}

function isDanglingId(id: string | null, records: readonly { id: string }[]): boolean {
  return id !== null && !records.some((record) => record.id === id);
}

/**
 * Removes the ids that no longer exist, and deselects the tasks that the filter hides, so that no
 * command acts on them. Collapsed ids stay, so that undoing a deletion restores a collapsed group.
 */
export function pruneViewState(
  viewState: ViewState,
  schedule: Schedule,
  today: EpochDay,
): ViewState {
  const { project, outline } = schedule;
  let result = viewState;
  if (isDanglingId(viewState.selectedAnnotationId, project.annotations)) {
    result = { ...result, selectedAnnotationId: null };
  }
  if (isDanglingId(viewState.filter.resourceId, project.resources)) {
    result = { ...result, filter: { ...viewState.filter, resourceId: null } };
  }

  const matchesFilter = createTaskMatcher(schedule, result.filter, today);
  const taskIds = [...viewState.selectedTaskIds].filter((id) => {
    const taskIndex = outline.taskIndexById.get(id);
    return taskIndex !== undefined && matchesFilter(taskIndex);
  });
  if (taskIds.length === viewState.selectedTaskIds.size) return result;
  const selectionMode = taskIds.length === 0 ? 'single' : viewState.selectionMode;
  return { ...result, selectedTaskIds: new Set(taskIds), selectionMode };
}
