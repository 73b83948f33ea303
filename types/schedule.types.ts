import type { EpochDay, Task } from './project.types';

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
