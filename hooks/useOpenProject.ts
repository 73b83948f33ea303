import { useSyncExternalStore } from 'react';

import { OpenProjectContext } from '@/contexts/OpenProjectContext';
import type { OpenProjectState } from '@/types/openProject.types';

import { useRequiredContext } from './useRequiredContext';

/** Returns the open project, or the one that was closed last. Throws if none was ever opened. */
export function useOpenProject(): OpenProjectState {
  const store = useRequiredContext(OpenProjectContext, 'OpenProjectProvider');
  return useSyncExternalStore(store.subscribe, store.getState);
}
