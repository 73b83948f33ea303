import type { Project } from './project.types';
import type { Schedule } from './schedule.types';
import type { ViewState } from './view.types';

export interface OpenProjectState {
  readonly project: Project;
  readonly schedule: Schedule;
  readonly viewState: ViewState;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
}

/** After `closeProject`, the state stays readable for exiting screens and changes are ignored. */
export interface ProjectActions {
  /** Closes any other project. Returns false, and closes none, for an unreadable or deleted one. */
  readonly openProject: (projectId: string) => boolean;
  /** Saves synchronously and clears the undo history. */
  readonly closeProject: () => void;
  readonly getState: () => OpenProjectState;
  /** Adds one undo step, unless `project` is the current snapshot. */
  readonly commitProject: (project: Project) => void;
  readonly undo: () => void;
  readonly redo: () => void;
  readonly updateViewState: (patch: Partial<ViewState>) => void;
}
