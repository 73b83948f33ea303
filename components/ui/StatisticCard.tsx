import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING, type ColorName } from '@/constants/theme';

import { Card } from './Card';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';

interface StatisticCardProps {
  readonly value: string;
  readonly label: string;
  readonly color?: ColorName;
  readonly style?: StyleProp<ViewStyle>;
}

export function StatisticCard({ value, label, color, style }: StatisticCardProps): ReactNode {
  return (
    <Card accessible style={[styles.card, style]}>
      <Text
        variant="statistic"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {value}
      </Text>
      <Text
        variant="caption"
        color="foregroundSubtle"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingVertical: 10, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
});
