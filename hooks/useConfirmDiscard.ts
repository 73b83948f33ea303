import { useTranslation } from 'react-i18next';

import { useOverlay } from './useOverlay';

/** Returns a function that asks about unsaved changes and calls `onDiscard` if the user agrees. */
export function useConfirmDiscard(): (onDiscard: () => void) => void {
  const { t } = useTranslation();
  const { requestConfirmation } = useOverlay();

  async function confirmDiscard(onDiscard: () => void): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('ui.discard.title'),
      message: t('ui.discard.message'),
      confirmLabel: t('ui.discard.confirm'),
      cancelLabel: t('ui.discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (onDiscard) => void confirmDiscard(onDiscard);
}
