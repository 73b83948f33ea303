import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useConfirmDiscard } from '@/hooks/useConfirmDiscard';
import { useIsSheetOpen } from '@/hooks/useIsSheetOpen';
import { useProjectSelector } from '@/hooks/useProjectSelector';

import { useExecuteCommand } from './commands/CommandContext';
import { isSelecting } from './commands/selectors';
import type { QuickEntryController } from './dock/useQuickEntry';

/** Makes Android's Back leave quick entry, link mode and the selection before the editor. */
export function EditorBackHandler({
  quickEntry,
}: {
  readonly quickEntry: QuickEntryController;
}): ReactNode {
  const executeCommand = useExecuteCommand();
  const confirmDiscard = useConfirmDiscard();
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  const hasSelectionMode = useProjectSelector(isSelecting);
  const isLinking = useProjectSelector((state) => state.viewState.selectionMode === 'link');

  useAndroidBack(isFocused && !isSheetOpen && (quickEntry.isOpen || hasSelectionMode), () => {
    if (quickEntry.isDirty) confirmDiscard(quickEntry.closeEntry);
    else if (quickEntry.isOpen) quickEntry.closeEntry();
    else executeCommand(isLinking ? 'cancelLink' : 'clearSelection');
  });

  return null;
}
