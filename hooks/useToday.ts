import { TodayContext } from '@/contexts/TodayContext';
import type { EpochDay } from '@/types/project.types';

import { useRequiredContext } from './useRequiredContext';

export function useToday(): EpochDay {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
