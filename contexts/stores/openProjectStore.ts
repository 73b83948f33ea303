import { renderThumbnail } from '@/core/chart/thumbnail';
import {
  canRedo,
  canUndo,
  createHistory,
  pushSnapshot,
  redoEdit,
  undoEdit,
  type UndoHistory,
} from '@/core/edits/history';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import {
  createViewState,
  getStoredViewState,
  hasSameStoredFields,
  pruneViewState,
} from '@/core/view/viewState';
import type { OpenProjectState, ProjectActions } from '@/types/openProject.types';
import type { EpochDay, ProjectDocument } from '@/types/project.types';
import type { Clock } from '@/types/services.types';
import type { ViewState } from '@/types/view.types';
import { createDebouncer } from '@/utils/createDebouncer';
import { createStore, type ReadonlyStore } from '@/utils/createStore';
import { getLocalDay } from '@/utils/localDay';

import type { LibraryStore } from './libraryStore';

const SAVE_TIMING = { delayMs: 500, maxDelayMs: 5000 };
const THUMBNAIL_TIMING = { delayMs: 10_000, maxDelayMs: 10_000 };

export interface OpenProjectStore extends ProjectActions, ReadonlyStore<OpenProjectState> {
  readonly getOpenProjectId: () => string | null;
  /** Renders an outdated thumbnail and saves every staged document, without waiting for timers. */
  readonly flushChanges: () => void;
}

interface EditingSession {
  document: ProjectDocument;
  history: UndoHistory;
}

export function createOpenProjectStore(library: LibraryStore, clock: Clock): OpenProjectStore {
  const store = createStore<OpenProjectState | null>(null);
  const saveDebouncer = createDebouncer(library.saveStagedDocuments, SAVE_TIMING);
  const thumbnailDebouncer = createDebouncer(updateThumbnail, THUMBNAIL_TIMING);
  let session: EditingSession | null = null;

  function getState(): OpenProjectState {
    const state = store.getState();
    if (state === null) throw new Error('No project has been opened: call openProject first.');
    return state;
  }

  function getOpenProjectId(): string | null {
    return session?.document.project.id ?? null;
  }

  function getToday(): EpochDay {
    return getLocalDay(clock.getTimestamp());
  }

  function updateDocument(patch: Partial<ProjectDocument>): void {
    if (!session) return;
    session.document = { ...session.document, ...patch };
    library.stageDocument(session.document);
    saveDebouncer.schedule();
  }

  function updateThumbnail(): void {
    updateDocument({ thumbnail: renderThumbnail(getState().schedule) });
  }

  function updateHistory(update: (history: UndoHistory) => UndoHistory): void {
    if (!session) return;
    const history = update(session.history);
    if (history === session.history) return;
    const project = history.present;
    const schedule = computeSchedule(project);
    session.history = history;
    updateDocument({ project, updatedAt: clock.getTimestamp() });
    thumbnailDebouncer.schedule();
    store.setState({
      project,
      schedule,
      viewState: pruneViewState(getState().viewState, schedule, getToday()),
      canUndo: canUndo(history),
      canRedo: canRedo(history),
    });
  }

  function updateViewState(patch: Partial<ViewState>): void {
    if (!session) return;
    const state = getState();
    let viewState = { ...state.viewState, ...patch };
    if (patch.selectedTaskIds) viewState = pruneViewState(viewState, state.schedule, getToday());
    if (!hasSameStoredFields(state.viewState, viewState)) {
      updateDocument({ viewState: getStoredViewState(viewState) });
    }
    store.setState({ ...state, viewState });
  }

  function flushChanges(): void {
    thumbnailDebouncer.flush();
    saveDebouncer.cancel();
    library.saveStagedDocuments();
  }

  function endSession(): void {
    session = null;
    thumbnailDebouncer.cancel();
    store.setState({ ...getState(), canUndo: false, canRedo: false });
  }

  function closeProject(): void {
    if (!session) return;
    flushChanges();
    endSession();
  }

  function openProject(projectId: string): boolean {
    if (projectId === getOpenProjectId()) return true;
    const result = library.readDocument(projectId);
    if (!result.ok || result.value.deletedAt !== null) return false;
    closeProject();
    const { project, viewState } = result.value;
    session = { document: result.value, history: createHistory(project) };
    store.setState({
      project,
      schedule: computeSchedule(project),
      viewState: createViewState(viewState),
      canUndo: false,
      canRedo: false,
    });
    return true;
  }

  /** The Resources tab leaves its project open, so the Library can delete an open project. */
  function endSessionIfDeleted(): void {
    if (!session) return;
    const entry = library.findEntry(session.document.project.id);
    if (!entry || (entry.status === 'readable' && entry.deletedAt !== null)) endSession();
  }

  library.subscribe(endSessionIfDeleted);

  return {
    subscribe: store.subscribe,
    getState,
    getOpenProjectId,
    openProject,
    closeProject,
    commitProject: (project) => updateHistory((history) => pushSnapshot(history, project)),
    undo: () => updateHistory(undoEdit),
    redo: () => updateHistory(redoEdit),
    updateViewState,
    flushChanges,
  };
}
