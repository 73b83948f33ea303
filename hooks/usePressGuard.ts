import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';

import { PressGuardContext } from '@/contexts/PressGuardContext';

/**
 * Returns a function that is false once the caller's screen or sheet is covered or closing. A phone
 * hit-tests on the UI thread, so the second tap of a double tap can reach a control while the
 * JavaScript thread is still handling the first, before any change of `pointerEvents` applies.
 */
export function usePressGuard(): () => boolean {
  const isTopLayer = use(PressGuardContext);
  const screenNavigation = use(NavigationContext);
  return () => isTopLayer() && (screenNavigation?.isFocused() ?? true);
}
