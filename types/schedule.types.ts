import type { DateRange, EpochDay, Link, Project, Task } from './project.types';

export const TASK_STATUSES = ['notStarted', 'inProgress', 'done', 'overdue'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];

/** A task with its computed values. For a parent, the values are rolled up from its children. */
export interface ScheduledTask {
  readonly task: Task;
  /** Index into `Project.tasks`. */
  readonly taskIndex: number;
  readonly wbs: string;
  /** 0 for a top-level task. */
  readonly depth: number;
  readonly isParent: boolean;
  readonly start: EpochDay;
  /** Inclusive. Equal to `start` for a milestone. */
  readonly end: EpochDay;
  readonly durationDays: number;
  readonly percentDone: number;
  readonly slackDays: number;
  readonly isCritical: boolean;
}

/** The number of working days between the first supported date and a date. */
export type WorkdayIndex = number;

/** Lookup tables between dates and working-day indices, for all supported years. */
export interface WorkCalendar {
  /** Indexed by calendar days since the first supported date. */
  readonly workdayIndexByOffset: Int32Array;
  /** The `EpochDay` of each `WorkdayIndex` below `workdayCount`. */
  readonly workdays: Int32Array;
  readonly workdayCount: number;
}

/** The task hierarchy. Each array is indexed like `Project.tasks`. */
export interface Outline {
  readonly taskCount: number;
  readonly taskIndexById: ReadonlyMap<string, number>;
  /** `NO_INDEX` for a top-level task. */
  readonly parentIndices: Int32Array;
  /** The index after the last descendant. */
  readonly subtreeEnds: Int32Array;
  readonly depths: Int32Array;
  /** The position among the siblings, from 1. */
  readonly siblingNumbers: Int32Array;
}

/** One linked list of link indices per task. Each list ends with `NO_INDEX`. */
export interface LinkLists {
  /** Indexed like `Project.tasks`. */
  readonly first: Int32Array;
  /** Indexed like `Project.links`. */
  readonly next: Int32Array;
}

/** The links of a project, resolved to task indices. */
export interface DependencyGraph {
  readonly outline: Outline;
  /** The task index of the predecessor of each link. */
  readonly fromIndices: Int32Array;
  /** The task index of the successor of each link. */
  readonly toIndices: Int32Array;
  readonly lags: Int32Array;
  readonly outgoing: LinkLists;
  readonly incoming: LinkLists;
  /** The nodes in topological order, unless `hasLoop` is true. */
  readonly nodeOrder: Int32Array;
  readonly hasLoop: boolean;
}

/** A `WorkdayIndex` per task, indexed like `Project.tasks`. Parents hold rolled-up values. */
export interface TaskTimes {
  readonly starts: Int32Array;
  /** Exclusive, and equal to the start for a milestone. Links and slack use this value. */
  readonly finishes: Int32Array;
  /** Inclusive, and equal to the start for a milestone. This is the displayed end. */
  readonly ends: Int32Array;
}

/** Everything that is computed from one project snapshot. Read tasks with `getScheduledTask`. */
export interface Schedule {
  readonly project: Project;
  readonly calendar: WorkCalendar;
  readonly outline: Outline;
  readonly graph: DependencyGraph;
  readonly times: TaskTimes;
  readonly slackByTask: Int32Array;
  readonly percentDoneByTask: Uint8Array;
  /** From the earliest start to the latest end. Both are `project.startDate` without tasks. */
  readonly range: DateRange;
  readonly percentDone: number;
}

export interface Predecessor {
  readonly link: Link;
  readonly task: Task;
  /** Index of `task` in `Project.tasks`. */
  readonly taskIndex: number;
}

export type StructureViolation =
  'taskLimit' | 'linkLimit' | 'depthLimit' | 'milestoneParent' | 'loop';

export type ProjectViolation =
  StructureViolation | 'duplicateId' | 'outlineOrder' | 'unresolvedReference' | 'dateLimit';
