import { usePendingImportStore } from '@/hooks/usePendingImport';
import type { ImportChoices } from '@/types/import.types';

import { useAnalyzeImport } from './useAnalyzeImport';

/** Returns a function that converts the pending import again with `changes` applied. */
export function useChangeImportChoices(): (changes: ImportChoices) => void {
  const pendingImportStore = usePendingImportStore();
  const analyzeImport = useAnalyzeImport();

  return (changes) => {
    const request = pendingImportStore.getState();
    if (request) void analyzeImport({ ...request, choices: { ...request.choices, ...changes } });
  };
}
