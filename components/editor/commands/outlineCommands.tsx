import { GroupSheet } from '@/components/editor/sheets/GroupSheet';
import {
  canIndentTasks,
  canMoveTaskRows,
  canOutdentTasks,
  groupTasks,
  indentTasks,
  moveTaskRows,
  outdentTasks,
  type MoveDirection,
} from '@/core/edits/outlineEdits';
import { NO_INDEX } from '@/core/outline/tree';
import { createSelection } from '@/core/view/selection';
import type { EditResult, TaskIds } from '@/types/edit.types';
import type { Project } from '@/types/project.types';

import type { Command, CommandEnvironment } from './command.types';
import { hasSelectedTasks } from './selectors';

/** Applies `edit` to the selection and keeps the moved rows in view. */
function rearrangeSelection(
  { applyEdit, revealTasks, taskIds }: CommandEnvironment,
  edit: (project: Project, args: { taskIds: TaskIds }) => EditResult,
): void {
  const result = applyEdit((project) => edit(project, { taskIds }));
  if (result.ok) revealTasks([...taskIds]);
}

function moveSelection(environment: CommandEnvironment, direction: MoveDirection): void {
  const rows = environment.getVisibleRows();
  const isVisible = (taskIndex: number): boolean =>
    rows.rowIndexByTaskIndex[taskIndex] !== NO_INDEX;
  rearrangeSelection(environment, (project, { taskIds }) =>
    moveTaskRows(project, { taskIds, direction, isVisible }),
  );
}

function groupSelection(environment: CommandEnvironment, name: string): void {
  const { taskIds, services, actions, applyEdit, revealTasks } = environment;
  const { createId } = services;
  const result = applyEdit((project) => groupTasks(project, { taskIds, name, createId }));
  if (!result.ok) return;
  revealTasks(result.createdTaskIds);
  actions.updateViewState(createSelection(result.createdTaskIds));
}

export const OUTLINE_COMMANDS = {
  indent: {
    icon: 'format-indent-increase',
    getLabel: (t) => t('editor.commands.indent'),
    requiresOutlineOrder: true,
    isEnabled: ({ project, viewState }) => canIndentTasks(project, viewState.selectedTaskIds),
    execute: (environment) => rearrangeSelection(environment, indentTasks),
  },
  outdent: {
    icon: 'format-indent-decrease',
    getLabel: (t) => t('editor.commands.outdent'),
    requiresOutlineOrder: true,
    isEnabled: ({ project, viewState }) => canOutdentTasks(project, viewState.selectedTaskIds),
    execute: (environment) => rearrangeSelection(environment, outdentTasks),
  },
  moveUp: {
    icon: 'arrow-upward',
    getLabel: (t) => t('editor.commands.moveUp'),
    requiresOutlineOrder: true,
    isEnabled: ({ project, viewState }) =>
      canMoveTaskRows(project, viewState.selectedTaskIds, 'up'),
    execute: (environment) => moveSelection(environment, 'up'),
  },
  moveDown: {
    icon: 'arrow-downward',
    getLabel: (t) => t('editor.commands.moveDown'),
    requiresOutlineOrder: true,
    isEnabled: ({ project, viewState }) =>
      canMoveTaskRows(project, viewState.selectedTaskIds, 'down'),
    execute: (environment) => moveSelection(environment, 'down'),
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
