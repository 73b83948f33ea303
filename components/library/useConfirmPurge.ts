import { useTranslation } from 'react-i18next';

import { useLibraryActions } from '@/hooks/useLibraryActions';
import { useOverlay } from '@/hooks/useOverlay';

/** Returns the function that deletes a project's files permanently, after a confirmation. */
export function useConfirmPurge(): (projectId: string) => Promise<void> {
  const { t } = useTranslation();
  const { requestConfirmation } = useOverlay();
  const { purgeProject } = useLibraryActions();

  return async (projectId) => {
    const isConfirmed = await requestConfirmation({
      title: t('library.purgeTitle'),
      message: t('library.purgeMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) purgeProject(projectId);
  };
}
