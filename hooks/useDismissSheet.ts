import { useCloseSheet } from './useCloseSheet';
import { useConfirmDiscard } from './useConfirmDiscard';

/** Returns the function that closes the enclosing sheet, after a confirmation if `isDirty`. */
export function useDismissSheet(isDirty: boolean, onDismiss?: () => void): () => void {
  const closeSheet = useCloseSheet();
  const confirmDiscard = useConfirmDiscard();

  function dismissSheet(): void {
    closeSheet();
    onDismiss?.();
  }

  return isDirty ? () => confirmDiscard(dismissSheet) : dismissSheet;
}
