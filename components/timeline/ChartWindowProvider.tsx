import type { ReactNode } from 'react';

import { ChartWindowContext } from '@/contexts/ChartWindowContext';
import { expandToTiles, getMountedWindow, getVisibleWindow } from '@/core/viewport/tiles';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import { useIsFirstFrame } from '@/hooks/canvas/useIsFirstFrame';
import type { Viewport } from '@/hooks/canvas/useViewport';
import { useVisibleRect } from '@/hooks/canvas/useVisibleRect';
import { useStableValue } from '@/hooks/useStableValue';
import type { ViewportMetrics } from '@/types/canvas.types';

interface ChartWindowProviderProps {
  readonly viewport: Viewport;
  readonly metrics: ViewportMetrics;
  readonly children: ReactNode;
}

/** Follows the scroll position. The first frame mounts no tile outside the viewport. */
export function ChartWindowProvider({
  viewport,
  metrics,
  children,
}: ChartWindowProviderProps): ReactNode {
  const { scene } = useChartScenes();
  const isFirstFrame = useIsFirstFrame();
  const visibleRect = useVisibleRect(viewport, scene, metrics);
  const visibleWindow = useStableValue(getVisibleWindow(visibleRect));
  const window = useStableValue(
    isFirstFrame ? expandToTiles(visibleRect) : getMountedWindow(visibleRect),
  );
  return (
    <ChartWindowContext value={{ window, visibleWindow, visibleRect }}>
      {children}
    </ChartWindowContext>
  );
}
