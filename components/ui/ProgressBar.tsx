import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

interface ProgressBarProps {
  readonly percent: number;
  readonly label: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ percent, label, style }: ProgressBarProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, percent >= 100 && styles.complete, { width: `${percent}%` }]} />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.full, backgroundColor: colors.borderDefault },
  fill: { height: 6, borderRadius: RADIUS.full, backgroundColor: colors.progressFill },
  complete: { backgroundColor: colors.progressComplete },
}));
