import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useBackup } from '@/hooks/useBackup';
import { useFormatter } from '@/hooks/useFormatter';
import { useLibrary } from '@/hooks/useLibrary';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { formatNumber } = useFormatter();
  const { shareBackup, restoreBackup } = useBackup();
  const deletedCount = useLibrary().deletedProjects.length;
  return (
    <Section label={t('settings.data')} footnote={t('settings.dataFootnote')}>
      <RowGroup>
        <ListRow icon="save-alt" title={t('settings.backUp')} onPress={() => void shareBackup()} />
        <ListRow
          icon="restore"
          title={t('settings.restore')}
          onPress={() => void restoreBackup()}
        />
        <ListRow
          icon="delete-outline"
          title={t('library.recentlyDeleted')}
          value={deletedCount > 0 ? formatNumber(deletedCount) : undefined}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </RowGroup>
    </Section>
  );
}
