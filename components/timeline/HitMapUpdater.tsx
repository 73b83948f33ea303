import { useEffect, type ReactNode } from 'react';

import { buildHitMap } from '@/core/gestures/hitMap';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import { useChartWindow } from '@/hooks/canvas/useChartWindow';
import type { Viewport } from '@/hooks/canvas/useViewport';
import type { OutlineLayout, Selection } from '@/types/canvas.types';

interface HitMapUpdaterProps {
  readonly viewport: Viewport;
  readonly outlineLayout: OutlineLayout;
  readonly selection: Selection;
}

/** Copies the mounted touch targets to the UI thread, where a pan chooses to scroll or drag. */
export function HitMapUpdater({
  viewport: { hitMap },
  outlineLayout,
  selection,
}: HitMapUpdaterProps): ReactNode {
  const { scene } = useChartScenes();
  const { window } = useChartWindow();

  useEffect(() => {
    hitMap.set(buildHitMap(scene, window, outlineLayout, selection));
  }, [hitMap, scene, window, outlineLayout, selection]);

  return null;
}
