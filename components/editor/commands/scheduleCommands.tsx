import { RescheduleSheet } from '@/components/editor/sheets/RescheduleSheet';
import { ShiftSheet } from '@/components/editor/sheets/ShiftSheet';
import { shiftTasks } from '@/core/edits/dateEdits';
import { chainTasks, unlinkTasks } from '@/core/edits/linkEdits';
import {
  clearBaseline,
  closeGaps,
  previewReschedule,
  saveBaseline,
} from '@/core/edits/planningEdits';
import { hasBaseline } from '@/core/schedule/baseline';

import type { Command, CommandEnvironment } from './command.types';
import { hasLinkedSelection, hasSelectedTasks, hasTasks } from './selectors';

function linkSelection({ taskIds, services, actions, applyEdit }: CommandEnvironment): void {
  if (taskIds.size === 1) actions.updateViewState({ selectionMode: 'link' });
  else applyEdit((project) => chainTasks(project, { taskIds, createId: services.createId }));
}

function closeSelectionGaps({ state, taskIds, overlay, applyEdit, t }: CommandEnvironment): void {
  const result = applyEdit((project) => closeGaps(project, { taskIds }));
  if (!result.ok) return;
  const hasChanged = result.project !== state.project;
  overlay.showToast({
    message: t(hasChanged ? 'editor.planning.gapsClosed' : 'editor.planning.noGaps'),
  });
}

function showReschedulePreview({ state, today, overlay, canvas, t }: CommandEnvironment): void {
  const preview = previewReschedule(state.project, today);
  if (preview.lateTaskCount === 0) overlay.showToast({ message: t('editor.planning.upToDate') });
  else
    overlay.showSheet(<RescheduleSheet preview={preview} onRescheduled={canvas.scrollToToday} />);
}

async function confirmAndSaveBaseline(environment: CommandEnvironment): Promise<void> {
  const { state, actions, overlay, applyEdit, t } = environment;
  if (hasBaseline(state.project)) {
    const isConfirmed = await overlay.requestConfirmation({
      title: t('editor.baseline.replaceTitle'),
      message: t('editor.baseline.replaceMessage'),
      confirmLabel: t('editor.baseline.replace'),
    });
    if (!isConfirmed) return;
  }
  applyEdit(saveBaseline);
  actions.updateViewState({ showBaseline: true });
  overlay.showToast({ message: t('editor.baseline.saved') });
}

export const SCHEDULE_COMMANDS = {
  shiftEarlier: {
    icon: 'west',
    getLabel: (t) => t('editor.commands.shiftEarlier'),
    isEnabled: hasSelectedTasks,
    execute: ({ applyEdit, taskIds }) =>
      applyEdit((project) => shiftTasks(project, { taskIds, dayCount: -1 })),
  },
  shiftLater: {
    icon: 'east',
    getLabel: (t) => t('editor.commands.shiftLater'),
    isEnabled: hasSelectedTasks,
    execute: ({ applyEdit, taskIds }) =>
      applyEdit((project) => shiftTasks(project, { taskIds, dayCount: 1 })),
  },
  shiftBy: {
    icon: 'update',
    getLabel: (t) => t('editor.commands.shiftBy'),
    isEnabled: hasTasks,
    execute: ({ overlay }) => overlay.showSheet(<ShiftSheet />),
  },
  link: {
    icon: 'link',
    getLabel: (t) => t('editor.commands.link'),
    isEnabled: (state) => hasSelectedTasks(state) && state.project.tasks.length > 1,
    execute: linkSelection,
  },
  unlink: {
    icon: 'link-off',
    getLabel: (t) => t('edit.unlink'),
    isEnabled: hasLinkedSelection,
    execute: ({ applyEdit, taskIds }) => applyEdit((project) => unlinkTasks(project, { taskIds })),
  },
  closeGaps: {
    icon: 'keyboard-double-arrow-left',
    getLabel: (t) => t('editor.commands.closeGaps'),
    isEnabled: ({ project }) => project.links.length > 0,
    execute: closeSelectionGaps,
  },
  reschedule: {
    icon: 'event-repeat',
    getLabel: (t) => t('editor.commands.reschedule'),
    isEnabled: hasTasks,
    execute: showReschedulePreview,
  },
  saveBaseline: {
    icon: 'bookmark-add',
    getLabel: (t) => t('editor.commands.saveBaseline'),
    isEnabled: hasTasks,
    execute: confirmAndSaveBaseline,
  },
  showBaseline: {
    icon: 'visibility',
    getLabel: (t) => t('editor.commands.showBaseline'),
    execute: ({ actions }) => actions.updateViewState({ showBaseline: true }),
  },
  hideBaseline: {
    icon: 'visibility-off',
    getLabel: (t) => t('editor.commands.hideBaseline'),
    execute: ({ actions }) => actions.updateViewState({ showBaseline: false }),
  },
  clearBaseline: {
    icon: 'bookmark-remove',
    getLabel: (t) => t('editor.commands.clearBaseline'),
    execute: ({ applyEdit, overlay, t }) => {
      applyEdit(clearBaseline);
      overlay.showToast({ message: t('editor.baseline.cleared') });
    },
  },
} satisfies Record<string, Command>;
