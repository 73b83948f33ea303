import { useEffect } from 'react';
import { useWindowDimensions, type LayoutChangeEvent, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
// Reanimated skips timing animations while the system's Reduce Motion setting is on.
const TIMING = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface SheetMotionOptions {
  readonly isClosing: boolean;
  readonly isDraggable: boolean;
  readonly onDragDismiss: () => void;
}

interface SheetMotion {
  readonly scrimStyle: AnimatedStyle<ViewStyle>;
  readonly panelStyle: AnimatedStyle<ViewStyle>;
  readonly dragGesture: PanGesture;
  readonly handlePanelLayout: (event: LayoutChangeEvent) => void;
}

export function useSheetMotion({
  isClosing,
  isDraggable,
  onDragDismiss,
}: SheetMotionOptions): SheetMotion {
  const { height: windowHeight } = useWindowDimensions();
  const panelHeight = useSharedValue(windowHeight);
  /** 0 when the panel is fully open and 1 when it is below the window. */
  const hiddenFraction = useSharedValue(1);

  useEffect(() => {
    hiddenFraction.set(withTiming(isClosing ? 1 : 0, TIMING));
  }, [hiddenFraction, isClosing]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .enabled(isDraggable && !isClosing)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => {
      hiddenFraction.set(Math.max(event.translationY, 0) / panelHeight.get());
    })
    .onEnd((event, isCompleted) => {
      // The panel returns unless the dismissal completes, which a discard confirmation can prevent.
      hiddenFraction.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
      const isDismissal =
        event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      if (isCompleted && isDismissal) scheduleOnRN(onDragDismiss);
    });

  const scrimStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: 1 - hiddenFraction.get() }));
  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: hiddenFraction.get() * panelHeight.get() }],
  }));

  return {
    scrimStyle,
    panelStyle,
    dragGesture,
    handlePanelLayout: (event) => panelHeight.set(event.nativeEvent.layout.height),
  };
}
