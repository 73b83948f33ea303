import { useTranslation } from 'react-i18next';

import { LIMITS, MAX_IMPORT_MEGABYTES } from '@/core/limits';

import { useOverlay } from './useOverlay';
import { useServices } from './useServices';

interface FileContent {
  readonly name: string;
  readonly bytes: Uint8Array;
}

/**
 * Returns a function that asks for a file and reads it. It resolves to null on cancellation, and
 * after a toast when the file is too large or unreadable.
 */
export function useReadPickedFile(): () => Promise<FileContent | null> {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { filePicker } = useServices();

  function reportFailure(message: string): null {
    showToast({ message });
    return null;
  }

  async function readPickedFile(): Promise<FileContent | null> {
    const file = await filePicker.pickFile();
    if (file === null) return null;
    if (file.byteCount > LIMITS.maxImportBytes) {
      return reportFailure(t('storage.fileTooLarge', { megabytes: MAX_IMPORT_MEGABYTES }));
    }
    return { name: file.name, bytes: await file.readBytes() };
  }

  return () => readPickedFile().catch(() => reportFailure(t('storage.readFailed')));
}
