import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { createRowStyles } from './rowStyles';
import { Slider, type SliderProps } from './Slider';
import { Text } from './Text';

export function SliderRow(props: SliderProps & { readonly valueText: string }): ReactNode {
  const rowStyles = useThemedStyles(createRowStyles);
  return (
    <View style={rowStyles.row}>
      <Text aria-hidden variant="rowTitle" style={styles.label}>
        {props.label}
      </Text>
      <Slider {...props} />
      <Text variant="rowTitle" isTabular style={styles.value}>
        {props.valueText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '40%', marginRight: SPACING.sm },
  value: { minWidth: 46, textAlign: 'right' },
});
