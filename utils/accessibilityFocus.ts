import type { RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

type ViewRef = RefObject<View | null>;

// React Native cannot query the screen reader's focus, so the last pressed control represents it.
let lastPressedViewRef: ViewRef = { current: null };

export function recordPressedView(viewRef: ViewRef): void {
  lastPressedViewRef = viewRef;
}

export function getLastPressedViewRef(): ViewRef {
  return lastPressedViewRef;
}

/** Does nothing if the view is unmounted or the renderer has no accessibility events. */
export function moveAccessibilityFocus(viewRef: ViewRef): void {
  if (viewRef.current && 'sendAccessibilityEvent' in AccessibilityInfo) {
    AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
  }
}
