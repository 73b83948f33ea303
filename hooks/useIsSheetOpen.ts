import { useSyncExternalStore } from 'react';

import { getTopSheetId } from '@/contexts/stores/overlayStore';

import { useOverlayStore } from './useOverlayStore';

/** True while any sheet, confirmation or progress is open. */
export function useIsSheetOpen(): boolean {
  const { subscribe, getState } = useOverlayStore();
  return useSyncExternalStore(subscribe, () => getTopSheetId(getState()) !== null);
}
