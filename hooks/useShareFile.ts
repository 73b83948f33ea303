import { useTranslation } from 'react-i18next';

import { createExportFileName } from '@/core/storage/exportFileName';
import { getLocalDay } from '@/utils/localDay';

import { useOverlay } from './useOverlay';
import { useServices } from './useServices';

interface ShareRequest {
  readonly title: string;
  /** Without the dot. */
  readonly extension: string;
  readonly mimeType: string;
  readonly content: string | Uint8Array;
}

/**
 * Returns a function that puts a file in the export cache and opens the share sheet. It reports
 * failures in a toast, and resolves without waiting for the sheet, which may never settle on iOS.
 */
export function useShareFile(): (request: ShareRequest) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { exportCache, sharing, clock } = useServices();

  function reportFailure(): void {
    showToast({ message: t('storage.shareFailed') });
  }

  async function shareFile(request: ShareRequest): Promise<void> {
    const today = getLocalDay(clock.getTimestamp());
    const fileName = createExportFileName(request.title, today, request.extension);
    const uri = exportCache.writeFile(fileName, request.content);
    if (await sharing.isAvailable()) sharing.shareFile(uri, request.mimeType).catch(reportFailure);
    else showToast({ message: t('storage.sharingUnavailable') });
  }

  return (request) => shareFile(request).catch(reportFailure);
}
