import { isSupportedDay } from '@/core/calendar/epochDay';
import { LIMITS } from '@/core/limits';
import { buildOutline, hasChildren, NO_INDEX } from '@/core/outline/tree';
import type { Project, Task } from '@/types/project.types';
import type {
  DependencyGraph,
  Outline,
  ProjectViolation,
  Schedule,
  StructureViolation,
} from '@/types/schedule.types';

import { buildSchedule, cacheSchedule } from './computeSchedule';
import { buildDependencyGraph } from './dependencyGraph';

export function hasDuplicateIds(items: readonly { id: string }[]): boolean {
  return new Set(items.map((item) => item.id)).size < items.length;
}

export function isInOutlineOrder(tasks: readonly Task[], { parentIndices }: Outline): boolean {
  return tasks.every((task, index) => task.parentId === null || parentIndices[index] !== NO_INDEX);
}

function areReferencesResolved(project: Project, { taskIndexById }: Outline): boolean {
  const resourceIds = new Set(project.resources.map((resource) => resource.id));
  return (
    project.links.every(
      ({ fromTaskId, toTaskId }) => taskIndexById.has(fromTaskId) && taskIndexById.has(toTaskId),
    ) &&
    project.assignments.every(
      ({ taskId, resourceId }) => taskIndexById.has(taskId) && resourceIds.has(resourceId),
    ) &&
    project.annotations.every(({ taskId }) => taskId === null || taskIndexById.has(taskId))
  );
}

/** Checks the invariants that a change to the outline or the links can break. */
export function findStructureViolation(
  { tasks, links }: Project,
  { outline, hasLoop }: DependencyGraph,
): StructureViolation | null {
  if (tasks.length > LIMITS.maxTaskCount) return 'taskLimit';
  if (links.length > LIMITS.maxLinkCount) return 'linkLimit';
  if (outline.depths.includes(LIMITS.maxOutlineLevels)) return 'depthLimit';
  if (tasks.some((task, index) => task.type === 'milestone' && hasChildren(outline, index))) {
    return 'milestoneParent';
  }
  return hasLoop ? 'loop' : null;
}

export function isWithinSupportedYears({ range }: Schedule): boolean {
  return isSupportedDay(range.start) && isSupportedDay(range.end);
}

/**
 * Returns the first violated invariant that spans several records, or null. The ranges of single
 * fields must already hold. A project that passes is safe to schedule and edit.
 */
export function findProjectViolation(project: Project): ProjectViolation | null {
  const { tasks, links, resources, annotations, holidays } = project;
  const outline = buildOutline(tasks);
  if (outline.taskIndexById.size < tasks.length) return 'duplicateId';
  if ([links, resources, annotations, holidays].some(hasDuplicateIds)) return 'duplicateId';
  if (!isInOutlineOrder(tasks, outline)) return 'outlineOrder';
  if (!areReferencesResolved(project, outline)) return 'unresolvedReference';

  const graph = buildDependencyGraph(outline, links);
  const structureViolation = findStructureViolation(project, graph);
  if (structureViolation) return structureViolation;

  const schedule = buildSchedule(project, graph);
  if (!isWithinSupportedYears(schedule)) return 'dateLimit';
  cacheSchedule(schedule);
  return null;
}
