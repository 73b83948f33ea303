import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CommandIconButton } from '@/components/editor/commands/CommandIconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { getZoomLevel, ZOOM_PRESETS } from '@/core/chart/timeScale';
import { useProjectSelector } from '@/hooks/useProjectSelector';
import { ZOOM_LEVELS } from '@/types/view.types';

interface ViewControlsProps {
  readonly onZoom: (dayWidth: number) => void;
  readonly style: StyleProp<ViewStyle>;
}

export function ViewControls({ onZoom, style }: ViewControlsProps): ReactNode {
  const { t } = useTranslation();
  const zoomLevel = useProjectSelector((state) => getZoomLevel(state.viewState.dayWidth));
  return (
    <View style={[styles.row, style]}>
      <SegmentedControl
        label={t('editor.zoom.label')}
        options={ZOOM_LEVELS.map((value) => ({ value, label: t(`editor.zoom.${value}`) }))}
        value={zoomLevel}
        onChange={(level) => onZoom(ZOOM_PRESETS[level])}
        style={styles.zoom}
      />
      <CommandIconButton commandId="scrollToToday" />
      <CommandIconButton commandId="toggleCriticalPath" selectedTone="error" />
      <CommandIconButton commandId="openFilter" />
      <CommandIconButton commandId="export" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  zoom: { flex: 1, marginRight: SPACING.xs },
});
