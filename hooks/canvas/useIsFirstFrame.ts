import { useDeferredValue } from 'react';

/** Returns true on mount, then false from a background render that does not delay the first frame. */
export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}
