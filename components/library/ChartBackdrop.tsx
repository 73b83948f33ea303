import type { ReactNode } from 'react';
import { View } from 'react-native';

import { THUMBNAIL_HEIGHT, THUMBNAIL_WIDTH } from '@/core/chart/thumbnail';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

export const THUMBNAIL_ASPECT_RATIO = THUMBNAIL_WIDTH / THUMBNAIL_HEIGHT;
const GRID_LINE_OFFSETS = ['20%', '40%', '60%', '80%'] as const;

/** Themed grid lines behind a transparent miniature chart. */
export function ChartBackdrop({ children }: { readonly children: ReactNode }): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.backdrop}>
      {GRID_LINE_OFFSETS.map((left) => (
        <View key={left} style={[styles.gridLine, { left }]} />
      ))}
      {children}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  backdrop: { aspectRatio: THUMBNAIL_ASPECT_RATIO, alignItems: 'center', justifyContent: 'center' },
  gridLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.gridLine },
}));
