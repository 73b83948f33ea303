import { getNextResourceColor } from '@/core/edits/resourceEdits';
import type { TaskFragment } from '@/types/edit.types';
import type { Assignment, Project } from '@/types/project.types';

import type { ImportPlan } from '../importPlan';
import type { OutlineEntry } from './outlineOrder';

/** Returns the people of the fragment, identified by name, and their assignments. */
export function buildResources(
  plan: ImportPlan,
  entries: readonly OutlineEntry[],
  target: Project,
): Pick<TaskFragment, 'resources' | 'assignments'> {
  const assignments = entries.flatMap(({ row }, taskIndex) =>
    row.resourceNames.map((name): Assignment => ({ taskId: String(taskIndex), resourceId: name })),
  );
  const names = new Set(
    (plan.resourceNames ?? []).concat(assignments.map(({ resourceId }) => resourceId)),
  );
  const allResources = [...target.resources];
  for (const name of names)
    allResources.push({ id: name, name, color: getNextResourceColor(allResources) });
  return { resources: allResources.slice(target.resources.length), assignments };
}
