import { LibraryContext } from '@/contexts/LibraryContext';
import type { LibraryStore } from '@/contexts/stores/libraryStore';

import { useRequiredContext } from './useRequiredContext';

export function useLibraryStore(): LibraryStore {
  return useRequiredContext(LibraryContext, 'LibraryProvider');
}
