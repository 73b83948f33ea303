import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { FONTS, SPACING } from '@/constants/theme';
import { ROW_HEIGHT } from '@/core/chart/metrics';
import { findEdgeMarker, type Side } from '@/core/viewport/edgeMarkers';
import { BAND_HEIGHT, listRowIndices } from '@/core/viewport/tiles';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { Point } from '@/types/chart.types';

interface EdgeMarkerBandProps extends Point {
  readonly width: number;
}

interface MarkerTextProps {
  readonly side: Side;
  readonly date: string;
  readonly rowIndex: number;
}

const MARKER_HEIGHT = 20;

function MarkerText({ side, date, rowIndex }: MarkerTextProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const top = rowIndex * ROW_HEIGHT + (ROW_HEIGHT - MARKER_HEIGHT) / 2;
  return (
    <Text allowFontScaling={false} style={[styles.marker, styles[side], { top }]}>
      {side === 'left' ? `‹ ${date}` : `${date} ›`}
    </Text>
  );
}

/** Points to the bars of one band that lie outside the visible span from `x` to `x + width`. */
export function EdgeMarkerBand({ x, y, width }: EdgeMarkerBandProps): ReactNode {
  const { scene } = useChartScenes();
  const { formatDate, formatShortDate } = scene.formatter;
  const rowIndices = listRowIndices({ y, height: BAND_HEIGHT }, scene.rows.items.length);
  const markers = rowIndices.map((rowIndex, slotIndex) => {
    const marker = findEdgeMarker(scene, rowIndex, { x, width });
    if (marker === null) return null;
    const date = marker.isDistant ? formatDate(marker.day) : formatShortDate(marker.day);
    return <MarkerText key={slotIndex} side={marker.side} date={date} rowIndex={rowIndex} />;
  });
  return <>{markers}</>;
}

const createStyles = defineStyles(({ colors }) => ({
  marker: {
    position: 'absolute',
    paddingHorizontal: 6,
    borderWidth: 1,
    borderRadius: MARKER_HEIGHT / 2,
    borderColor: colors.gridLine,
    backgroundColor: colors.surface,
    fontFamily: FONTS.medium,
    fontSize: 11,
    lineHeight: MARKER_HEIGHT - 2,
    color: colors.foregroundSubtle,
  },
  left: { left: SPACING.xs },
  right: { right: SPACING.xs },
}));
