import { type ReactNode, useEffect, useRef } from 'react';

import type { WheelListenerProps } from '@/types/services.types';

export function BrowserWheelListener({ onWheelScroll }: WheelListenerProps): ReactNode {
  const markerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    function handleWheel(this: HTMLElement, event: WheelEvent): void {
      event.preventDefault();
      // Gesture Handler's web version would also turn a trackpad event into a pan.
      event.stopPropagation();
      const { clientX, deltaX, deltaY } = event;
      onWheelScroll({ x: clientX - this.getBoundingClientRect().left, deltaX, deltaY });
    }

    const parent = markerRef.current?.parentElement;
    parent?.addEventListener('wheel', handleWheel, { capture: true, passive: false });
    return () => parent?.removeEventListener('wheel', handleWheel, { capture: true });
  }, [onWheelScroll]);

  return <div ref={markerRef} hidden />;
}
