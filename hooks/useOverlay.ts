import type { OverlayActions } from '@/types/overlay.types';

import { useOverlayStore } from './useOverlayStore';

/** The returned object never changes, and showing an overlay does not re-render the caller. */
export function useOverlay(): OverlayActions {
  return useOverlayStore().actions;
}
