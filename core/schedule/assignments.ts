import { memoizeLatest } from '@/core/memoize';
import type { Assignment, Project, Resource } from '@/types/project.types';

const groupResourcesByTaskId = memoizeLatest(
  (resources: readonly Resource[], assignments: readonly Assignment[]) => {
    const resourceById = new Map(resources.map((resource) => [resource.id, resource]));
    const resourcesByTaskId = new Map<string, Resource[]>();
    for (const { taskId, resourceId } of assignments) {
      const resource = resourceById.get(resourceId);
      if (!resource) continue;
      const taskResources = resourcesByTaskId.get(taskId);
      if (taskResources) taskResources.push(resource);
      else resourcesByTaskId.set(taskId, [resource]);
    }
    return resourcesByTaskId;
  },
);

/** Returns the resources assigned to `taskId`. The index behind it is cached. */
export function getTaskResources(project: Project, taskId: string): readonly Resource[] {
  return groupResourcesByTaskId(project.resources, project.assignments).get(taskId) ?? [];
}
