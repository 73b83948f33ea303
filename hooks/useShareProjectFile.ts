import { useTranslation } from 'react-i18next';

import { serializeProjectFile } from '@/core/formats/projectFile';
import { JSON_FILE_TYPE } from '@/core/formats/versionedJson';
import { readRawProjectText } from '@/core/storage/projectStorage';

import { useLibraryStore } from './useLibraryStore';
import { useOverlay } from './useOverlay';
import { useServices } from './useServices';
import { useShareFile } from './useShareFile';

/** Returns a function that shares a project with its unsaved edits, or an unreadable file as is. */
export function useShareProjectFile(): (projectId: string) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { fileStorage } = useServices();
  const library = useLibraryStore();
  const shareFile = useShareFile();

  return async (projectId) => {
    const result = library.readDocument(projectId);
    const title = result.ok ? result.value.project.title : t('storage.unreadableFileTitle');
    const content = result.ok
      ? serializeProjectFile(result.value)
      : readRawProjectText(fileStorage, projectId);
    if (content === null) showToast({ message: t('storage.readFailed') });
    else await shareFile({ ...JSON_FILE_TYPE, title, content });
  };
}
