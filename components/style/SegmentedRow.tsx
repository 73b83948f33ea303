import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { estimateLabelWidth } from '@/components/ui/estimateLabelWidth';
import { createRowStyles } from '@/components/ui/rowStyles';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

const MIN_CONTROL_WIDTH = 232;

interface SegmentedRowProps<Value> {
  readonly label: string;
  readonly options: readonly SegmentOption<Value>[];
  /** Null selects no segment. */
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
}

/** A row of a `RowGroup`. The control wraps below a label that leaves it too little space. */
export function SegmentedRow<Value extends string>(props: SegmentedRowProps<Value>): ReactNode {
  const rowStyles = useThemedStyles(createRowStyles);
  const { fontScale } = useWindowDimensions();
  const labelWidths = props.options.map(({ label }) =>
    estimateLabelWidth(label, 'control', fontScale),
  );
  const segmentWidth = Math.max(...labelWidths) + SPACING.sm;
  const flexBasis = Math.max(props.options.length * segmentWidth, MIN_CONTROL_WIDTH);
  return (
    <View style={[rowStyles.row, styles.row]}>
      <Text aria-hidden variant="rowTitle" style={styles.label}>
        {props.label}
      </Text>
      <SegmentedControl {...props} style={[styles.control, { flexBasis }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', rowGap: SPACING.xs, paddingVertical: 6, paddingRight: 10 },
  label: { minWidth: 56, paddingVertical: SPACING.xs },
  control: { flexGrow: 1, flexShrink: 1 },
});
