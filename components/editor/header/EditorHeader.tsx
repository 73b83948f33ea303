import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useExecuteCommand } from '@/components/editor/commands/CommandContext';
import { CommandIconButton } from '@/components/editor/commands/CommandIconButton';
import { MenuSheet } from '@/components/editor/sheets/MenuSheet';
import type { OpeningStage } from '@/components/editor/useStagedOpening';
import { IconButton } from '@/components/ui/IconButton';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { SIZES, SPACING } from '@/constants/theme';
import { clamp } from '@/core/math';
import { useOverlay } from '@/hooks/useOverlay';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useWindowClass } from '@/hooks/useWindowClass';

import { ProjectTitle } from './ProjectTitle';
import { ViewControls, ViewControlsSkeleton } from './ViewControls';

// The widths of the single-row header, in points.
const TITLE_AND_BUTTONS_WIDTH = 370;
const MIN_CONTROLS_WIDTH = 290;
const MAX_CONTROLS_WIDTH = 396;

interface EditorHeaderProps {
  readonly stage: OpeningStage;
  /** Drops the second row, to leave space for the chart above the keyboard. */
  readonly isTyping: boolean;
  readonly onZoom: (dayWidth: number) => void;
}

function HistoryAndMenuButtons(): ReactNode {
  const { t } = useTranslation();
  const { showSheet } = useOverlay();
  const executeCommand = useExecuteCommand();
  return (
    <>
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

/** The title sets the height, so it mounts with the chart, beside the space of the controls. */
export function EditorHeader({ stage, isTyping, onZoom }: EditorHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isShort, isSingleRow } = useWindowClass();
  const { left, right } = useSafeAreaInsets();
  const rowWidth = useWindowDimensions().width - left - right - 2 * SPACING.xs;
  const controlsWidth = isSingleRow
    ? clamp(rowWidth - TITLE_AND_BUTTONS_WIDTH, MIN_CONTROLS_WIDTH, MAX_CONTROLS_WIDTH)
    : rowWidth - SPACING.md;
  const viewControls =
    stage === 'controls' ? (
      <ViewControls onZoom={onZoom} width={controlsWidth} />
    ) : (
      <ViewControlsSkeleton width={controlsWidth} />
    );
  return (
    <View style={[styles.header, isShort && styles.shortHeader]}>
      <View style={styles.row}>
        <IconButton
          icon="arrow-back-ios-new"
          iconSize={18}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        {stage === 'skeleton' ? <SkeletonBlock style={styles.titleSkeleton} /> : <ProjectTitle />}
        {isSingleRow && viewControls}
        {stage === 'controls' ? <HistoryAndMenuButtons /> : <View style={styles.buttonSpace} />}
      </View>
      {!isSingleRow && !isTyping && viewControls}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingVertical: 6 },
  shortHeader: { paddingVertical: 3 },
  row: { flexDirection: 'row', alignItems: 'center' },
  titleSkeleton: { width: 140, height: 18 },
  buttonSpace: { width: 3 * SIZES.touchTarget },
});
