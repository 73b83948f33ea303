import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { useProjectSelector } from '@/hooks/useProjectSelector';
import type { LabeledAction } from '@/types/overlay.types';

import { useExecuteCommand } from './CommandContext';
import { isCommandEnabled } from './selectors';
import { COMMANDS, type CommandId } from './registry';

interface CommandControlProps extends LabeledAction {
  readonly icon: IconName;
  readonly isDisabled: boolean;
}

/** Returns the props of a command's control, which re-renders only when `isDisabled` changes. */
export function useCommand(commandId: CommandId): CommandControlProps {
  const { t } = useTranslation();
  const executeCommand = useExecuteCommand();
  const command = COMMANDS[commandId];
  const isEnabled = useProjectSelector((state) => isCommandEnabled(command, state));
  return {
    icon: command.icon,
    label: command.getLabel(t),
    isDisabled: !isEnabled,
    onPress: () => executeCommand(commandId),
  };
}
