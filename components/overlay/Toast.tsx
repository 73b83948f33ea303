import { useEffect, useState, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ANIMATION_DURATION_MS, FONTS, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOverlayStore } from '@/hooks/useOverlayStore';
import { useServices } from '@/hooks/useServices';
import { defineStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import type { ToastEntry } from '@/types/overlay.types';

const DISPLAY_DURATION_MS = 4000;
const DISPLAY_DURATION_WITH_ACTION_MS = 8000;
/** A screen reader has to move its focus through the screen to reach the action. */
const SCREEN_READER_DURATION_WITH_ACTION_MS = 60_000;
const SLIDE_DISTANCE = 12;
const TIMING = { duration: ANIMATION_DURATION_MS };

function useDisplayDuration(hasAction: boolean): number {
  const { systemUi } = useServices();
  const [isScreenReaderEnabled, setIsScreenReaderEnabled] = useState(false);

  useEffect(() => {
    if (hasAction) void systemUi.isScreenReaderEnabled().then(setIsScreenReaderEnabled);
  }, [systemUi, hasAction]);

  if (!hasAction) return DISPLAY_DURATION_MS;
  return isScreenReaderEnabled
    ? SCREEN_READER_DURATION_WITH_ACTION_MS
    : DISPLAY_DURATION_WITH_ACTION_MS;
}

export function Toast({ toast }: { readonly toast: ToastEntry }): ReactNode {
  const { id, message, action } = toast;
  const { removeToast } = useOverlayStore();
  const styles = useThemedStyles(createStyles);
  const visibility = useSharedValue(0);
  const motionStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    transform: [{ translateY: (1 - visibility.get()) * SLIDE_DISTANCE }],
  }));
  const duration = useDisplayDuration(action !== undefined);

  useAnnouncement(message);

  useEffect(() => {
    visibility.set(withTiming(1, TIMING));
    const fadeTimeout = setTimeout(() => visibility.set(withTiming(0, TIMING)), duration);
    const removalTimeout = setTimeout(() => removeToast(id), duration + ANIMATION_DURATION_MS);
    return () => {
      clearTimeout(fadeTimeout);
      clearTimeout(removalTimeout);
    };
  }, [visibility, removeToast, id, duration]);

  return (
    <Animated.View style={[styles.toast, !action && styles.passThrough, motionStyle]}>
      <Text role="alert" variant="secondary" color="inverseForeground" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            removeToast(id);
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="button" color="inverseAction" isCentered>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  toast: {
    minHeight: SIZES.fieldHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: 14,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
  passThrough: { pointerEvents: 'none' },
  // A long action wraps below the message instead of narrowing it.
  message: {
    flexGrow: 1,
    flexBasis: '62%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.medium,
  },
  action: {
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingRight: SPACING.lg,
  },
}));
