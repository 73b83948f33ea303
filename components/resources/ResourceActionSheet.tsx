import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/overlay/ActionSheet';
import { countAssignments, deleteResource } from '@/core/edits/resourceEdits';
import { useApplyEdit } from '@/hooks/useApplyEdit';
import { useOverlay } from '@/hooks/useOverlay';
import { useProjectSnapshot } from '@/hooks/useProjectSnapshot';
import type { Resource } from '@/types/project.types';

import { ResourceSheet } from './ResourceSheet';

export function ResourceActionSheet({ resource }: { readonly resource: Resource }): ReactNode {
  const { t } = useTranslation();
  const { project } = useProjectSnapshot();
  const { showSheet, requestConfirmation } = useOverlay();
  const applyEdit = useApplyEdit();

  async function confirmDeletion(): Promise<void> {
    const count = countAssignments(project, resource.id);
    const isConfirmed = await requestConfirmation({
      title: t('resources.deleteTitle', { name: resource.name }),
      message:
        count === 0 ? t('resources.deleteUnassigned') : t('resources.deleteMessage', { count }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) applyEdit((current) => deleteResource(current, { resourceId: resource.id }));
  }

  return (
    <ActionSheet
      title={resource.name}
      actions={[
        {
          icon: 'edit',
          label: t('resources.edit'),
          onPress: () => showSheet(<ResourceSheet resource={resource} />),
        },
        {
          icon: 'delete-outline',
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => void confirmDeletion(),
        },
      ]}
    />
  );
}
