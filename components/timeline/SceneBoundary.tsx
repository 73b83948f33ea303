import { useDeferredValue, type ReactNode } from 'react';

import { ChartSceneContext } from '@/contexts/ChartSceneContext';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';

interface SceneBoundaryProps {
  readonly isVisible: boolean;
  readonly children: ReactNode;
}

/** Passes a changed scene to visible children at once, and to others in a background render. */
export function SceneBoundary({ isVisible, children }: SceneBoundaryProps): ReactNode {
  const scenes = useChartScenes();
  const deferredScenes = useDeferredValue(scenes);
  return (
    <ChartSceneContext value={isVisible ? scenes : deferredScenes}>{children}</ChartSceneContext>
  );
}
