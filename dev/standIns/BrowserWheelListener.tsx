import { type ReactNode, useEffect, useRef } from 'react';

import type { WheelListenerProps } from '@/types/services.types';

export function BrowserWheelListener({ onWheelScroll }: WheelListenerProps): ReactNode {
  const markerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const parent = markerRef.current?.parentElement;
    if (!parent) return;

    const handleWheel = (event: WheelEvent): void => {
      event.preventDefault();
      // Gesture Handler's web version would also turn a trackpad event into a pan.
      event.stopPropagation();
      const { clientX, deltaX, deltaY } = event;
      // The preview has no safe area, so `parent` starts at the left edge of the window.
      onWheelScroll({ x: clientX, deltaX, deltaY });
    };

    parent.addEventListener('wheel', handleWheel, { capture: true, passive: false });
    return () => parent.removeEventListener('wheel', handleWheel, { capture: true });
  }, [onWheelScroll]);

  return <div ref={markerRef} hidden />;
}
