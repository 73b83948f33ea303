import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from '@/components/layout/ContentColumn';
import { FormScreen } from '@/components/layout/FormScreen';
import { DeletedProjectRow } from '@/components/library/DeletedProjectRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/theme';
import { RETENTION_DAYS } from '@/core/storage/retention';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLibrary } from '@/hooks/useLibrary';

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const now = useCurrentTime();
  const entries = [...useLibrary().deletedProjects].sort(
    (first, second) => (second.deletedAt ?? 0) - (first.deletedAt ?? 0),
  );
  return (
    <FormScreen title={t('library.recentlyDeleted')} exitIcon="back" isScrollable={false}>
      <FlatList
        data={entries}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + SPACING.lg }]}
        renderItem={({ item }) => (
          <ContentColumn>
            <DeletedProjectRow entry={item} now={now} />
          </ContentColumn>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="delete-outline"
            title={t('library.noDeletedProjects')}
            message={t('library.retention', { count: RETENTION_DAYS })}
            style={styles.emptyState}
          />
        }
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
  emptyState: { flexGrow: 0.8, justifyContent: 'center' },
});
