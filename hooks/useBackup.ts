import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { JSON_FILE_TYPE } from '@/core/formats/versionedJson';
import { MAX_IMPORT_MEGABYTES } from '@/core/limits';
import {
  createBackupJob,
  createFileRestoreJob,
  type RestoreResult,
} from '@/core/storage/backupJobs';
import { joinDetails } from '@/utils/joinDetails';

import { useLibraryActions } from './useLibraryActions';
import { useLibraryStore } from './useLibraryStore';
import { useOverlay } from './useOverlay';
import { useReadPickedFile } from './useReadPickedFile';
import { useRunJob } from './useRunJob';
import { useShareFile } from './useShareFile';

/** Each action shows its own progress and reports its result in a toast. */
interface BackupActions {
  readonly shareBackup: () => Promise<void>;
  /** Asks for a file and restores it. */
  readonly restoreBackup: () => Promise<void>;
  /** Adds the projects of a backup or a project file to the Library. */
  readonly restoreText: (text: string) => Promise<void>;
}

function describeRestore(
  { importedProjects, unreadableCount }: RestoreResult,
  t: TFunction,
): string {
  const restoredCount = importedProjects.filter(({ outcome }) => outcome !== 'unchanged').length;
  if (restoredCount === 0 && unreadableCount === 0) return t('storage.nothingToRestore');
  return joinDetails([
    restoredCount > 0 && t('storage.restoredCount', { count: restoredCount }),
    unreadableCount > 0 && t('storage.omittedCount', { count: unreadableCount }),
  ]);
}

export function useBackup(): BackupActions {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const readPickedFile = useReadPickedFile();
  const library = useLibraryStore();
  const { importDocument } = useLibraryActions();
  const runJobWithProgress = useRunJob();
  const shareFile = useShareFile();

  async function shareBackup(): Promise<void> {
    const job = createBackupJob(library.listIds(), library.readDocument);
    const backup = await runJobWithProgress(job, t('storage.backingUp'));
    if (backup?.status === 'empty') {
      showToast({ message: t('storage.nothingToBackUp') });
    } else if (backup?.status === 'tooLarge') {
      showToast({ message: t('storage.backupTooLarge', { megabytes: MAX_IMPORT_MEGABYTES }) });
    } else if (backup) {
      const { bytes, unreadableCount } = backup;
      if (unreadableCount > 0) {
        showToast({ message: t('storage.omittedCount', { count: unreadableCount }) });
      }
      await shareFile({ ...JSON_FILE_TYPE, title: t('storage.backupFileTitle'), content: bytes });
    }
  }

  async function restoreContent(content: Uint8Array | string): Promise<void> {
    const job = createFileRestoreJob(content, importDocument);
    const result = await runJobWithProgress(job, t('storage.restoring'));
    if (result === null) return;
    if (!result.ok) {
      const isNewer = result.cause === 'newerVersion';
      showToast({ message: isNewer ? t('storage.newerVersion') : t('storage.invalidFile') });
      return;
    }
    // The toast of a failed save must not be replaced by a report of success.
    if (library.retrySaves()) showToast({ message: describeRestore(result.value, t) });
  }

  async function restoreBackup(): Promise<void> {
    const file = await readPickedFile();
    if (file) await restoreContent(file.bytes);
  }

  return {
    shareBackup: () =>
      shareBackup().catch(() => showToast({ message: t('storage.libraryUnreadable') })),
    restoreBackup,
    restoreText: restoreContent,
  };
}
