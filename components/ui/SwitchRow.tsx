import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, RADIUS, SHADOWS } from '@/constants/theme';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

import { createRowStyles } from './rowStyles';
import { RowText } from './RowText';
import { Touchable } from './Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 2;

interface SwitchRowProps {
  readonly label: string;
  readonly description?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  const rowStyles = useThemedStyles(createRowStyles);
  const styles = useThemedStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
      pressedStyle={rowStyles.pressed}
    >
      <RowText title={label} subtitle={description} />
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.full,
    backgroundColor: colors.summaryTrack,
  },
  checkedTrack: { backgroundColor: colors.action },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.onAction,
    boxShadow: SHADOWS.control,
  },
}));
