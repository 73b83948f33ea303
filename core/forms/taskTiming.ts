import {
  addWorkingDays,
  computeEndDate,
  countWorkingDays,
  snapForward,
} from '@/core/calendar/workCalendar';
import { DEFAULT_TASK_FIELDS } from '@/core/defaults';
import { saveTask } from '@/core/edits/saveTask';
import { findTaskDraft } from '@/core/edits/taskDraft';
import { LIMITS } from '@/core/limits';
import { areNested } from '@/core/outline/tree';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { findDrivingPredecessor } from '@/core/schedule/predecessors';
import { findScheduledTask } from '@/core/schedule/scheduledTask';
import type { EditResult } from '@/types/edit.types';
import type { TaskPreview, TaskTarget, TaskTiming } from '@/types/form.types';
import type { EpochDay, Project, TaskType } from '@/types/project.types';
import type { WorkCalendar } from '@/types/schedule.types';

/** The name of a previewed task, and the id of whatever a preview creates. It is never saved. */
const PREVIEW_ID = 'preview';

function applyTiming(project: Project, target: TaskTarget, timing: TaskTiming): EditResult {
  const { type, start, durationDays, predecessors } = timing;
  const savedDraft = target.taskId === null ? undefined : findTaskDraft(project, target.taskId);
  const draft = {
    fields: {
      ...DEFAULT_TASK_FIELDS,
      name: PREVIEW_ID,
      ...savedDraft?.fields,
      type,
      start,
      durationDays,
    },
    resourceIds: savedDraft?.resourceIds ?? [],
    newResourceNames: [],
    predecessors,
  };
  return saveTask(project, { ...target, draft, createId: () => PREVIEW_ID });
}

/** Schedules the task as saving `timing` would, so the form shows the dates that will result. */
export function previewTiming(
  project: Project,
  target: TaskTarget,
  timing: TaskTiming,
): TaskPreview {
  const result = applyTiming(project, target, timing);
  const schedule = computeSchedule(result.ok ? result.project : project);
  const scheduledTask = result.ok
    ? findScheduledTask(schedule, target.taskId ?? PREVIEW_ID)
    : undefined;
  const start = scheduledTask?.start ?? snapForward(schedule.calendar, timing.start);
  return {
    schedule,
    scheduledTask,
    start,
    end: scheduledTask?.end ?? computeEndDate(schedule.calendar, start, timing.durationDays),
    drivingTask: scheduledTask && findDrivingPredecessor(schedule, scheduledTask.taskIndex)?.task,
    error: result.ok ? undefined : result.error,
  };
}

/** Returns why the task does not start on `requestedStart`, or null if it does. */
export function findStartAdjustment(
  preview: TaskPreview,
  requestedStart: EpochDay,
): 'snapped' | 'constrained' | null {
  if (preview.start === requestedStart) return null;
  return preview.start === snapForward(preview.schedule.calendar, requestedStart)
    ? 'snapped'
    : 'constrained';
}

export function setType(timing: TaskTiming, type: TaskType): TaskTiming {
  return { ...timing, type, rejectedEnd: null };
}

export function setDuration(timing: TaskTiming, durationDays: number): TaskTiming {
  return { ...timing, durationDays, rejectedEnd: null };
}

function setDates(
  timing: TaskTiming,
  calendar: WorkCalendar,
  start: EpochDay,
  end: EpochDay,
): TaskTiming {
  const durationDays = countWorkingDays(calendar, { start, end });
  if (durationDays >= 1 && durationDays <= LIMITS.maxDurationDays) {
    return setDuration({ ...timing, start }, durationDays);
  }
  const error = durationDays === 0 ? 'endBeforeStart' : 'durationLimit';
  return { ...timing, start, rejectedEnd: { date: end, error } };
}

/** Keeps the duration, unless a rejected end becomes valid with the new `start`. */
export function setStart(timing: TaskTiming, preview: TaskPreview, start: EpochDay): TaskTiming {
  return timing.rejectedEnd
    ? setDates(timing, preview.schedule.calendar, start, timing.rejectedEnd.date)
    : { ...timing, start };
}

/** Derives the duration from `end`. An `end` on a non-working day snaps back. */
export function setEnd(timing: TaskTiming, preview: TaskPreview, end: EpochDay): TaskTiming {
  return setDates(timing, preview.schedule.calendar, preview.start, end);
}

/** A task that would close a loop is a candidate, so that choosing it explains the refusal. */
export function isPredecessorCandidate(
  timing: TaskTiming,
  { schedule, scheduledTask }: TaskPreview,
  taskIndex: number,
): boolean {
  if (!scheduledTask || taskIndex === scheduledTask.taskIndex) return false;
  const { id } = schedule.project.tasks[taskIndex];
  const isListed = timing.predecessors.some((predecessor) => predecessor.taskId === id);
  return !isListed && !areNested(schedule.outline, taskIndex, scheduledTask.taskIndex);
}

export function addPredecessor(timing: TaskTiming, taskId: string): TaskTiming {
  return { ...timing, predecessors: [...timing.predecessors, { taskId, lagDays: 0 }] };
}

export function removePredecessor(timing: TaskTiming, taskId: string): TaskTiming {
  return {
    ...timing,
    predecessors: timing.predecessors.filter((other) => other.taskId !== taskId),
  };
}

/**
 * Links only push, so a shorter lag alone would have no visible effect. If the predecessor sets
 * the start, the start therefore follows the change of `lagDays`.
 */
export function setLag(
  timing: TaskTiming,
  preview: TaskPreview,
  taskId: string,
  lagDays: number,
): TaskTiming {
  const current = timing.predecessors.find((predecessor) => predecessor.taskId === taskId);
  if (!current) return timing;
  const predecessors = timing.predecessors.map((other) =>
    other === current ? { taskId, lagDays } : other,
  );
  if (preview.drivingTask?.id !== taskId || lagDays >= current.lagDays)
    return { ...timing, predecessors };
  const start = addWorkingDays(preview.schedule.calendar, preview.start, lagDays - current.lagDays);
  return { ...timing, predecessors, start };
}
