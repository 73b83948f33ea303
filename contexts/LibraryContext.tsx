import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';

import { useSaveRetry } from '@/hooks/useSaveRetry';
import { useServices } from '@/hooks/useServices';
import { useStorageStartup } from '@/hooks/useStorageStartup';

import { createLibraryStore, type LibraryStore } from './stores/libraryStore';

export const LibraryContext = createContext<LibraryStore | null>(null);

export function LibraryProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [library] = useState(() => createLibraryStore(services));
  useStorageStartup(library);
  useSaveRetry(library);
  return <LibraryContext value={library}>{children}</LibraryContext>;
}
