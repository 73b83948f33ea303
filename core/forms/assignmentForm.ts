import { getResourceNameKey, type AssignmentChanges } from '@/core/edits/resourceEdits';
import type { TaskIds } from '@/types/edit.types';
import type { AssignmentForm } from '@/types/form.types';
import type { Project, Resource } from '@/types/project.types';

type AssignmentFormChanges = Required<Omit<AssignmentChanges, 'createId'>>;

export function createAssignmentForm(project: Project, taskIds: TaskIds): AssignmentForm {
  const selectedIds = new Set(taskIds);
  const taskCounts = new Map<string, number>();
  for (const { taskId, resourceId } of project.assignments) {
    if (selectedIds.has(taskId)) taskCounts.set(resourceId, (taskCounts.get(resourceId) ?? 0) + 1);
  }
  const resourceIds = [...taskCounts.keys()].sort();
  return {
    assignedIds: resourceIds.filter((id) => taskCounts.get(id) === selectedIds.size),
    mixedIds: resourceIds.filter((id) => taskCounts.get(id) !== selectedIds.size),
    newNames: [],
    pendingName: '',
  };
}

export function setResourceAssigned(
  form: AssignmentForm,
  resourceId: string,
  isAssigned: boolean,
): AssignmentForm {
  const otherIds = form.assignedIds.filter((id) => id !== resourceId);
  return {
    ...form,
    assignedIds: isAssigned ? [...otherIds, resourceId].sort() : otherIds,
    mixedIds: form.mixedIds.filter((id) => id !== resourceId),
  };
}

export function removeNewName(form: AssignmentForm, name: string): AssignmentForm {
  return { ...form, newNames: form.newNames.filter((other) => other !== name) };
}

/** Assigns the resource named `pendingName`, or adds the name to `newNames` if there is none. */
export function submitPendingName(
  form: AssignmentForm,
  resources: readonly Resource[],
): AssignmentForm {
  const nameKey = getResourceNameKey(form.pendingName);
  const clearedForm = { ...form, pendingName: '' };
  const isListed = form.newNames.some((name) => getResourceNameKey(name) === nameKey);
  if (nameKey === '' || isListed) return clearedForm;
  const resource = resources.find(({ name }) => getResourceNameKey(name) === nameKey);
  return resource
    ? setResourceAssigned(clearedForm, resource.id, true)
    : { ...clearedForm, newNames: [...form.newNames, form.pendingName.trim()] };
}

export function getAssignmentChanges(
  form: AssignmentForm,
  resources: readonly Resource[],
): AssignmentFormChanges {
  const { assignedIds, mixedIds, newNames } = submitPendingName(form, resources);
  const retainedIds = new Set([...assignedIds, ...mixedIds]);
  return {
    addedResourceIds: assignedIds,
    removedResourceIds: resources.map(({ id }) => id).filter((id) => !retainedIds.has(id)),
    newResourceNames: newNames,
  };
}
