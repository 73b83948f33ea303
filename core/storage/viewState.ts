import { EMPTY_FILTER } from '@/core/outline/filter';
import type { StoredViewState } from '@/types/project.types';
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
 * Removes selected tasks, the selected annotation and the filtered resource where they no longer
 * exist. Collapsed ids stay, so that undoing a deletion restores a collapsed group as it was.
 */
export function pruneViewState(viewState: ViewState, { project, outline }: Schedule): ViewState {
  let result = viewState;
  const taskIds = [...viewState.selectedTaskIds].filter((id) => outline.taskIndexById.has(id));
  if (taskIds.length < viewState.selectedTaskIds.size) {
    const selectionMode = taskIds.length === 0 ? 'single' : viewState.selectionMode;
    result = { ...result, selectedTaskIds: new Set(taskIds), selectionMode };
  }
  if (isDanglingId(viewState.selectedAnnotationId, project.annotations)) {
    result = { ...result, selectedAnnotationId: null };
  }
  if (isDanglingId(viewState.filter.resourceId, project.resources)) {
    result = { ...result, filter: { ...viewState.filter, resourceId: null } };
  }
  return result;
}
