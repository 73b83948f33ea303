import { GroupSheet } from '@/components/editor/sheets/GroupSheet';
import { createSelection } from '@/components/editor/viewChanges';
import {
  canIndentTasks,
  canMoveTaskRows,
  canOutdentTasks,
  groupTasks,
  indentTasks,
  moveTaskRows,
  outdentTasks,
} from '@/core/edits/outlineEdits';
import type { EditResult, TaskIds } from '@/types/edit.types';
import type { Project } from '@/types/project.types';

import type { Command, CommandEnvironment } from './command.types';
import { hasSelectedTasks } from './selectors';

/** Applies `edit` to the selection and keeps the moved rows in view. */
function createRowExecutor(
  edit: (project: Project, args: { taskIds: TaskIds }) => EditResult,
): Command['execute'] {
  return ({ applyEdit, revealTasks, taskIds }) => {
    const result = applyEdit((project) => edit(project, { taskIds }));
    if (result.ok) revealTasks([...taskIds]);
  };
}

function groupSelection(environment: CommandEnvironment, name: string): void {
  const { taskIds, services, actions, applyEdit, revealTasks } = environment;
  const { createId } = services;
  const result = applyEdit((project) => groupTasks(project, { taskIds, name, createId }));
  if (!result.ok) return;
  actions.updateViewState(createSelection(result.createdTaskIds));
  revealTasks(result.createdTaskIds);
}

export const OUTLINE_COMMANDS = {
  indent: {
    icon: 'format-indent-increase',
    getLabel: (t) => t('editor.commands.indent'),
    requiresOutlineOrder: true,
    isEnabled: ({ project, viewState }) => canIndentTasks(project, viewState.selectedTaskIds),
    execute: createRowExecutor(indentTasks),
  },
  outdent: {
    icon: 'format-indent-decrease',
    getLabel: (t) => t('editor.commands.outdent'),
    requiresOutlineOrder: true,
    isEnabled: ({ project, viewState }) => canOutdentTasks(project, viewState.selectedTaskIds),
    execute: createRowExecutor(outdentTasks),
  },
  moveUp: {
    icon: 'arrow-upward',
    getLabel: (t) => t('editor.commands.moveUp'),
    requiresOutlineOrder: true,
    isEnabled: ({ project, viewState }) =>
      canMoveTaskRows(project, viewState.selectedTaskIds, 'up'),
    execute: createRowExecutor((project, args) =>
      moveTaskRows(project, { ...args, direction: 'up' }),
    ),
  },
  moveDown: {
    icon: 'arrow-downward',
    getLabel: (t) => t('editor.commands.moveDown'),
    requiresOutlineOrder: true,
    isEnabled: ({ project, viewState }) =>
      canMoveTaskRows(project, viewState.selectedTaskIds, 'down'),
    execute: createRowExecutor((project, args) =>
      moveTaskRows(project, { ...args, direction: 'down' }),
    ),
  },
  group: {
    icon: 'account-tree',
    getLabel: (t) => t('editor.commands.group'),
    requiresOutlineOrder: true,
    isEnabled: hasSelectedTasks,
    execute: (environment) =>
      environment.overlay.showSheet(
        <GroupSheet
          taskCount={environment.taskIds.size}
          onSubmit={(name) => groupSelection(environment, name)}
        />,
      ),
  },
} satisfies Record<string, Command>;
