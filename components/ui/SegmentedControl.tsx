import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

import { MAX_COMPACT_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

export interface SegmentOption<Value> {
  readonly value: Value;
  readonly label: string;
}

interface SegmentedControlProps<Value> {
  readonly label: string;
  readonly options: readonly SegmentOption<Value>[];
  /** Null selects no segment, as for a selection with mixed values. */
  readonly value: Value | null;
  readonly onChange: (value: Value) => void;
  /** Divides the width by label length instead of equally, for a narrow control. */
  readonly isProportional?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isProportional = false,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.target, !isProportional && styles.equalTarget]}
        >
          <View style={[styles.segment, option.value === value && styles.selected]}>
            <Text
              variant="control"
              color={option.value === value ? 'foreground' : 'foregroundSubtle'}
              isCentered
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingVertical: TRACK_PADDING,
  },
  equalTarget: { flexBasis: 0, minWidth: 0 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs / 2,
    borderRadius: RADIUS.field - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: SHADOWS.control },
}));
