import { useTranslation } from 'react-i18next';

import { createLibraryActions, type LibraryActions } from '@/contexts/stores/libraryActions';

import { useLibraryStore } from './useLibraryStore';
import { useOverlay } from './useOverlay';
import { useServices } from './useServices';

export function useLibraryActions(): LibraryActions {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const services = useServices();
  const library = useLibraryStore();
  return createLibraryActions({ library, services, showToast, t });
}
