import { countWorkingDays } from '@/core/calendar/workCalendar';
import { LIMITS } from '@/core/limits';
import { getLeafIndices } from '@/core/outline/selection';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { findScheduledTask } from '@/core/schedule/scheduledTask';
import type { EditResult, TaskIds } from '@/types/edit.types';
import type { EpochDay, Project } from '@/types/project.types';

import { applyChanges, applyChangesAndCascade, rejectEdit } from './editResult';
import { constrainShift, constrainStart } from './startConstraints';
import { shiftTaskStart, updateTasks } from './taskList';

/** Moves a leaf to the first legal working day on or after `start`. */
export function moveTask(project: Project, args: { taskId: string; start: EpochDay }): EditResult {
  if (!Number.isInteger(args.start)) return rejectEdit('invalidValue');
  const schedule = computeSchedule(project);
  const current = findScheduledTask(schedule, args.taskId);
  if (!current) return rejectEdit('notFound');
  if (current.isParent) return rejectEdit('parentReadOnly');

  const { start, warnings } = constrainStart(schedule, current.taskIndex, args.start);
  if (start === current.start) return applyChanges(project, {}, { warnings });
  const tasks = updateTasks(project.tasks, [current.taskIndex], (task) => ({ ...task, start }));
  return applyChangesAndCascade(project, { tasks }, { warnings });
}

/**
 * Moves one edge of a leaf to the inclusive `date` and keeps the other. A start snaps forward and
 * an end snaps back. The task keeps at least one day, and a milestone does not change.
 */
export function resizeTask(
  project: Project,
  { taskId, edge, date }: { taskId: string; edge: 'start' | 'end'; date: EpochDay },
): EditResult {
  if (!Number.isInteger(date)) return rejectEdit('invalidValue');
  const schedule = computeSchedule(project);
  const current = findScheduledTask(schedule, taskId);
  if (!current) return rejectEdit('notFound');
  if (current.isParent) return rejectEdit('parentReadOnly');
  if (current.task.type === 'milestone') return applyChanges(project, {});

  const requestedStart = edge === 'start' ? Math.min(date, current.end) : current.start;
  const end = edge === 'end' ? Math.max(date, current.start) : current.end;
  const { start, warnings } = constrainStart(schedule, current.taskIndex, requestedStart);
  const durationDays = countWorkingDays(schedule.calendar, { start, end });
  if (durationDays > LIMITS.maxDurationDays) return rejectEdit('durationLimit');

  const resizedTask = { ...current.task, start, durationDays };
  const tasks = updateTasks(project.tasks, [current.taskIndex], () => resizedTask);
  return applyChangesAndCascade(project, { tasks }, { warnings });
}

/** Moves the tasks and their descendants as one block by the signed working `dayCount`. */
export function shiftTasks(
  project: Project,
  args: { taskIds: TaskIds; dayCount: number },
): EditResult {
  if (!Number.isSafeInteger(args.dayCount)) return rejectEdit('invalidValue');
  const schedule = computeSchedule(project);
  const leafIndices = getLeafIndices(schedule.outline, args.taskIds);
  const { dayCount, warnings } = constrainShift(schedule, leafIndices, args.dayCount);
  if (dayCount === 0) return applyChanges(project, {}, { warnings });

  const tasks = updateTasks(project.tasks, leafIndices, (task) =>
    shiftTaskStart(schedule.calendar, task, dayCount),
  );
  const shiftedIndices = new Set(leafIndices);
  return applyChangesAndCascade(project, { tasks }, { warnings, shiftedIndices });
}
