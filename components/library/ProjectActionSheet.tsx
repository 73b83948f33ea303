import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/overlay/ActionSheet';
import { Banner } from '@/components/ui/Banner';
import { RETENTION_DAYS } from '@/core/storage/retention';
import { useLibraryActions } from '@/hooks/useLibraryActions';
import { useOverlay } from '@/hooks/useOverlay';
import { useShareProjectFile } from '@/hooks/useShareProjectFile';
import type { ProjectEntry } from '@/types/library.types';

export function ProjectActionSheet({ entry }: { readonly entry: ProjectEntry }): ReactNode {
  const { id, title } = entry;
  const { t } = useTranslation();
  const { requestConfirmation, showToast } = useOverlay();
  const { duplicateProject, deleteProject, restoreProject } = useLibraryActions();
  const shareProjectFile = useShareProjectFile();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('library.deleteTitle', { title }),
      message: t('library.retention', { count: RETENTION_DAYS }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Shown first, so that the toast of a failed deletion replaces it.
    showToast({
      message: t('library.deleted'),
      action: { label: t('common.undo'), onPress: () => restoreProject(id) },
    });
    deleteProject(id);
  }

  return (
    <ActionSheet
      title={title}
      subtitle={t('common.taskCount', { count: entry.summary.taskCount })}
      actions={[
        { icon: 'library-add', label: t('common.duplicate'), onPress: () => duplicateProject(id) },
        {
          icon: 'ios-share',
          label: t('library.shareFile'),
          onPress: () => void shareProjectFile(id),
        },
        {
          icon: 'delete-outline',
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => void confirmDeletion(),
        },
      ]}
    >
      {entry.hasSaveFailed && <Banner tone="warning" message={t('storage.saveFailed')} isRounded />}
    </ActionSheet>
  );
}
