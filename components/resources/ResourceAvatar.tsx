import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { getReadableTextColor } from '@/core/chart/colors';
import type { Resource } from '@/types/project.types';

export function ResourceAvatar({ resource }: { readonly resource: Resource }): ReactNode {
  const [initial = ''] = Array.from(resource.name);
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: resource.color }]}>
      <Text
        variant="rowTitle"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={{ color: getReadableTextColor(resource.color) }}
      >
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
  },
});
