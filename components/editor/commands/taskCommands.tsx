import { AssignSheet } from '@/components/resources/AssignSheet';
import { TaskStyleSheet } from '@/components/style/TaskStyleSheet';
import { countDeletedTasks, deleteTasks } from '@/core/edits/deleteTasks';
import { markTasksDone } from '@/core/edits/taskEdits';

import { confirmAndDeleteAnnotation, openAnnotation, openNewAnnotation } from './annotationActions';
import type { Command, CommandEnvironment } from './command.types';
import { findSelectedAnnotation, hasSelectedTasks, hasSelection } from './selectors';

function editSelection(environment: CommandEnvironment): void {
  const annotation = findSelectedAnnotation(environment.state);
  const [taskId] = environment.taskIds;
  if (annotation) openAnnotation(environment, annotation);
  else environment.navigation.navigate('TaskEditor', { taskId });
}

async function confirmAndDeleteTasks(environment: CommandEnvironment): Promise<void> {
  const { state, taskIds, overlay, applyEdit, t } = environment;
  const isConfirmed = await overlay.requestConfirmation({
    title: t('editor.deletion.title', { count: countDeletedTasks(state.project, taskIds) }),
    message: t('editor.deletion.message'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
  if (isConfirmed) applyEdit((project) => deleteTasks(project, { taskIds }));
}

async function deleteSelection(environment: CommandEnvironment): Promise<void> {
  const annotation = findSelectedAnnotation(environment.state);
  if (annotation) await confirmAndDeleteAnnotation(environment, annotation);
  else await confirmAndDeleteTasks(environment);
}

export const TASK_COMMANDS = {
  addTask: {
    icon: 'add',
    getLabel: (t) => t('editor.commands.addTask'),
    execute: ({ openQuickEntry }) => openQuickEntry('task'),
  },
  addBelow: {
    icon: 'add',
    getLabel: (t) => t('editor.commands.addBelow'),
    isEnabled: hasSelectedTasks,
    execute: ({ openQuickEntry }) => openQuickEntry('task'),
  },
  addMilestone: {
    icon: 'flag',
    getLabel: (t) => t('fields.types.milestone'),
    execute: ({ openQuickEntry }) => openQuickEntry('milestone'),
  },
  addCallout: {
    icon: 'chat-bubble-outline',
    getLabel: (t) => t('editor.commands.addCallout'),
    execute: openNewAnnotation,
  },
  edit: {
    icon: 'edit',
    getLabel: (t) => t('common.edit'),
    isEnabled: (state) => hasSelection(state) && state.viewState.selectedTaskIds.size <= 1,
    execute: editSelection,
  },
  style: {
    icon: 'palette',
    getLabel: (t) => t('editor.commands.style'),
    isEnabled: hasSelectedTasks,
    execute: ({ overlay, taskIds }) => overlay.showSheet(<TaskStyleSheet taskIds={taskIds} />),
  },
  assign: {
    icon: 'person-add',
    getLabel: (t) => t('editor.commands.assign'),
    isEnabled: hasSelectedTasks,
    execute: ({ overlay, taskIds }) => overlay.showSheet(<AssignSheet taskIds={taskIds} />),
  },
  markDone: {
    icon: 'task-alt',
    getLabel: (t) => t('editor.commands.markDone'),
    isEnabled: hasSelectedTasks,
    execute: ({ applyEdit, taskIds }) =>
      applyEdit((project) => markTasksDone(project, { taskIds })),
  },
  markNotDone: {
    icon: 'remove-done',
    getLabel: (t) => t('editor.commands.markNotDone'),
    isEnabled: hasSelectedTasks,
    execute: ({ applyEdit, taskIds }) =>
      applyEdit((project) => markTasksDone(project, { taskIds, isDone: false })),
  },
  delete: {
    icon: 'delete-outline',
    getLabel: (t) => t('common.delete'),
    isEnabled: hasSelection,
    execute: deleteSelection,
  },
} satisfies Record<string, Command>;
