import { OverlayContext } from '@/contexts/OverlayContext';
import type { OverlayStore } from '@/contexts/stores/overlayStore';

import { useRequiredContext } from './useRequiredContext';

export function useOverlayStore(): OverlayStore {
  return useRequiredContext(OverlayContext, 'OverlayProvider');
}
