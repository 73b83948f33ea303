import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useIsSheetOpen } from '@/hooks/useIsSheetOpen';
import { useServices } from '@/hooks/useServices';
import type { ShortcutEvent } from '@/types/services.types';

import { useExecuteCommand } from './CommandContext';
import { findShortcutCommandId } from './registry';

/** Listens only while no text field can have the focus, so that a field keeps its own keys. */
export function EditorShortcuts({ isTyping }: { readonly isTyping: boolean }): ReactNode {
  const { ShortcutListener } = useServices();
  const executeCommand = useExecuteCommand();
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();

  function handleShortcut(event: ShortcutEvent): void {
    const commandId = findShortcutCommandId(event);
    if (commandId) executeCommand(commandId);
  }

  return (
    <ShortcutListener active={isFocused && !isSheetOpen && !isTyping} onShortcut={handleShortcut} />
  );
}
