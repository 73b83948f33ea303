import { ChartWindowContext, type ChartWindow } from '@/contexts/ChartWindowContext';
import { useRequiredContext } from '@/hooks/useRequiredContext';

export function useChartWindow(): ChartWindow {
  return useRequiredContext(ChartWindowContext, 'ChartWindowProvider');
}
