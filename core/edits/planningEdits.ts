import { addWorkingDays } from '@/core/calendar/workCalendar';
import { getSubtreeIndices } from '@/core/outline/selection';
import { includeAncestors } from '@/core/outline/tree';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { filterLeafIndices, getTaskRange } from '@/core/schedule/scheduledTask';
import { isTaskOverdue } from '@/core/schedule/status';
import type { EditResult, TaskIds } from '@/types/edit.types';
import type { EpochDay, Project } from '@/types/project.types';
import type { Schedule } from '@/types/schedule.types';

import { applyChanges, applyChangesAndCascade } from './editResult';
import { updateTasks } from './taskList';

export interface ReschedulePreview {
  /** The leaves that are overdue or should have begun. */
  readonly lateTaskCount: number;
  /** The late leaves and the leaves that they push; 0 if the edit would be refused. */
  readonly movedTaskCount: number;
  readonly currentEnd: EpochDay;
  readonly newEnd: EpochDay;
}

/** A parent is started if any leaf is. Its own percent would miss a finished milestone. */
function findStartedIndices(schedule: Schedule): Set<number> {
  const { outline, percentDoneByTask } = schedule;
  const startedLeafIndices = filterLeafIndices(schedule, (index) => percentDoneByTask[index] > 0);
  return includeAncestors(outline, startedLeafIndices);
}

/**
 * Pulls each unstarted task that has a predecessor to its earliest start. An unstarted, linked
 * group moves as a block. Empty `taskIds` means all tasks.
 */
export function closeGaps(project: Project, { taskIds }: { taskIds: TaskIds }): EditResult {
  const schedule = computeSchedule(project);
  const linkedIndices = new Set(schedule.graph.toIndices);
  const startedIndices = findStartedIndices(schedule);
  const selectedIndices = getSubtreeIndices(schedule.outline, taskIds);
  const pulledIndices = (selectedIndices.length > 0 ? selectedIndices : [...linkedIndices]).filter(
    (taskIndex) => linkedIndices.has(taskIndex) && !startedIndices.has(taskIndex),
  );
  return applyChangesAndCascade(project, {}, { pulledIndices: new Set(pulledIndices) });
}

function findLateIndices(schedule: Schedule, today: EpochDay): number[] {
  return filterLeafIndices(schedule, (taskIndex) => {
    const { start, percentDone } = schedule.project.tasks[taskIndex];
    return percentDone === 0 ? start < today : isTaskOverdue(schedule, taskIndex, today);
  });
}

/** Moves each late task until its remaining days, rounded up, begin `today`. */
export function rescheduleTasks(project: Project, { today }: { today: EpochDay }): EditResult {
  const schedule = computeSchedule(project);
  const tasks = updateTasks(project.tasks, findLateIndices(schedule, today), (task) => {
    const completedDays = Math.floor((task.durationDays * task.percentDone) / 100);
    return { ...task, start: addWorkingDays(schedule.calendar, today, -completedDays) };
  });
  return applyChangesAndCascade(project, { tasks });
}

export function previewReschedule(project: Project, today: EpochDay): ReschedulePreview {
  const schedule = computeSchedule(project);
  const result = rescheduleTasks(project, { today });
  const rescheduled = result.ok ? result.project : project;
  const movedTasks = rescheduled.tasks.filter(
    (task, taskIndex) => task.start !== project.tasks[taskIndex].start,
  );
  return {
    lateTaskCount: findLateIndices(schedule, today).length,
    movedTaskCount: movedTasks.length,
    currentEnd: schedule.range.end,
    newEnd: computeSchedule(rescheduled).range.end,
  };
}

/** Stores the current dates of every task, parents included, in place of any earlier baseline. */
export function saveBaseline(project: Project): EditResult {
  const schedule = computeSchedule(project);
  const tasks = project.tasks.map((task, taskIndex) => {
    const { start, end } = getTaskRange(schedule, taskIndex);
    return { ...task, baselineStart: start, baselineEnd: end };
  });
  return applyChanges(project, { tasks });
}

export function clearBaseline(project: Project): EditResult {
  const tasks = project.tasks.map((task) => ({ ...task, baselineStart: null, baselineEnd: null }));
  return applyChanges(project, { tasks });
}
