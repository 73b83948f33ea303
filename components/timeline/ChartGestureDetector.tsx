import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createLongPressGesture, createTapGesture } from '@/hooks/canvas/pressGestures';
import { createPanGesture, createPinchGesture } from '@/hooks/canvas/scrollGestures';
import type { DragTracker } from '@/hooks/canvas/useDragTracker';
import type { PressHandlers } from '@/hooks/canvas/usePressHandlers';
import type { TouchState } from '@/hooks/canvas/useTouchState';
import type { Viewport } from '@/hooks/canvas/useViewport';
import type { CanvasTouch } from '@/types/canvas.types';

interface ChartGestureDetectorProps {
  readonly isEnabled: boolean;
  readonly viewport: Viewport;
  readonly touchState: TouchState;
  readonly dragTracker: DragTracker;
  readonly onTap: (touch: CanvasTouch, isDoubleTap: boolean) => void;
  readonly onLongPress: PressHandlers['onLongPress'];
  readonly children: ReactNode;
}

/** Creates the gestures only once `isEnabled`, because that copies their worklets to the UI thread. */
export function ChartGestureDetector({
  isEnabled,
  viewport,
  touchState,
  dragTracker,
  onTap,
  onLongPress,
  children,
}: ChartGestureDetectorProps): ReactNode {
  // With no gesture at all, the detector would use another wrapper and later remount its children.
  const gesture = isEnabled
    ? Gesture.Race(
        createTapGesture(viewport, touchState, onTap),
        Gesture.Simultaneous(
          createPanGesture(viewport, touchState, dragTracker),
          createPinchGesture(viewport, touchState),
          createLongPressGesture(viewport, touchState, onLongPress),
        ),
      )
    : Gesture.Manual().enabled(false);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.panes}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1, flexDirection: 'row' } });
