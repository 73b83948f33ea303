import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/types/services.types';

import { useRequiredContext } from './useRequiredContext';

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
