import { doRangesOverlap } from '@/core/calendar/epochDay';
import { LIMITS } from '@/core/limits';
import { getTaskRange } from '@/core/schedule/scheduledTask';
import { hasStatus } from '@/core/schedule/status';
import { createTextMatcher } from '@/core/searchText';
import type { EpochDay, Project } from '@/types/project.types';
import type { Schedule } from '@/types/schedule.types';
import type { TaskFilter } from '@/types/view.types';

export const EMPTY_FILTER: TaskFilter = {
  nameQuery: '',
  resourceId: null,
  minPriority: LIMITS.minPriority,
  maxPriority: LIMITS.maxPriority,
  statuses: [],
  dateWindow: null,
};

export function isFilterActive(filter: TaskFilter): boolean {
  return (
    filter.nameQuery.trim() !== '' ||
    filter.resourceId !== null ||
    filter.minPriority > LIMITS.minPriority ||
    filter.maxPriority < LIMITS.maxPriority ||
    filter.statuses.length > 0 ||
    filter.dateWindow !== null
  );
}

function getAssignedTaskIds(project: Project, resourceId: string): Set<string> {
  const assignments = project.assignments.filter((entry) => entry.resourceId === resourceId);
  return new Set(assignments.map((assignment) => assignment.taskId));
}

/** Returns a predicate for the task indices that satisfy every condition of `filter`. */
export function createTaskMatcher(
  schedule: Schedule,
  filter: TaskFilter,
  today: EpochDay,
): (taskIndex: number) => boolean {
  const { project, percentDoneByTask } = schedule;
  const { resourceId, minPriority, maxPriority, statuses, dateWindow } = filter;
  const matchesName = createTextMatcher(filter.nameQuery);
  const assignedTaskIds = resourceId === null ? null : getAssignedTaskIds(project, resourceId);

  return (taskIndex) => {
    const task = project.tasks[taskIndex];
    if (task.priority < minPriority || task.priority > maxPriority) return false;
    if (assignedTaskIds && !assignedTaskIds.has(task.id)) return false;
    if (!matchesName(task.name)) return false;

    const range = getTaskRange(schedule, taskIndex);
    if (dateWindow && !doRangesOverlap(range, dateWindow)) return false;
    const progress = { end: range.end, percentDone: percentDoneByTask[taskIndex] };
    return statuses.length === 0 || statuses.some((status) => hasStatus(progress, status, today));
  };
}
