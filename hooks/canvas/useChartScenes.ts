import { ChartSceneContext, type ChartScenes } from '@/contexts/ChartSceneContext';
import { useRequiredContext } from '@/hooks/useRequiredContext';

export function useChartScenes(): ChartScenes {
  return useRequiredContext(ChartSceneContext, 'GanttCanvas');
}
