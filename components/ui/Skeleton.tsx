import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';

interface SkeletonBlockProps {
  readonly style: StyleProp<ViewStyle>;
}

interface SkeletonProps extends SkeletonBlockProps {
  readonly children: ReactNode;
}

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.5;
const REPEAT_FOREVER = -1;

/** Takes the space of a text or a control that is loading. */
export function SkeletonBlock({ style }: SkeletonBlockProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.block, style]} />;
}

/** Pulses its blocks on the UI thread, and announces them as loading. */
export function Skeleton({ style, children }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(pulse, REPEAT_FOREVER, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      aria-busy
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  block: { borderRadius: 6, backgroundColor: colors.surfaceMuted },
}));
