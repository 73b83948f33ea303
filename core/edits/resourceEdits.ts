import { BAR_PALETTE } from '@/core/defaults';
import { getTaskIndices } from '@/core/outline/selection';
import { computeSchedule } from '@/core/schedule/computeSchedule';
import type { EditError, EditResult, TaskIds } from '@/types/edit.types';
import type { Assignment, HexColor, IdGenerator, Project, Resource } from '@/types/project.types';

import { applyChanges, rejectEdit } from './editResult';
import { reuseIfEqual } from './equality';
import { isValidColor } from './validation';

interface NewResource {
  readonly name: string;
  readonly color?: HexColor;
}

export interface AssignmentChanges {
  readonly addedResourceIds?: readonly string[];
  readonly removedResourceIds?: readonly string[];
  /** People to add by name. A name that the project lacks creates a resource. */
  readonly newResourceNames?: readonly string[];
  readonly createId: IdGenerator;
}

/** Two resources with the same key are the same person. */
export function getResourceNameKey(name: string): string {
  return name.trim().toLowerCase();
}

export function getNextResourceColor(resources: readonly Resource[]): HexColor {
  return BAR_PALETTE[resources.length % BAR_PALETTE.length];
}

/** Matches each of `newResources` by name or creates it. `resourceIds` has the same order. */
export function resolveResources(
  project: Project,
  newResources: readonly NewResource[],
  createId: IdGenerator,
): { resources: readonly Resource[]; resourceIds: string[] } {
  const resources = project.resources.slice();
  const idByNameKey = new Map(resources.map(({ id, name }) => [getResourceNameKey(name), id]));
  const resourceIds = newResources.map(({ name, color }) => {
    const existingId = idByNameKey.get(getResourceNameKey(name));
    if (existingId !== undefined) return existingId;
    const id = createId();
    resources.push({ id, name: name.trim(), color: color ?? getNextResourceColor(resources) });
    idByNameKey.set(getResourceNameKey(name), id);
    return id;
  });
  return { resources: reuseIfEqual(project.resources, resources), resourceIds };
}

/** `resourceId` is the resource that is being renamed, if any. */
export function findResourceNameError(
  project: Project,
  name: string,
  resourceId?: string,
): Extract<EditError, 'emptyName' | 'duplicateResourceName'> | null {
  const nameKey = getResourceNameKey(name);
  if (nameKey === '') return 'emptyName';
  const isDuplicate = project.resources.some(
    (other) => other.id !== resourceId && getResourceNameKey(other.name) === nameKey,
  );
  return isDuplicate ? 'duplicateResourceName' : null;
}

function findResourceError(project: Project, { id, name, color }: Resource): EditError | null {
  return isValidColor(color) ? findResourceNameError(project, name, id) : 'invalidValue';
}

export function addResource(
  project: Project,
  args: NewResource & { createId: IdGenerator },
): EditResult {
  const color = args.color ?? getNextResourceColor(project.resources);
  const resource = { id: args.createId(), name: args.name.trim(), color };
  const error = findResourceError(project, resource);
  if (error) return rejectEdit(error);
  return applyChanges(project, { resources: [...project.resources, resource] });
}

export function updateResource(
  project: Project,
  args: Partial<NewResource> & { resourceId: string },
): EditResult {
  const current = project.resources.find((resource) => resource.id === args.resourceId);
  if (!current) return rejectEdit('notFound');
  const { name = current.name, color = current.color } = args;
  const updated = { ...current, name: name.trim(), color };
  const error = findResourceError(project, updated);
  if (error) return rejectEdit(error);
  const resources = project.resources.map((other) => (other === current ? updated : other));
  return applyChanges(project, { resources });
}

export function countAssignments(project: Project, resourceId: string): number {
  return project.assignments.filter((assignment) => assignment.resourceId === resourceId).length;
}

export function deleteResource(
  project: Project,
  { resourceId }: { resourceId: string },
): EditResult {
  return applyChanges(project, {
    resources: project.resources.filter((resource) => resource.id !== resourceId),
    assignments: project.assignments.filter((assignment) => assignment.resourceId !== resourceId),
  });
}

/** Applies `changes` to each of `taskIds`. A resource that is both added and removed stays. */
export function changeAssignments(
  project: Project,
  taskIds: readonly string[],
  changes: AssignmentChanges,
): Pick<Project, 'resources' | 'assignments'> {
  const { addedResourceIds = [], removedResourceIds = [], newResourceNames = [] } = changes;
  const newResources = newResourceNames
    .filter((name) => name.trim() !== '')
    .map((name) => ({ name }));
  const { resources, resourceIds } = resolveResources(project, newResources, changes.createId);
  const knownIds = new Set(resources.map((resource) => resource.id));
  const addedIds = addedResourceIds.concat(resourceIds).filter((id) => knownIds.has(id));
  const removedIds = new Set(removedResourceIds);
  if (addedIds.length + removedIds.size === 0)
    return { resources, assignments: project.assignments };

  const missingIdsByTaskId = new Map(taskIds.map((taskId) => [taskId, new Set(addedIds)]));
  const assignments: Assignment[] = [];
  for (const assignment of project.assignments) {
    const missingIds = missingIdsByTaskId.get(assignment.taskId);
    const isAdded = missingIds?.delete(assignment.resourceId);
    const isRemoved = missingIds && !isAdded && removedIds.has(assignment.resourceId);
    if (!isRemoved) assignments.push(assignment);
  }
  for (const [taskId, missingIds] of missingIdsByTaskId) {
    for (const resourceId of missingIds) assignments.push({ taskId, resourceId });
  }
  return { resources, assignments: reuseIfEqual(project.assignments, assignments) };
}

export function assignResources(
  project: Project,
  args: AssignmentChanges & { taskIds: TaskIds },
): EditResult {
  const taskIndices = getTaskIndices(computeSchedule(project).outline, args.taskIds);
  const taskIds = taskIndices.map((taskIndex) => project.tasks[taskIndex].id);
  return applyChanges(project, changeAssignments(project, taskIds, args));
}
