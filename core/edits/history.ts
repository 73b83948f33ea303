import type { Project } from '@/types/project.types';

export interface UndoHistory {
  /** The oldest snapshot is first. */
  readonly past: readonly Project[];
  readonly present: Project;
  /** The next snapshot to redo is first. */
  readonly future: readonly Project[];
}

export function createHistory(project: Project): UndoHistory {
  return { past: [], present: project, future: [] };
}

/** Adds one undo step and clears the redo list, unless `project` is already the present. */
export function pushSnapshot(history: UndoHistory, project: Project): UndoHistory {
  if (project === history.present) return history;
  return { past: [...history.past, history.present], present: project, future: [] };
}

export function canUndo(history: UndoHistory): boolean {
  return history.past.length > 0;
}

export function canRedo(history: UndoHistory): boolean {
  return history.future.length > 0;
}

export function undoEdit(history: UndoHistory): UndoHistory {
  if (!canUndo(history)) return history;
  const { past, present, future } = history;
  return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redoEdit(history: UndoHistory): UndoHistory {
  if (!canRedo(history)) return history;
  const { past, present, future } = history;
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}
