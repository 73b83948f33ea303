import { useRef, useState } from 'react';

import { addTask } from '@/core/edits/saveTask';
import { getRootIndices } from '@/core/outline/selection';
import { EMPTY_SELECTION } from '@/core/view/selection';
import { useApplyEdit } from '@/hooks/useApplyEdit';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import type { TaskType } from '@/types/project.types';

interface QuickEntryDraft {
  readonly name: string;
  readonly type: TaskType;
  readonly linkToPrevious: boolean;
}

export interface QuickEntryController {
  readonly isOpen: boolean;
  readonly draft: QuickEntryDraft;
  /** Whether closing would lose typed text. */
  readonly isDirty: boolean;
  readonly openEntry: (type: TaskType) => void;
  readonly closeEntry: () => void;
  readonly updateDraft: (patch: Partial<QuickEntryDraft>) => void;
  /** Adds the task and empties the field. Returns false if the edit was refused. */
  readonly submitDraft: () => boolean;
  /** Passes the draft to the Task Editor. */
  readonly openDetails: () => void;
}

/** `linkToPrevious` keeps its value while the project is open, so a later milestone joins the chain. */
export function useQuickEntry(
  revealTasks: (taskIds: readonly string[]) => void,
): QuickEntryController {
  const { createId } = useServices();
  const { getState, updateViewState } = useProjectActions();
  const navigation = useRootNavigation();
  const applyEdit = useApplyEdit();
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState<QuickEntryDraft>({
    name: '',
    type: 'task',
    linkToPrevious: false,
  });
  // Every insertion point since the entry opened, because an undo can remove the latest ones.
  const anchorIdsRef = useRef<readonly string[]>([]);

  function updateDraft(patch: Partial<QuickEntryDraft>): void {
    setDraft((current) => ({ ...current, ...patch }));
  }

  function openEntry(type: TaskType): void {
    anchorIdsRef.current = [];
    updateDraft({ type });
    setIsOpen(true);
    if (getState().viewState.selectionMode === 'link') updateViewState({ selectionMode: 'single' });
  }

  function closeEntry(): void {
    updateDraft({ name: '' });
    setIsOpen(false);
  }

  /** The new task goes below the selection, else below the previous new task, else at the end. */
  function findAnchorId(): string | null {
    const { project, schedule, viewState } = getState();
    const selectedIndex = getRootIndices(schedule.outline, viewState.selectedTaskIds).pop();
    if (selectedIndex !== undefined) return project.tasks[selectedIndex].id;
    return anchorIdsRef.current.findLast((id) => schedule.outline.taskIndexById.has(id)) ?? null;
  }

  function submitDraft(): boolean {
    const belowTaskId = findAnchorId();
    const result = applyEdit((project) => addTask(project, { ...draft, belowTaskId, createId }));
    if (!result.ok) return false;
    anchorIdsRef.current = anchorIdsRef.current.concat(belowTaskId ?? [], result.createdTaskIds);
    updateDraft({ name: '' });
    updateViewState(EMPTY_SELECTION);
    revealTasks(result.createdTaskIds);
    return true;
  }

  function openDetails(): void {
    const { name, type, linkToPrevious } = draft;
    closeEntry();
    navigation.navigate('TaskEditor', {
      draftName: name.trim(),
      type,
      linkToPrevious,
      belowTaskId: findAnchorId(),
    });
  }

  const isDirty = draft.name.trim() !== '';
  return { isOpen, draft, isDirty, openEntry, closeEntry, updateDraft, submitDraft, openDetails };
}
