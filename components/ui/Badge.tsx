import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, TONES, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { MAX_COMPACT_FONT_SCALE, Text } from './Text';

interface BadgeProps {
  readonly label: string;
  readonly tone: Tone;
  readonly style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone, style }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, tint } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }, style]}>
      <Text variant="badge" color={foreground} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.field },
});
