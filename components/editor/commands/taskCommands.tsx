import { AnnotationSheet } from '@/components/annotation/AnnotationSheet';
import { computeAnnotationPlacement } from '@/components/editor/annotationPlacement';
import { AssignSheet } from '@/components/resources/AssignSheet';
import { TaskStyleSheet } from '@/components/style/TaskStyleSheet';
import { deleteAnnotation } from '@/core/edits/annotationEdits';
import { countDeletedTasks, deleteTasks } from '@/core/edits/deleteTasks';
import { markTasksDone } from '@/core/edits/taskEdits';
import { buildVisibleRows } from '@/core/outline/visibleRows';
import type { Annotation } from '@/types/project.types';

import type { Command, CommandEnvironment } from './command.types';
import { findSelectedAnnotation, hasSelectedTasks, hasSelection } from './selectors';

function addCallout({ state, canvas, overlay, today, language }: CommandEnvironment): void {
  const rows = buildVisibleRows(state.schedule, { ...state.viewState, today, language });
  const placement = computeAnnotationPlacement(
    state,
    canvas.getVisibleRange(),
    rows.rowIndexByTaskIndex,
  );
  overlay.showSheet(<AnnotationSheet placement={placement} />);
}

function editSelection({ state, taskIds, overlay, navigation }: CommandEnvironment): void {
  const annotationId = state.viewState.selectedAnnotationId;
  const [taskId] = taskIds;
  if (annotationId === null) navigation.navigate('TaskEditor', { taskId });
  else overlay.showSheet(<AnnotationSheet annotationId={annotationId} />);
}

async function deleteSelectedAnnotation(
  { overlay, applyEdit, t }: CommandEnvironment,
  { id, kind }: Annotation,
): Promise<void> {
  const isConfirmed = await overlay.requestConfirmation({
    title: t(`annotation.deleteTitles.${kind}`),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
  if (isConfirmed) applyEdit((project) => deleteAnnotation(project, { annotationId: id }));
}

async function deleteSelectedTasks(environment: CommandEnvironment): Promise<void> {
  const { state, taskIds, overlay, applyEdit, t } = environment;
  const isConfirmed = await overlay.requestConfirmation({
    title: t('editor.deletion.title', { count: countDeletedTasks(state.project, taskIds) }),
    message: t('editor.deletion.message'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
  if (isConfirmed) applyEdit((project) => deleteTasks(project, { taskIds }));
}

function deleteSelection(environment: CommandEnvironment): Promise<void> {
  const annotation = findSelectedAnnotation(environment.state);
  return annotation
    ? deleteSelectedAnnotation(environment, annotation)
    : deleteSelectedTasks(environment);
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
    execute: addCallout,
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
