import { getLeafIndices, getTaskIndices } from '@/core/outline/selection';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import type { EditResult, TaskIds } from '@/types/edit.types';
import type { Project, TaskStyle } from '@/types/project.types';

import { applyChanges, rejectEdit } from './editResult';
import { updateTasks } from './taskList';
import { isValidStyle } from './validation';

/** Sets the leaves among the tasks and their descendants to 100%, or to 0% unless `isDone`. */
export function markTasksDone(
  project: Project,
  { taskIds, isDone = true }: { taskIds: TaskIds; isDone?: boolean },
): EditResult {
  const leafIndices = getLeafIndices(computeSchedule(project).outline, taskIds);
  const percentDone = isDone ? 100 : 0;
  const tasks = updateTasks(project.tasks, leafIndices, (task) => ({ ...task, percentDone }));
  return applyChanges(project, { tasks });
}

/** Sets the given properties of `style` on the tasks, but not on their descendants. */
export function styleTasks(
  project: Project,
  { taskIds, style }: { taskIds: TaskIds; style: Partial<TaskStyle> },
): EditResult {
  const taskIndices = getTaskIndices(computeSchedule(project).outline, taskIds);
  const tasks = updateTasks(project.tasks, taskIndices, (task) => ({
    ...task,
    color: style.color ?? task.color,
    fontFamily: style.fontFamily ?? task.fontFamily,
    fontSize: style.fontSize ?? task.fontSize,
    lineType: style.lineType ?? task.lineType,
    shadow: style.shadow ?? task.shadow,
  }));
  const isValid = taskIndices.every((taskIndex) => isValidStyle(tasks[taskIndex]));
  return isValid ? applyChanges(project, { tasks }) : rejectEdit('invalidValue');
}
