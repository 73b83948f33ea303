import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useExecuteCommand } from '@/components/editor/commands/CommandContext';
import { CommandIconButton } from '@/components/editor/commands/CommandIconButton';
import { MenuSheet } from '@/components/editor/sheets/MenuSheet';
import { IconButton } from '@/components/ui/IconButton';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { clamp } from '@/core/math';
import { useOverlay } from '@/hooks/useOverlay';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useWindowClass } from '@/hooks/useWindowClass';

import { ProjectTitle } from './ProjectTitle';
import { ViewControls } from './ViewControls';

// The widths of the single-row header, in points.
const TITLE_AND_BUTTONS_WIDTH = 370;
const MIN_CONTROLS_WIDTH = 290;
const MAX_CONTROLS_WIDTH = 396;

interface EditorHeaderProps {
  /** While false, the header has its final height but shows only Back and reads no project. */
  readonly hasControls: boolean;
  /** Drops the second row, to leave space for the chart above the keyboard. */
  readonly isTyping: boolean;
  readonly onZoom: (dayWidth: number) => void;
}

function useRowWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return useWindowDimensions().width - left - right - 2 * SPACING.xs;
}

function TitleControls({ onZoom }: Pick<EditorHeaderProps, 'onZoom'>): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const executeCommand = useExecuteCommand();
  const { isSingleRow } = useWindowClass();
  const availableWidth = useRowWidth() - TITLE_AND_BUTTONS_WIDTH;
  return (
    <>
      <ProjectTitle />
      {isSingleRow && (
        <ViewControls
          onZoom={onZoom}
          width={clamp(availableWidth, MIN_CONTROLS_WIDTH, MAX_CONTROLS_WIDTH)}
        />
      )}
      <CommandIconButton commandId="undo" />
      <CommandIconButton commandId="redo" />
      <IconButton
        icon="more-vert"
        label={t('editor.commands.menu')}
        onPress={() => showSheet(<MenuSheet executeCommand={executeCommand} />)}
      />
    </>
  );
}

export function EditorHeader({ hasControls, isTyping, onZoom }: EditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isShort, isSingleRow } = useWindowClass();
  const rowWidth = useRowWidth();
  return (
    <View style={[styles.header, isShort && styles.shortHeader]}>
      <View style={styles.row}>
        <IconButton
          icon="arrow-back-ios-new"
          iconSize={18}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        {hasControls ? (
          <TitleControls onZoom={onZoom} />
        ) : (
          <SkeletonBlock style={styles.titleSkeleton} />
        )}
      </View>
      {!isSingleRow &&
        !isTyping &&
        (hasControls ? (
          <ViewControls onZoom={onZoom} width={rowWidth - SPACING.md} />
        ) : (
          <SkeletonBlock style={styles.controlsSkeleton} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingVertical: 6 },
  shortHeader: { paddingVertical: 3 },
  row: { flexDirection: 'row', alignItems: 'center' },
  titleSkeleton: { width: 160, height: 18 },
  controlsSkeleton: {
    width: 190,
    height: SIZES.touchTarget,
    marginLeft: SPACING.md,
    borderRadius: RADIUS.field,
  },
});
