import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartImport } from '@/components/import/useStartImport';
import { buildVisibleRows } from '@/core/outline/visibleRows';
import { useApplyEdit } from '@/hooks/useApplyEdit';
import { useExplainSortRestriction } from '@/hooks/useExplainSortRestriction';
import { useLanguage } from '@/hooks/useLanguage';
import { useOverlay } from '@/hooks/useOverlay';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useReadClipboard } from '@/hooks/useReadClipboard';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import type { GanttCanvasHandle } from '@/types/canvas.types';
import type { VisibleRows } from '@/types/view.types';

import type { CommandEnvironment } from './command.types';
import { isBlockedBySort, isCommandEnabled } from './selectors';
import { COMMANDS, type ExecuteCommand } from './registry';

/** The returned function reads the project when called, so its identity is stable across edits. */
export function useCommandExecutor(
  canvasRef: RefObject<GanttCanvasHandle | null>,
  { revealTasks, openQuickEntry }: Pick<CommandEnvironment, 'revealTasks' | 'openQuickEntry'>,
): ExecuteCommand {
  const { t } = useTranslation();
  const actions = useProjectActions();
  const overlay = useOverlay();
  const services = useServices();
  const navigation = useRootNavigation();
  const today = useToday();
  const language = useLanguage();
  const applyEdit = useApplyEdit();
  const readClipboard = useReadClipboard();
  const { importSource } = useStartImport('openProject');
  const explainSortRestriction = useExplainSortRestriction();

  function getVisibleRows(): VisibleRows {
    const { schedule, viewState } = actions.getState();
    return buildVisibleRows(schedule, { ...viewState, today, language });
  }

  return (commandId) => {
    const command = COMMANDS[commandId];
    const state = actions.getState();
    const canvas = canvasRef.current;
    if (canvas === null || !isCommandEnabled(command, state)) return;
    if (isBlockedBySort(command, state)) {
      explainSortRestriction();
      return;
    }
    command.execute({
      state,
      taskIds: state.viewState.selectedTaskIds,
      today,
      t,
      services,
      actions,
      overlay,
      navigation,
      canvas,
      getVisibleRows,
      applyEdit,
      revealTasks,
      openQuickEntry,
      readClipboard,
      importSource,
    });
  };
}
