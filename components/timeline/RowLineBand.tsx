import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ROW_HEIGHT } from '@/core/chart/metrics';
import { BAND_HEIGHT, listRowIndices } from '@/core/viewport/tiles';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

interface RowLineBandProps {
  readonly y: number;
  readonly rowCount: number;
}

/** The lines are views, so that a tile without bars needs no bitmap. */
export function RowLineBand({ y, rowCount }: RowLineBandProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const lineCount = listRowIndices({ y, height: BAND_HEIGHT }, rowCount).length;
  return (
    <View style={[styles.band, { top: y }]}>
      {Array.from({ length: lineCount }, (_, index) => (
        <View key={index} style={styles.row} />
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  band: { position: 'absolute', left: 0, right: 0 },
  row: { height: 1, marginTop: ROW_HEIGHT - 1, backgroundColor: colors.gridLine },
}));
