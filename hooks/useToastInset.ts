import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useOverlayStore } from './useOverlayStore';

/**
 * Returns the `onLayout` handler for a view docked `bottomOffset` above the window's bottom edge.
 * While `isActive`, toasts appear above that view.
 */
export function useToastInset(
  isActive: boolean,
  bottomOffset = 0,
): (event: LayoutChangeEvent) => void {
  const { addToastInset } = useOverlayStore();
  const [height, setHeight] = useState(0);

  useEffect(
    () => (isActive ? addToastInset(bottomOffset + height) : undefined),
    [addToastInset, isActive, bottomOffset, height],
  );

  return (event) => setHeight(event.nativeEvent.layout.height);
}
