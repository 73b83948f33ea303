import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { RADIUS, SHADOWS, SIZES } from '@/constants/theme';
import { clamp } from '@/core/math';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { getAdjustableProps } from '@/utils/accessibilityActions';

const THUMB_SIZE = 26;
/** A scroll view's own threshold, so that a mostly vertical swipe scrolls the form. */
const DRAG_ACTIVATION_DISTANCE = 10;
/** A screen reader crosses the whole range in at most this many adjustments. */
const MAX_ADJUSTMENT_COUNT = 20;

export interface SliderProps {
  readonly label: string;
  readonly value: number;
  readonly min: number;
  readonly max: number;
  readonly valueText?: string;
  readonly onChange: (value: number) => void;
  /** Replaces the default progress track. */
  readonly track?: ReactNode;
}

/** Drawn here because the native slider has no gradient track, and a fixed height on Android. */
export function Slider(props: SliderProps): ReactNode {
  const { label, value, min, max, valueText, onChange } = props;
  const styles = useThemedStyles(createStyles);
  const [width, setWidth] = useState(0);
  const thumbTravel = Math.max(width - THUMB_SIZE, 1);
  const thumbOffset = ((value - min) / (max - min)) * thumbTravel;

  function changeValue(exactValue: number): void {
    const nextValue = clamp(Math.round(exactValue), min, max);
    if (nextValue !== value) onChange(nextValue);
  }

  function handleTouch({ x }: { readonly x: number }): void {
    changeValue(min + ((x - THUMB_SIZE / 2) / thumbTravel) * (max - min));
  }

  function adjustValue(direction: 1 | -1): void {
    changeValue(value + direction * Math.max(1, (max - min) / MAX_ADJUSTMENT_COUNT));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_ACTIVATION_DISTANCE).onStart(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...getAdjustableProps({ label, valueText, onAdjust: adjustValue })}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.container}
      >
        {props.track ?? (
          <View style={styles.track}>
            <View style={[styles.fill, { width: thumbOffset + THUMB_SIZE / 2 }]} />
          </View>
        )}
        <View style={[styles.thumb, { left: thumbOffset }]} />
      </View>
    </GestureDetector>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  container: { flexGrow: 1, height: SIZES.touchTarget, justifyContent: 'center' },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: colors.borderDefault,
  },
  fill: { position: 'absolute', height: '100%', backgroundColor: colors.progressFill },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.borderDefault,
    backgroundColor: colors.onAction,
    boxShadow: SHADOWS.control,
  },
}));
