import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasSelectedTasks, isSorted } from '@/components/editor/commands/selectors';
import type { CommandId, ExecuteCommand } from '@/components/editor/commands/registry';
import { ActionSheet } from '@/components/overlay/ActionSheet';
import { Banner } from '@/components/ui/Banner';
import { countDeletedTasks } from '@/core/edits/deleteTasks';
import { getLeafIndices } from '@/core/outline/selection';
import type { OpenProjectState } from '@/types/openProject.types';

import { useSheetActions } from './useSheetActions';

function isSelectionDone({ schedule, viewState }: OpenProjectState): boolean {
  const leafIndices = getLeafIndices(schedule.outline, viewState.selectedTaskIds);
  return (
    leafIndices.length > 0 &&
    leafIndices.every((index) => schedule.percentDoneByTask[index] === 100)
  );
}

function listCommandIds(state: OpenProjectState): CommandId[] {
  const rows: CommandId[][] = [
    ['copy', 'paste', 'duplicate', 'unlink'],
    ['group', 'moveUp', 'moveDown', 'shiftBy'],
    ['assign', isSelectionDone(state) ? 'markNotDone' : 'markDone', 'addCallout', 'addBelow'],
    ['select', 'selectAll', 'closeGaps', 'addMilestone'],
  ];
  return rows.flat();
}

interface MoreSheetProps {
  /** The toolbar commands for which the toolbar has no space. */
  readonly overflowCommandIds: readonly CommandId[];
  readonly executeCommand: ExecuteCommand;
}

/** The selection commands that do not fit in the toolbar. */
export function MoreSheet({ overflowCommandIds, executeCommand }: MoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const { state, createAction } = useSheetActions(executeCommand);
  const { selectedTaskIds } = state.viewState;
  const deleteLabel = hasSelectedTasks(state)
    ? t('editor.deletion.action', { count: countDeletedTasks(state.project, selectedTaskIds) })
    : t('common.delete');
  const commandIds = new Set([...listCommandIds(state), ...overflowCommandIds]);
  const gridActions = [...commandIds].filter((id) => id !== 'delete').map(createAction);
  const deleteAction = { ...createAction('delete'), label: deleteLabel, isDestructive: true };
  return (
    <ActionSheet
      layout="grid"
      title={
        hasSelectedTasks(state)
          ? t('editor.selection.count', { count: selectedTaskIds.size })
          : t('editor.commands.more')
      }
      actions={[...gridActions, deleteAction]}
    >
      {isSorted(state) && (
        <Banner tone="action" isRounded message={t('editor.sort.blocksReordering')} />
      )}
    </ActionSheet>
  );
}
