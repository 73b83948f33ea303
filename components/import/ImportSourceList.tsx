import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

import { useImportSourceActions } from './useImportSourceActions';

/** The sources of an import that appends to the open project. */
export function ImportSourceList(): ReactNode {
  const { t } = useTranslation();
  const actions = useImportSourceActions('openProject');
  return (
    <Section label={t('importing.addTasksFrom')} footnote={t('importing.appendsTasks')}>
      <RowGroup>
        {actions.map(({ label, description, icon, onPress }) => (
          <ListRow key={label} title={label} subtitle={description} icon={icon} onPress={onPress} />
        ))}
      </RowGroup>
    </Section>
  );
}
