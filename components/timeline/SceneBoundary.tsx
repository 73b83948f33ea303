import { useDeferredValue, type ReactNode } from 'react';

import { ChartSceneContext } from '@/contexts/ChartSceneContext';
import { useChartScenes } from '@/hooks/canvas/useChartScenes';
import type { ChartScene } from '@/types/chart.types';

interface SceneBoundaryProps {
  readonly isVisible: boolean;
  readonly children: ReactNode;
}

/** Scenes that differ in these fields would not line up, and could not share cached lookups. */
function haveSameStructure(first: ChartScene, second: ChartScene): boolean {
  return (
    first.dayWidth === second.dayWidth &&
    first.rows === second.rows &&
    first.schedule.graph === second.schedule.graph
  );
}

/** Passes changed dates to visible children at once, and to others in a background render. */
export function SceneBoundary({ isVisible, children }: SceneBoundaryProps): ReactNode {
  const scenes = useChartScenes();
  const deferredScenes = useDeferredValue(scenes);
  const canDefer = !isVisible && haveSameStructure(scenes.scene, deferredScenes.scene);
  return (
    <ChartSceneContext value={canDefer ? deferredScenes : scenes}>{children}</ChartSceneContext>
  );
}
