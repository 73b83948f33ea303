import type { ShortcutEvent } from '@/types/services.types';

import { CLIPBOARD_COMMANDS } from './clipboardCommands';
import type { Command } from './command.types';
import { OUTLINE_COMMANDS } from './outlineCommands';
import { PROJECT_COMMANDS } from './projectCommands';
import { SCHEDULE_COMMANDS } from './scheduleCommands';
import { TASK_COMMANDS } from './taskCommands';
import { VIEW_COMMANDS } from './viewCommands';

const COMMAND_DEFINITIONS = {
  ...TASK_COMMANDS,
  ...OUTLINE_COMMANDS,
  ...SCHEDULE_COMMANDS,
  ...CLIPBOARD_COMMANDS,
  ...VIEW_COMMANDS,
  ...PROJECT_COMMANDS,
};

export type CommandId = keyof typeof COMMAND_DEFINITIONS;
export type ExecuteCommand = (commandId: CommandId) => void;

/** Every editor command. The header, the toolbars, the menus and the keyboard all read this. */
export const COMMANDS: Readonly<Record<CommandId, Command>> = COMMAND_DEFINITIONS;

export function findShortcutCommandId({ key, shiftKey }: ShortcutEvent): CommandId | undefined {
  return (Object.keys(COMMANDS) as CommandId[]).find((commandId) => {
    const { shortcut } = COMMANDS[commandId];
    return shortcut?.key === key && shortcut.shiftKey === shiftKey;
  });
}
