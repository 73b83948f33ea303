import { useDeferredValue, type ReactNode } from 'react';

import { ChartSceneContext } from '@/contexts/ChartSceneContext';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import type { ChartScene } from '@/types/chart.types';

interface SceneBoundaryProps {
  /** False for children that are off screen, or that may follow the bars by a few frames. */
  readonly isUrgent: boolean;
  readonly children: ReactNode;
}

/** Scenes that differ in these fields would not match on screen, and could not share cached lookups. */
function haveSameStructure(first: ChartScene, second: ChartScene): boolean {
  return (
    first.dayWidth === second.dayWidth &&
    first.colors === second.colors &&
    first.rows === second.rows &&
    first.schedule.graph === second.schedule.graph
  );
}

/** Passes changed dates to urgent children at once, and to others in a background render. */
export function SceneBoundary({ isUrgent, children }: SceneBoundaryProps): ReactNode {
  const scenes = useChartScenes();
  const deferredScenes = useDeferredValue(scenes);
  const canDefer = !isUrgent && haveSameStructure(scenes.scene, deferredScenes.scene);
  return (
    <ChartSceneContext value={canDefer ? deferredScenes : scenes}>{children}</ChartSceneContext>
  );
}
