import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';

import { CHIP_TARGET_PADDING } from './Chip';

interface ChipGroupProps {
  readonly label: string;
  readonly children: ReactNode;
  readonly style?: StyleProp<ViewStyle>;
}

export function ChipGroup({ label, children, style }: ChipGroupProps): ReactNode {
  return (
    <View role="group" aria-label={label} style={[styles.group, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    marginVertical: -CHIP_TARGET_PADDING,
  },
});
