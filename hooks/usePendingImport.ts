import { useSyncExternalStore } from 'react';

import { type PendingImport, PendingImportContext } from '@/contexts/PendingImportContext';
import type { Store } from '@/utils/createStore';

import { useRequiredContext } from './useRequiredContext';

export function usePendingImportStore(): Store<PendingImport | null> {
  return useRequiredContext(PendingImportContext, 'PendingImportProvider');
}

export function usePendingImport(): PendingImport | null {
  const { subscribe, getState } = usePendingImportStore();
  return useSyncExternalStore(subscribe, getState);
}
