import { copyArray, removeItems } from '@/core/arrays';
import { areNested, hasChildren } from '@/core/outline/tree';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { listLinkIndices } from '@/core/schedule/dependencyGraph';
import type {
  EditableTaskFields,
  EditError,
  EditResult,
  PredecessorDraft,
  TaskDraft,
} from '@/types/edit.types';
import type { IdGenerator, Link, Project, Task } from '@/types/project.types';
import type { Outline, Schedule } from '@/types/schedule.types';

import { applyChangesAndCascade, rejectEdit } from './editResult';
import { reuseIfEqual } from './equality';
import { changeAssignments } from './resourceEdits';
import { constrainStart, getDelayWithinParent } from './startConstraints';
import { createTaskDraft, type NewTaskOptions } from './taskDraft';
import { getInsertionPoint, insertTasks, shiftTaskStart, updateTasks } from './taskList';
import { findTaskError, hasValidLag } from './validation';

interface SaveTaskArguments {
  /** Null creates a task. */
  readonly taskId: string | null;
  /** Positions a new task, as in `NewTaskOptions`. */
  readonly belowTaskId?: string | null;
  readonly draft: TaskDraft;
  readonly createId: IdGenerator;
}

/** The task to save and its position. `current` is the task that it replaces. */
interface SaveTarget {
  readonly task: Task;
  readonly current: Task | null;
  readonly taskIndex: number;
  readonly parentIndex: number;
}

function normalizeFields(fields: EditableTaskFields): EditableTaskFields {
  const durationDays = fields.type === 'milestone' ? 0 : Math.max(fields.durationDays, 1);
  return { ...fields, name: fields.name.trim(), durationDays };
}

function findSaveTarget(schedule: Schedule, args: SaveTaskArguments): SaveTarget | undefined {
  const { project, outline } = schedule;
  const fields = normalizeFields(args.draft.fields);
  if (args.taskId === null) {
    const { parentId, ...position } = getInsertionPoint(schedule, args.belowTaskId ?? null);
    const id = args.createId();
    const task = { ...fields, id, parentId, baselineStart: null, baselineEnd: null };
    return { task, current: null, ...position };
  }

  const taskIndex = outline.taskIndexById.get(args.taskId);
  if (taskIndex === undefined) return undefined;
  const current = project.tasks[taskIndex];
  const { id, parentId, baselineStart, baselineEnd, start, durationDays, percentDone } = current;
  const readOnlyFields = hasChildren(outline, taskIndex)
    ? { start, durationDays, percentDone }
    : {};
  const task = { ...fields, ...readOnlyFields, id, parentId, baselineStart, baselineEnd };
  return { task, current, taskIndex, parentIndex: outline.parentIndices[taskIndex] };
}

/** Loops are left to the cascade, which sees all the new links together. */
function findPredecessorError(
  outline: Outline,
  { current, taskIndex }: SaveTarget,
  predecessor: PredecessorDraft,
): EditError | null {
  const fromIndex = outline.taskIndexById.get(predecessor.taskId);
  if (fromIndex === undefined) return 'notFound';
  if (current && fromIndex === taskIndex) return 'selfLink';
  if (current && areNested(outline, fromIndex, taskIndex)) return 'nestedLink';
  return hasValidLag(predecessor) ? null : 'invalidValue';
}

function findSaveError(outline: Outline, target: SaveTarget, draft: TaskDraft): EditError | null {
  const isParent = target.current !== null && hasChildren(outline, target.taskIndex);
  if (isParent && target.task.type === 'milestone') return 'milestoneParent';
  for (const predecessor of draft.predecessors) {
    const error = findPredecessorError(outline, target, predecessor);
    if (error) return error;
  }
  return findTaskError(target.task);
}

/** A link that remains keeps its id and its position. */
function replaceIncomingLinks(
  { project, graph }: Schedule,
  { task, current, taskIndex }: SaveTarget,
  { draft, createId }: SaveTaskArguments,
): readonly Link[] {
  const pendingLags = new Map(draft.predecessors.map(({ taskId, lagDays }) => [taskId, lagDays]));
  const links = copyArray(project.links);
  const removedIndices: number[] = [];
  for (const linkIndex of current ? listLinkIndices(graph.incoming, taskIndex) : []) {
    const link = links[linkIndex];
    const lagDays = pendingLags.get(link.fromTaskId);
    if (lagDays === undefined) removedIndices.push(linkIndex);
    else links[linkIndex] = { ...link, lagDays };
    pendingLags.delete(link.fromTaskId);
  }
  for (const [fromTaskId, lagDays] of pendingLags) {
    links.push({ id: createId(), fromTaskId, toTaskId: task.id, lagDays });
  }
  return reuseIfEqual(project.links, removeItems(links, removedIndices));
}

function storeTask(schedule: Schedule, target: SaveTarget): Task[] {
  const { project, calendar } = schedule;
  const delay = getDelayWithinParent(schedule, target.parentIndex, target.task.start);
  const isMoved = target.task.start !== target.current?.start;
  const task = isMoved ? shiftTaskStart(calendar, target.task, delay) : target.task;
  return target.current
    ? updateTasks(project.tasks, [target.taskIndex], () => task)
    : insertTasks(project.tasks, target.taskIndex, [task]);
}

/** Saves the fields, people and predecessors of a task. A parent keeps its dates and progress. */
export function saveTask(project: Project, args: SaveTaskArguments): EditResult {
  const schedule = computeSchedule(project);
  const target = findSaveTarget(schedule, args);
  if (!target) return rejectEdit('notFound');
  const error = findSaveError(schedule.outline, target, args.draft);
  if (error) return rejectEdit(error);

  const { task, current, taskIndex } = target;
  const changes = {
    tasks: storeTask(schedule, target),
    links: replaceIncomingLinks(schedule, target, args),
    ...changeAssignments(project, [task.id], {
      addedResourceIds: args.draft.resourceIds,
      removedResourceIds: current ? project.resources.map((resource) => resource.id) : [],
      newResourceNames: args.draft.newResourceNames,
      createId: args.createId,
    }),
  };
  const createdTaskIds = current ? [] : [task.id];
  const result = applyChangesAndCascade(project, changes, { createdTaskIds });
  if (!result.ok || task.start === current?.start) return result;
  const { warnings } = constrainStart(computeSchedule(result.project), taskIndex, task.start);
  return { ...result, warnings };
}

/** Adds a one-day task or a milestone with the defaults of `createTaskDraft`. */
export function addTask(
  project: Project,
  args: NewTaskOptions & { createId: IdGenerator },
): EditResult {
  return saveTask(project, { ...args, taskId: null, draft: createTaskDraft(project, args) });
}
