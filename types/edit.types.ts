import type { Project, Task } from './project.types';
import type { StructureViolation } from './schedule.types';

/** The reason for a refused edit. Each value is a key of `edit.errors` in the locale files. */
export type EditError =
  | StructureViolation
  | 'dateLimit'
  | 'durationLimit'
  | 'selfLink'
  | 'nestedLink'
  | 'duplicateLink'
  | 'parentReadOnly'
  | 'emptyName'
  | 'duplicateResourceName'
  | 'noWorkingWeekday'
  | 'invalidValue'
  | 'notFound';

export type EditWarning =
  | {
      /** A move stopped at the earliest date that a link allows. */
      readonly kind: 'startConstrained';
      readonly taskName: string;
      readonly predecessorName: string;
      readonly linkId: string;
      readonly lagDays: number;
    }
  | {
      /** Links were removed because they joined a task to its new ancestor. */
      readonly kind: 'linksRemoved';
      readonly linkCount: number;
    };

export interface EditSuccess {
  readonly ok: true;
  /** The input project itself if the edit changed nothing. */
  readonly project: Project;
  readonly warnings: readonly EditWarning[];
  /** In outline order. */
  readonly createdTaskIds: readonly string[];
}

export interface EditFailure {
  readonly ok: false;
  readonly error: EditError;
}

export type EditResult = EditSuccess | EditFailure;
export type Edit = (project: Project) => EditResult;

/** The order is irrelevant, and unknown ids are ignored. */
export type TaskIds = ReadonlySet<string> | readonly string[];

export type DropPosition = 'before' | 'after' | 'firstChild';

export type EditableTaskFields = Omit<Task, 'id' | 'parentId' | 'baselineStart' | 'baselineEnd'>;

export interface PredecessorDraft {
  readonly taskId: string;
  readonly lagDays: number;
}

/** Everything that the Task Editor saves as one edit. */
export interface TaskDraft {
  readonly fields: EditableTaskFields;
  readonly resourceIds: readonly string[];
  /** People to assign by name. A name that the project lacks creates a resource. */
  readonly newResourceNames: readonly string[];
  readonly predecessors: readonly PredecessorDraft[];
}

/** Self-contained tasks to insert. Ids are local to the fragment, and roots have no parent. */
export type TaskFragment = Pick<Project, 'tasks' | 'links' | 'resources' | 'assignments'>;
