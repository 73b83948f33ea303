import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';
import { BAR_HEIGHT, BAR_RADIUS, HEADER_HEIGHT, ROW_HEIGHT } from '@/core/chart/metrics';
import { COMPACT_OUTLINE_WIDTH } from '@/core/viewport/outlineLayout';

const ROWS = [
  { nameWidth: 96, barX: 12, barWidth: 72 },
  { nameWidth: 72, barX: 56, barWidth: 88 },
  { nameWidth: 104, barX: 84, barWidth: 48 },
  { nameWidth: 80, barX: 112, barWidth: 64 },
];

export function ChartSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.chart}>
      {ROWS.map(({ nameWidth, barX, barWidth }) => (
        <View key={barX} style={styles.row}>
          <SkeletonBlock style={[styles.name, { width: nameWidth }]} />
          <SkeletonBlock
            style={[styles.bar, { left: COMPACT_OUTLINE_WIDTH + barX, width: barWidth }]}
          />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, paddingTop: HEADER_HEIGHT },
  row: { height: ROW_HEIGHT, justifyContent: 'center' },
  name: { height: 12, marginLeft: SPACING.lg },
  bar: { position: 'absolute', height: BAR_HEIGHT, borderRadius: BAR_RADIUS },
});
