import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CommandIconButton } from '@/components/editor/commands/CommandIconButton';
import { estimateLabelWidth } from '@/components/ui/estimateLabelWidth';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { RADIUS, SIZES, SPACING } from '@/constants/theme';
import { getZoomLevel, ZOOM_PRESETS } from '@/core/chart/timeScale';
import { useProjectSelector } from '@/hooks/useProjectSelector';
import { ZOOM_LEVELS } from '@/types/view.types';

/** The four buttons, and the padding inside and beside the zoom control. */
const FIXED_WIDTH = 4 * SIZES.touchTarget + SPACING.xl;

interface ViewControlsProps {
  readonly width: number;
  readonly onZoom: (dayWidth: number) => void;
}

/** Export is also in the menu, so it is omitted when the zoom labels need its space. */
export function ViewControls({ width, onZoom }: ViewControlsProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const zoomLevel = useProjectSelector((state) => getZoomLevel(state.viewState.dayWidth));
  const options = ZOOM_LEVELS.map((value) => ({ value, label: t(`editor.zoom.${value}`) }));
  const maxLabelWidth = (width - FIXED_WIDTH) / options.length;
  const hasExportButton = options.every(
    ({ label }) => estimateLabelWidth(label, 'control', fontScale) <= maxLabelWidth,
  );
  return (
    <View style={[styles.row, { width }]}>
      <SegmentedControl
        label={t('editor.zoom.label')}
        options={options}
        value={zoomLevel}
        onChange={(level) => onZoom(ZOOM_PRESETS[level])}
        isProportional
        style={styles.zoom}
      />
      <CommandIconButton commandId="scrollToToday" />
      <CommandIconButton commandId="toggleCriticalPath" selectedTone="error" />
      <CommandIconButton commandId="openFilter" />
      {hasExportButton && <CommandIconButton commandId="export" />}
    </View>
  );
}

export function ViewControlsSkeleton({ width }: Pick<ViewControlsProps, 'width'>): ReactNode {
  return (
    <View style={[styles.row, { width }]}>
      <SkeletonBlock style={styles.zoomSkeleton} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  zoom: { flex: 1, marginRight: SPACING.xs },
  zoomSkeleton: { width: '50%', height: SIZES.touchTarget, borderRadius: RADIUS.field },
});
