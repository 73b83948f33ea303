import { BAR_PALETTE, createTask } from '@/core/defaults';
import { insertFragment } from '@/core/edits/fragmentEdits';
import type { EditResult, TaskFragment } from '@/types/edit.types';
import type { EpochDay, IdGenerator, Project, Task, TemplateId } from '@/types/project.types';

import {
  TEMPLATE_DEFINITIONS,
  type TemplateGroup,
  type TemplateTask,
  type TemplateTextKey,
} from './templateDefinitions';

export type TextLookup = (key: TemplateTextKey) => string;

function buildTasks(
  groups: readonly TemplateGroup[],
  start: EpochDay,
  getText: TextLookup,
): Task[] {
  return groups.flatMap((group, groupIndex) => {
    const color = BAR_PALETTE[groupIndex];
    const parent = createTask({ id: group.key, name: getText(`tasks.${group.key}`), start, color });
    const children = group.tasks.map(({ key, days }) =>
      createTask({
        id: key,
        parentId: group.key,
        name: getText(`tasks.${key}`),
        type: days === 0 ? 'milestone' : 'task',
        durationDays: days,
        start,
        color,
      }),
    );
    return [parent, ...children];
  });
}

function buildFragment(templateId: TemplateId, start: EpochDay, getText: TextLookup): TaskFragment {
  const groups: readonly TemplateGroup[] = TEMPLATE_DEFINITIONS[templateId];
  const leaves = groups.flatMap((group): readonly TemplateTask[] => group.tasks);
  const assignments = leaves.flatMap(({ key, role }) =>
    role === null ? [] : [{ taskId: key, resourceId: role }],
  );
  const roles = [...new Set(assignments.map((assignment) => assignment.resourceId))];
  return {
    tasks: buildTasks(groups, start, getText),
    links: leaves.flatMap(({ key, after }) =>
      after.map((from) => ({ id: `${from}-${key}`, fromTaskId: from, toTaskId: key, lagDays: 0 })),
    ),
    resources: roles.map((role, roleIndex) => ({
      id: role,
      name: getText(`roles.${role}`),
      color: BAR_PALETTE[roleIndex],
    })),
    assignments,
  };
}

/** Appends the tasks, links and people of a template, dated from the start of `project`. */
export function applyTemplate(
  project: Project,
  args: { templateId: TemplateId; getText: TextLookup; createId: IdGenerator },
): EditResult {
  const fragment = buildFragment(args.templateId, project.startDate, args.getText);
  return insertFragment(project, { fragment, createId: args.createId });
}
