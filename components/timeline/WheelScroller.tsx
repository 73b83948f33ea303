import type { ReactNode } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

import { scrollWithPointer } from '@/hooks/canvas/scrollGestures';
import type { Viewport } from '@/hooks/canvas/useViewport';
import { useServices } from '@/hooks/useServices';
import type { WheelScrollEvent } from '@/types/services.types';

function scrollWithWheel(viewport: Viewport, { x, deltaX, deltaY }: WheelScrollEvent): void {
  'worklet';
  const { outlineWidth, maxTableOffset } = viewport.metrics.get();
  const mode = x < outlineWidth && maxTableOffset > 0 ? 'table' : 'timeline';
  viewport.isRevealActive.set(false);
  scrollWithPointer(viewport, mode, { x: -deltaX, y: -deltaY });
}

/** Must be the first child of the canvas, so that its view takes no touches. */
export function WheelScroller({ viewport }: { readonly viewport: Viewport }): ReactNode {
  const { WheelListener } = useServices();
  return (
    <WheelListener onWheelScroll={(event) => scheduleOnUI(scrollWithWheel, viewport, event)} />
  );
}
