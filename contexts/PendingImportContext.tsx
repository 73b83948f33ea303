import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';

import type { ImportChoices, ImportSource, ImportTarget, TaskImport } from '@/types/import.types';
import { createStore, type Store } from '@/utils/createStore';

export interface ImportRequest {
  readonly targetKind: ImportTarget['kind'];
  readonly source: ImportSource;
  readonly choices: ImportChoices;
}

export interface PendingImport extends ImportRequest {
  /** Null when `source` is not valid in the chosen encoding. */
  readonly taskImport: TaskImport | null;
}

export const PendingImportContext = createContext<Store<PendingImport | null> | null>(null);

/** Holds the import under review, which is too large for route parameters. */
export function PendingImportProvider({ children }: PropsWithChildren): ReactNode {
  const [store] = useState(() => createStore<PendingImport | null>(null));
  return <PendingImportContext value={store}>{children}</PendingImportContext>;
}
