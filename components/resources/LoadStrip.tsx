import type { ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { HexColor } from '@/types/project.types';

interface LoadStripProps {
  /** The number of simultaneous tasks in each cell. */
  readonly taskCounts: readonly number[];
  readonly color: HexColor;
}

/** An overbooked cell is also taller, which sets it apart from a resource whose color is red. */
export function LoadStrip({ taskCounts, color }: LoadStripProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.strip}>
      {taskCounts.map((taskCount, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            taskCount === 1 && { backgroundColor: color },
            taskCount > 1 && styles.overbooked,
          ]}
        />
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  strip: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  cell: { flex: 1, height: 12, borderRadius: 3, backgroundColor: colors.surfaceMuted },
  overbooked: { height: 18, marginTop: -6, backgroundColor: colors.statusError },
}));
