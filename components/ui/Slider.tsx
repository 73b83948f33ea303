import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OPACITY, RADIUS, SHADOWS, SIZES } from '@/constants/theme';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

const THUMB_SIZE = 26;

export interface SliderProps {
  readonly label: string;
  readonly value: number;
  readonly min: number;
  readonly max: number;
  readonly step?: number;
  readonly valueText?: string;
  readonly onChange: (value: number) => void;
  readonly isDisabled?: boolean;
  /** Replaces the default progress track. */
  readonly track?: ReactNode;
}

/**
 * The platform's slider handles touch and accessibility. It is transparent and lies over our own
 * track and thumb, because its track height cannot be styled and cannot show a gradient.
 */
export function Slider(props: SliderProps): ReactNode {
  const { label, value, min, max, step = 1, valueText, onChange, isDisabled, track } = props;
  const styles = useThemedStyles(createStyles);
  const offset = `${((value - min) / (max - min)) * 100}%` as const;
  return (
    <View style={[styles.container, isDisabled && styles.disabled]}>
      <View style={styles.layer}>
        {track ?? (
          <View style={styles.track}>
            <View style={[styles.fill, { width: offset }]} />
          </View>
        )}
      </View>
      <View style={[styles.layer, styles.thumbLayer]}>
        <View style={[styles.thumb, { left: offset }]} />
      </View>
      <NativeSlider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        disabled={isDisabled}
        tapToSeek
        thumbTintColor="transparent"
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        onValueChange={onChange}
        style={styles.input}
      />
    </View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  container: { flexGrow: 1, flexShrink: 1, height: SIZES.touchTarget },
  disabled: { opacity: OPACITY.disabled },
  layer: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
  thumbLayer: { right: THUMB_SIZE },
  input: { position: 'absolute', inset: 0 },
  track: { overflow: 'hidden', borderRadius: RADIUS.full, backgroundColor: colors.borderDefault },
  fill: { height: 6, backgroundColor: colors.progressFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.borderDefault,
    backgroundColor: colors.onAction,
    boxShadow: SHADOWS.control,
  },
}));
