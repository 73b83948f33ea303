import { useEffect } from 'react';

import { buildHitMap } from '@/core/gestures/hitMap';
import type { OutlineLayout, Selection } from '@/types/canvas.types';
import type { ChartScene, Rect } from '@/types/chart.types';

import type { Viewport } from './useViewport';

/** Copies the touch targets in `window` to the UI thread, where a pan chooses to scroll or drag. */
export function useHitMap(
  { hitMap }: Viewport,
  scene: ChartScene,
  window: Rect,
  outlineLayout: OutlineLayout,
  selection: Selection,
): void {
  useEffect(() => {
    hitMap.set(buildHitMap(scene, window, outlineLayout, selection));
  }, [hitMap, scene, window, outlineLayout, selection]);
}
