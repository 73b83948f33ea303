import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';
import { BAR_HEIGHT, BAR_RADIUS, HEADER_HEIGHT, ROW_HEIGHT } from '@/core/chart/metrics';
import { COMPACT_OUTLINE_WIDTH } from '@/core/viewport/outlineLayout';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { useWindowClass } from '@/hooks/useWindowClass';

/** Percentages of the outline's width and of the timeline's width. */
const ROWS = [
  { nameWidth: 68, barLeft: 6, barWidth: 26 },
  { nameWidth: 52, barLeft: 14, barWidth: 30 },
  { nameWidth: 74, barLeft: 32, barWidth: 16 },
  { nameWidth: 58, barLeft: 36, barWidth: 24 },
  { nameWidth: 46, barLeft: 44, barWidth: 28 },
  { nameWidth: 70, barLeft: 52, barWidth: 14 },
  { nameWidth: 62, barLeft: 60, barWidth: 22 },
  { nameWidth: 50, barLeft: 72, barWidth: 20 },
];
const WIDE_OUTLINE_RATIO = 0.4;
const NAME_HEIGHT = 12;

export function ChartSkeleton(): ReactNode {
  const styles = useThemedStyles(createStyles);
  const { width } = useWindowDimensions();
  const outlineWidth = useWindowClass().isWide ? width * WIDE_OUTLINE_RATIO : COMPACT_OUTLINE_WIDTH;
  return (
    <Skeleton style={styles.chart}>
      <View style={[styles.outline, { width: outlineWidth }]}>
        <View style={styles.header} />
        {ROWS.map(({ nameWidth }, index) => (
          <SkeletonBlock key={index} style={[styles.name, { width: `${nameWidth}%` }]} />
        ))}
      </View>
      <View style={styles.timeline}>
        <View style={styles.header} />
        {ROWS.map(({ barLeft, barWidth }, index) => (
          <SkeletonBlock
            key={index}
            style={[styles.bar, { left: `${barLeft}%`, width: `${barWidth}%` }]}
          />
        ))}
      </View>
    </Skeleton>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  chart: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  outline: { borderRightWidth: 1, borderColor: colors.borderDefault },
  timeline: { flex: 1 },
  header: { height: HEADER_HEIGHT, borderBottomWidth: 1, borderColor: colors.borderDefault },
  name: {
    height: NAME_HEIGHT,
    marginVertical: (ROW_HEIGHT - NAME_HEIGHT) / 2,
    marginLeft: SPACING.lg,
  },
  bar: {
    height: BAR_HEIGHT,
    marginVertical: (ROW_HEIGHT - BAR_HEIGHT) / 2,
    borderRadius: BAR_RADIUS,
  },
}));
