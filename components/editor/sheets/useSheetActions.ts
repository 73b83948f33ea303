import { useTranslation } from 'react-i18next';

import { isBlockedBySort, isCommandEnabled } from '@/components/editor/commands/selectors';
import {
  COMMANDS,
  type CommandId,
  type ExecuteCommand,
} from '@/components/editor/commands/registry';
import type { SheetAction } from '@/components/overlay/ActionSheet';
import { useProjectSnapshot } from '@/hooks/useProjectSnapshot';
import type { OpenProjectState } from '@/types/openProject.types';

interface SheetActions {
  /** The state when the sheet opened, so that its content does not change while it closes. */
  readonly state: OpenProjectState;
  readonly createAction: (commandId: CommandId) => SheetAction;
}

export function useSheetActions(executeCommand: ExecuteCommand): SheetActions {
  const { t } = useTranslation();
  const state = useProjectSnapshot();

  function createAction(commandId: CommandId): SheetAction {
    const command = COMMANDS[commandId];
    return {
      icon: command.icon,
      label: command.getLabel(t),
      isDisabled: !isCommandEnabled(command, state) || isBlockedBySort(command, state),
      onPress: () => executeCommand(commandId),
    };
  }

  return { state, createAction };
}
