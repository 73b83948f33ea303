import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/overlay/ActionSheet';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLibraryActions } from '@/hooks/useLibraryActions';
import { useOpenEditor } from '@/hooks/useOpenEditor';
import { useOverlay } from '@/hooks/useOverlay';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useShareProjectFile } from '@/hooks/useShareProjectFile';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { ReadErrorCause, UnreadableEntry } from '@/types/library.types';

import { THUMBNAIL_ASPECT_RATIO } from './ChartBackdrop';
import { LibraryCard } from './LibraryCard';
import { useConfirmPurge } from './useConfirmPurge';

const CAUSE_KEYS = {
  ioError: 'storage.readFailed',
  newerVersion: 'storage.newerVersion',
  invalidJson: 'library.damaged',
  unknownFormat: 'library.damaged',
  invalidField: 'library.damaged',
  invalidStructure: 'library.damaged',
} as const satisfies Record<ReadErrorCause, string>;

interface UnreadableCardProps {
  readonly entry: UnreadableEntry;
  readonly width: number;
}

export function UnreadableCard({ entry, width }: UnreadableCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { showSheet } = useOverlay();
  const actions = useUnreadableActions(entry);
  const title = t('library.couldNotOpen');
  const cause = t(CAUSE_KEYS[entry.cause]);

  function showActions(): void {
    showSheet(<ActionSheet title={title} subtitle={cause} actions={actions} />);
  }

  return (
    <LibraryCard
      title={title}
      summary={cause}
      width={width}
      onPress={showActions}
      onShowActions={showActions}
      preview={
        <View style={styles.preview}>
          <Icon name="error-outline" size={36} color="statusError" />
        </View>
      }
    >
      {entry.recoverableTitle !== null && (
        <Text variant="caption" numberOfLines={1}>
          {entry.recoverableTitle}
        </Text>
      )}
      <Text variant="caption" color="foregroundSubtle">
        {cause}
      </Text>
    </LibraryCard>
  );
}

function useUnreadableActions({ id, cause, recoverableTitle }: UnreadableEntry): SheetAction[] {
  const { t } = useTranslation();
  const { recoverProject } = useLibraryActions();
  const { openProject } = useProjectActions();
  const openEditor = useOpenEditor();
  const shareProjectFile = useShareProjectFile();
  const confirmPurge = useConfirmPurge();

  /** Reads the file first, so that another failure does not enter the editor and leave it again. */
  function retryOpening(): void {
    if (openProject(id)) openEditor(id);
  }

  function openPreviousRevision(): void {
    const copyId = recoverProject(id);
    if (copyId !== null) openEditor(copyId);
  }

  const recoveryActions: SheetAction[] = [];
  if (cause === 'ioError') {
    recoveryActions.push({
      icon: 'refresh',
      label: t('common.retry'),
      onPress: retryOpening,
    });
  }
  if (recoverableTitle !== null) {
    recoveryActions.push({
      icon: 'history',
      label: t('library.openPrevious'),
      description: recoverableTitle,
      onPress: openPreviousRevision,
    });
  }
  return [
    ...recoveryActions,
    { icon: 'ios-share', label: t('library.shareFile'), onPress: () => void shareProjectFile(id) },
    {
      icon: 'delete-outline',
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => void confirmPurge(id),
    },
  ];
}

const createStyles = defineStyles(({ colors }) => ({
  preview: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.statusErrorTint,
  },
}));
