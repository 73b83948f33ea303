import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.5;
const REPEAT_FOREVER = -1;

export function Skeleton({ style }: { readonly style: StyleProp<ViewStyle> }): ReactNode {
  const styles = useThemedStyles(createStyles);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(pulse, REPEAT_FOREVER, true));
  }, [opacity]);

  return <Animated.View aria-hidden style={[styles.block, style, pulseStyle]} />;
}

const createStyles = defineStyles(({ colors }) => ({
  block: { borderRadius: 6, backgroundColor: colors.surfaceMuted },
}));
