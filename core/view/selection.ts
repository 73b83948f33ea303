import type { Selection } from '@/types/canvas.types';

export const EMPTY_SELECTION: Selection = {
  selectedTaskIds: new Set(),
  selectedAnnotationId: null,
  selectionMode: 'single',
};

export function toggleId(ids: ReadonlySet<string>, id: string): Set<string> {
  const nextIds = new Set(ids);
  if (!nextIds.delete(id)) nextIds.add(id);
  return nextIds;
}

export function selectTask(taskId: string): Selection {
  return { ...EMPTY_SELECTION, selectedTaskIds: new Set([taskId]) };
}

export function createSelection(taskIds: readonly string[]): Selection {
  return {
    selectedTaskIds: new Set(taskIds),
    selectedAnnotationId: null,
    selectionMode: taskIds.length > 1 ? 'multiple' : 'single',
  };
}

export function selectAnnotation(annotationId: string): Selection {
  return { ...EMPTY_SELECTION, selectedAnnotationId: annotationId };
}

export function extendSelection(selection: Selection, taskId: string): Selection {
  const selectedTaskIds = new Set(selection.selectedTaskIds).add(taskId);
  return { ...EMPTY_SELECTION, selectedTaskIds, selectionMode: 'multiple' };
}

/** Deselecting the last task ends multi-select. */
export function toggleTaskSelection(selection: Selection, taskId: string): Selection {
  const selectedTaskIds = toggleId(selection.selectedTaskIds, taskId);
  if (selectedTaskIds.size === 0) return EMPTY_SELECTION;
  return { ...EMPTY_SELECTION, selectedTaskIds, selectionMode: 'multiple' };
}

/** Returns the task that shows resize and link handles, which is the only one in `single` mode. */
export function getHandleTaskId({ selectedTaskIds, selectionMode }: Selection): string | null {
  if (selectionMode !== 'single' || selectedTaskIds.size !== 1) return null;
  const [taskId] = selectedTaskIds;
  return taskId;
}
