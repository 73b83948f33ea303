import { fromWorkdayIndex, snapForward } from '@/core/calendar/workCalendar';
import { DEFAULT_TASK_FIELDS } from '@/core/defaults';
import { getTaskResources } from '@/core/schedule/assignments';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { getPredecessors } from '@/core/schedule/predecessors';
import type { TaskDraft } from '@/types/edit.types';
import type { Project, TaskType } from '@/types/project.types';

import { getRolledUpTask } from './taskList';

export interface NewTaskOptions {
  readonly name: string;
  readonly type?: TaskType;
  /** The new task becomes the next sibling of this task. By default it ends the top level. */
  readonly belowTaskId?: string | null;
  /** Makes the row above a predecessor. */
  readonly linkToPrevious?: boolean;
}

/** A new task starts with the row above and has the color of its previous sibling. */
export function createTaskDraft(
  project: Project,
  { name, type = 'task', belowTaskId = null, linkToPrevious = false }: NewTaskOptions,
): TaskDraft {
  const { calendar, outline, times } = computeSchedule(project);
  const fields = { ...DEFAULT_TASK_FIELDS, name, type, durationDays: type === 'task' ? 1 : 0 };
  const emptyLists = { resourceIds: [], newResourceNames: [], predecessors: [] };
  if (outline.taskCount === 0) {
    return {
      ...emptyLists,
      fields: { ...fields, start: snapForward(calendar, project.startDate) },
    };
  }

  const belowIndex = belowTaskId === null ? undefined : outline.taskIndexById.get(belowTaskId);
  const { color } = project.tasks[belowIndex ?? outline.depths.lastIndexOf(0)];
  const aboveIndex = belowIndex ?? outline.taskCount - 1;
  const startIndex = linkToPrevious ? times.finishes[aboveIndex] : times.starts[aboveIndex];
  return {
    ...emptyLists,
    fields: { ...fields, color, start: fromWorkdayIndex(calendar, startIndex) },
    predecessors: linkToPrevious ? [{ taskId: project.tasks[aboveIndex].id, lagDays: 0 }] : [],
  };
}

/** Returns the current values of a task, rolled up for a parent. */
export function findTaskDraft(project: Project, taskId: string): TaskDraft | undefined {
  const schedule = computeSchedule(project);
  const taskIndex = schedule.outline.taskIndexById.get(taskId);
  if (taskIndex === undefined) return undefined;
  return {
    fields: getRolledUpTask(schedule, taskIndex),
    resourceIds: getTaskResources(project, taskId).map((resource) => resource.id),
    newResourceNames: [],
    predecessors: getPredecessors(schedule, taskIndex).map(({ link }) => ({
      taskId: link.fromTaskId,
      lagDays: link.lagDays,
    })),
  };
}
