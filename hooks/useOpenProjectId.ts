import { useSyncExternalStore } from 'react';

import { OpenProjectContext } from '@/contexts/OpenProjectContext';

import { useRequiredContext } from './useRequiredContext';

/** Returns null while no project is open. */
export function useOpenProjectId(): string | null {
  const store = useRequiredContext(OpenProjectContext, 'OpenProjectProvider');
  return useSyncExternalStore(store.subscribe, store.getOpenProjectId);
}
