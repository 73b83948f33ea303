import { useEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useOverlayStore } from './useOverlayStore';

/**
 * Returns the `onLayout` handler for a view docked at the bottom of the window.
 * While `isActive`, toasts appear above that view.
 */
export function useToastInset(isActive: boolean): (event: LayoutChangeEvent) => void {
  const { addToastInset } = useOverlayStore();
  const [height, setHeight] = useState(0);

  useEffect(
    () => (isActive ? addToastInset(height) : undefined),
    [addToastInset, isActive, height],
  );

  return (event) => setHeight(event.nativeEvent.layout.height);
}
