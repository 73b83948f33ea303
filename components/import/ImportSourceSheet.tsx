import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/overlay/ActionSheet';

import { useImportSourceActions } from './useImportSourceActions';

/** The sources of an import that creates a project. */
export function ImportSourceSheet(): ReactNode {
  const { t } = useTranslation();
  const actions = useImportSourceActions('newProject');
  return (
    <ActionSheet
      title={t('common.import')}
      subtitle={t('importing.createsProject')}
      actions={actions}
    />
  );
}
