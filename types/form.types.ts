import type { EditError, PredecessorDraft } from './edit.types';
import type { EpochDay, Task, TaskStyle, TaskType } from './project.types';
import type { Schedule, ScheduledTask } from './schedule.types';

/** The resources of one or more tasks while they are being edited. */
export interface AssignmentForm {
  /** Resources that every task has. Sorted, so that equal selections compare as equal. */
  readonly assignedIds: readonly string[];
  /** Resources that only some of the tasks have. Saving leaves their assignments unchanged. */
  readonly mixedIds: readonly string[];
  /** Resources that saving creates and assigns. */
  readonly newNames: readonly string[];
  /** The unsubmitted text of the name field. Saving treats it as submitted. */
  readonly pendingName: string;
}

/** The task that a form saves. */
export interface TaskTarget {
  /** Null for a new task. */
  readonly taskId: string | null;
  /** The previous sibling of a new task. */
  readonly belowTaskId?: string | null;
}

/** The inputs that affect the schedule. They are separate so that typing does not reschedule. */
export interface TaskTiming {
  readonly type: TaskType;
  /** As requested: before snapping and before the links apply. */
  readonly start: EpochDay;
  /** At least 1. A milestone ignores it, so switching the type back restores the duration. */
  readonly durationDays: number;
  /** A chosen end that gives no valid duration. It blocks saving. */
  readonly rejectedEnd: {
    readonly date: EpochDay;
    readonly error: 'endBeforeStart' | 'durationLimit';
  } | null;
  readonly predecessors: readonly PredecessorDraft[];
}

/** The result of scheduling a `TaskTiming`. */
export interface TaskPreview {
  /** The schedule of the unchanged project if there is an `error`. */
  readonly schedule: Schedule;
  /** Undefined if there is an `error`. */
  readonly scheduledTask: ScheduledTask | undefined;
  readonly start: EpochDay;
  readonly end: EpochDay;
  /** The predecessor that sets the start. */
  readonly drivingTask: Task | undefined;
  readonly error: EditError | undefined;
}

export interface TaskForm extends Pick<
  Task,
  'name' | 'percentDone' | 'priority' | 'deadline' | 'notes' | 'customText'
> {
  readonly timing: TaskTiming;
  readonly assignments: AssignmentForm;
  readonly style: TaskStyle;
  readonly customIntText: string;
  readonly customFloatText: string;
}

export type TaskFormField = 'name' | 'dates' | 'customInt' | 'customFloat';
