import { useReadClipboard } from '@/hooks/useReadClipboard';
import { useReadPickedFile } from '@/hooks/useReadPickedFile';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { ImportSource, ImportTarget } from '@/types/import.types';

import { useAnalyzeImport } from './useAnalyzeImport';

/** Each action ends on the review screen, in a toast, or in the user's cancellation. */
interface ImportActions {
  readonly importSource: (source: ImportSource) => Promise<void>;
  readonly importFile: () => Promise<void>;
  readonly importClipboard: () => Promise<void>;
}

export function useStartImport(targetKind: ImportTarget['kind']): ImportActions {
  const navigation = useRootNavigation();
  const analyzeImport = useAnalyzeImport();
  const readClipboard = useReadClipboard();
  const readPickedFile = useReadPickedFile();

  async function importSource(source: ImportSource): Promise<void> {
    const isPending = await analyzeImport({ targetKind, source, choices: {} });
    if (isPending) navigation.navigate('ImportReview');
  }

  return {
    importSource,
    importFile: async () => {
      const file = await readPickedFile();
      if (file !== null) await importSource({ kind: 'file', ...file });
    },
    importClipboard: async () => {
      const text = await readClipboard();
      if (text !== null) await importSource({ kind: 'clipboard', text });
    },
  };
}
