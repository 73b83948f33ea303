import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { RowText } from '@/components/ui/RowText';
import { RADIUS, SPACING } from '@/constants/theme';
import { getRemainingRetentionDays } from '@/core/storage/retention';
import { useLibraryActions } from '@/hooks/useLibraryActions';
import { useOverlay } from '@/hooks/useOverlay';
import type { ProjectEntry } from '@/types/library.types';
import type { Timestamp } from '@/types/project.types';
import { joinDetails } from '@/utils/joinDetails';

import { ProjectThumbnail } from './ProjectThumbnail';
import { useConfirmPurge } from './useConfirmPurge';

interface DeletedProjectRowProps {
  readonly entry: ProjectEntry;
  readonly now: Timestamp;
}

export function DeletedProjectRow({ entry, now }: DeletedProjectRowProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { restoreProject } = useLibraryActions();
  const confirmPurge = useConfirmPurge();
  const subtitle = joinDetails([
    t('common.taskCount', { count: entry.summary.taskCount }),
    t('library.remainingDays', { count: getRemainingRetentionDays(entry.deletedAt ?? now, now) }),
  ]);

  function handleRestore(): void {
    // Shown first, so that the toast of a failed restore replaces it.
    showToast({ message: t('storage.restoredCount', { count: 1 }) });
    restoreProject(entry.id);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Card style={styles.thumbnail}>
          <ProjectThumbnail thumbnail={entry.thumbnail} />
        </Card>
        <RowText title={entry.title} subtitle={subtitle} />
      </View>
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="restore"
          isCompact
          label={t('library.restore')}
          accessibilityLabel={joinDetails([t('library.restore'), entry.title])}
          onPress={handleRestore}
          style={styles.restoreButton}
        />
        <IconButton
          variant="outlined"
          icon="delete-outline"
          color="statusError"
          label={joinDetails([t('common.delete'), entry.title])}
          onPress={() => void confirmPurge(entry.id)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: 88, borderRadius: RADIUS.small },
  restoreButton: { flex: 1 },
});
