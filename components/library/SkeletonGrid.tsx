import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { SPACING } from '@/constants/theme';

import { THUMBNAIL_ASPECT_RATIO } from './ChartBackdrop';
import { CARD_GAP } from './gridLayout';

interface SkeletonGridProps {
  readonly rowCount: number;
  readonly columnCount: number;
}

export function SkeletonGrid({ rowCount, columnCount }: SkeletonGridProps): ReactNode {
  return (
    <Skeleton style={styles.grid}>
      {Array.from({ length: rowCount }, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_column, columnIndex) => (
            <SkeletonCard key={columnIndex} />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

function SkeletonCard(): ReactNode {
  return (
    <Card style={styles.card}>
      <SkeletonBlock style={styles.preview} />
      <View style={styles.details}>
        <SkeletonBlock style={styles.title} />
        <SkeletonBlock style={styles.caption} />
        <SkeletonBlock style={styles.progress} />
        <SkeletonBlock style={styles.caption} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: CARD_GAP },
  row: { flexDirection: 'row', gap: CARD_GAP },
  card: { flex: 1 },
  preview: { aspectRatio: THUMBNAIL_ASPECT_RATIO, borderRadius: 0 },
  details: { gap: SPACING.md, padding: SPACING.md },
  title: { width: '75%', height: 14 },
  caption: { width: '55%', height: 10 },
  progress: { height: 6 },
});
