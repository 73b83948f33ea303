import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { blendColors } from '@/core/chart/colors';
import { useTheme } from '@/hooks/useTheme';
import type { Resource } from '@/types/project.types';

/** Low enough for the foreground color to stay readable with any resource color. */
const TINT_OPACITY = 0.22;

export function ResourceAvatar({
  resource: { name, color },
}: {
  readonly resource: Resource;
}): ReactNode {
  const backgroundColor = blendColors(color, useTheme().colors.surface, TINT_OPACITY);
  const [initial = ''] = Array.from(name);
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor, borderColor: color }]}>
      <Text variant="rowTitle" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 2.5,
  },
});
