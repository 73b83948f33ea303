import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';

import type { PendingImport } from '@/types/import.types';
import { createStore, type Store } from '@/utils/createStore';

export const PendingImportContext = createContext<Store<PendingImport | null> | null>(null);

/** Holds the import under review, which is too large for route parameters. */
export function PendingImportProvider({ children }: PropsWithChildren): ReactNode {
  const [store] = useState(() => createStore<PendingImport | null>(null));
  return <PendingImportContext value={store}>{children}</PendingImportContext>;
}
