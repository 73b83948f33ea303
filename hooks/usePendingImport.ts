import { useSyncExternalStore } from 'react';

import { PendingImportContext } from '@/contexts/PendingImportContext';
import type { PendingImport } from '@/types/import.types';
import type { Store } from '@/utils/createStore';

import { useRequiredContext } from './useRequiredContext';

export function usePendingImportStore(): Store<PendingImport | null> {
  return useRequiredContext(PendingImportContext, 'PendingImportProvider');
}

export function usePendingImport(): PendingImport | null {
  const { subscribe, getState } = usePendingImportStore();
  return useSyncExternalStore(subscribe, getState);
}
