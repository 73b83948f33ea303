import { copyTask } from '@/core/copyTask';
import { getRootIndices, getSubtreeIndices } from '@/core/outline/selection';
import { buildOutline, getParentIds } from '@/core/outline/tree';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import { isInOutlineOrder } from '@/core/schedule/invariants';
import type { EditError, EditResult, TaskFragment, TaskIds } from '@/types/edit.types';
import type { Assignment, IdGenerator, Project, Task } from '@/types/project.types';
import type { Schedule } from '@/types/schedule.types';

import { applyChangesAndCascade, rejectEdit } from './editResult';
import { resolveResources } from './resourceEdits';
import { getDelayWithinParent } from './startConstraints';
import { getInsertionPoint, getRolledUpTask, insertTasks, shiftTaskStart } from './taskList';
import { findTaskError, hasValidLag, isValidColor } from './validation';

interface InsertFragmentArguments {
  readonly fragment: TaskFragment;
  /** The roots become the next siblings of this task. By default they end the top level. */
  readonly belowTaskId?: string | null;
  readonly createId: IdGenerator;
}

type IdMapper = (fragmentId: string) => string;

/** Returns the tasks with their descendants, inner links and people. Baselines are not copied. */
export function copyTasks(project: Project, taskIds: TaskIds): TaskFragment {
  const schedule = computeSchedule(project);
  const taskIndices = getSubtreeIndices(schedule.outline, taskIds);
  const ids = new Set(taskIndices.map((taskIndex) => project.tasks[taskIndex].id));
  const assignments = project.assignments.filter((assignment) => ids.has(assignment.taskId));
  const resourceIds = new Set(assignments.map((assignment) => assignment.resourceId));
  return {
    tasks: taskIndices.map((taskIndex) => {
      const task = getRolledUpTask(schedule, taskIndex);
      const parentId = task.parentId !== null && ids.has(task.parentId) ? task.parentId : null;
      return { ...task, parentId, baselineStart: null, baselineEnd: null };
    }),
    links: project.links.filter((link) => ids.has(link.fromTaskId) && ids.has(link.toTaskId)),
    resources: project.resources.filter((resource) => resourceIds.has(resource.id)),
    assignments,
  };
}

function findFragmentError({ tasks, links, resources }: TaskFragment): EditError | null {
  for (const task of tasks) {
    const error = findTaskError(task);
    if (error) return error;
  }
  if (resources.some((resource) => resource.name.trim() === '')) return 'emptyName';
  const isValid =
    isInOutlineOrder(tasks, buildOutline(tasks)) &&
    links.every(hasValidLag) &&
    resources.every(({ color }) => isValidColor(color));
  return isValid ? null : 'invalidValue';
}

function createIdMapper(items: readonly { id: string }[], newIds: readonly string[]): IdMapper {
  const newIdByFragmentId = new Map<string, string>();
  items.forEach((item, index) => newIdByFragmentId.set(item.id, newIds[index]));
  return (fragmentId) => {
    const newId = newIdByFragmentId.get(fragmentId);
    if (newId === undefined) throw new Error(`fragment refers to the unknown id "${fragmentId}"`);
    return newId;
  };
}

/** Two people of a fragment can match the same resource, so duplicates are removed. */
function mapAssignments(
  assignments: readonly Assignment[],
  mapTaskId: IdMapper,
  mapResourceId: IdMapper,
): Assignment[] {
  const assignmentByKey = new Map<string, Assignment>();
  for (const assignment of assignments) {
    const taskId = mapTaskId(assignment.taskId);
    const resourceId = mapResourceId(assignment.resourceId);
    assignmentByKey.set(`${taskId} ${resourceId}`, { taskId, resourceId });
  }
  return [...assignmentByKey.values()];
}

/** Moves `tasks` as a block to the first date that the links into `parentIndex` allow. */
function delayTasksWithinParent(
  schedule: Schedule,
  parentIndex: number,
  tasks: readonly Task[],
): readonly Task[] {
  const parentIds = getParentIds(tasks);
  const leaves = tasks.filter((task) => !parentIds.has(task.id));
  const start = leaves.reduce((earliest, task) => Math.min(earliest, task.start), Infinity);
  const delay = getDelayWithinParent(schedule, parentIndex, start);
  if (delay === 0) return tasks;
  return tasks.map((task) =>
    parentIds.has(task.id) ? task : shiftTaskStart(schedule.calendar, task, delay),
  );
}

/**
 * Inserts `fragment` with new ids. People are matched by name or created, and dates snap to the
 * calendar of `project`. `createdTaskIds` is parallel to `fragment.tasks`.
 */
export function insertFragment(
  project: Project,
  { fragment, belowTaskId = null, createId }: InsertFragmentArguments,
): EditResult {
  const error = findFragmentError(fragment);
  if (error) return rejectEdit(error);

  const schedule = computeSchedule(project);
  const { taskIndex, parentIndex, parentId } = getInsertionPoint(schedule, belowTaskId);
  const createdTaskIds = fragment.tasks.map(() => createId());
  const { resources, resourceIds } = resolveResources(project, fragment.resources, createId);
  const mapTaskId = createIdMapper(fragment.tasks, createdTaskIds);
  const mapResourceId = createIdMapper(fragment.resources, resourceIds);

  const newTasks = delayTasksWithinParent(schedule, parentIndex, fragment.tasks).map(
    (task, index) =>
      copyTask(task, {
        id: createdTaskIds[index],
        parentId: task.parentId === null ? parentId : mapTaskId(task.parentId),
      }),
  );
  const newLinks = fragment.links.map((link) => ({
    id: createId(),
    fromTaskId: mapTaskId(link.fromTaskId),
    toTaskId: mapTaskId(link.toTaskId),
    lagDays: link.lagDays,
  }));
  const newAssignments = mapAssignments(fragment.assignments, mapTaskId, mapResourceId);
  const changes = {
    tasks: insertTasks(project.tasks, taskIndex, newTasks),
    links: project.links.concat(newLinks),
    assignments: project.assignments.concat(newAssignments),
    resources,
  };
  return applyChangesAndCascade(project, changes, { createdTaskIds });
}

/** Inserts `fragment` below the last of the selected `taskIds`, or at the end if there is none. */
export function pasteTasks(
  project: Project,
  args: { fragment: TaskFragment; taskIds: TaskIds; createId: IdGenerator },
): EditResult {
  const lastRootIndex = getRootIndices(computeSchedule(project).outline, args.taskIds).pop();
  const belowTaskId = lastRootIndex === undefined ? null : project.tasks[lastRootIndex].id;
  return insertFragment(project, { ...args, belowTaskId });
}
