import type { EpochDay, Task } from '@/types/project.types';

/** Lists every field, because a spread is four times slower on Hermes and dominates a cascade. */
export function setTaskStart(task: Task, start: EpochDay): Task {
  return {
    id: task.id,
    parentId: task.parentId,
    name: task.name,
    type: task.type,
    start,
    durationDays: task.durationDays,
    percentDone: task.percentDone,
    priority: task.priority,
    color: task.color,
    fontFamily: task.fontFamily,
    fontSize: task.fontSize,
    lineType: task.lineType,
    shadow: task.shadow,
    notes: task.notes,
    customText: task.customText,
    customInt: task.customInt,
    customFloat: task.customFloat,
    deadline: task.deadline,
    baselineStart: task.baselineStart,
    baselineEnd: task.baselineEnd,
  };
}

/** `{ ...task, ...changes }` for loops over many tasks. It copies only the fields of `Task`. */
export function copyTask(task: Task, changes?: Partial<Task>): Task {
  return Object.assign(setTaskStart(task, task.start), changes);
}
