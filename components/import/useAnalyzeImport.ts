import { useTranslation } from 'react-i18next';

import { createImportJob } from '@/core/formats/import/importJob';
import { useBackup } from '@/hooks/useBackup';
import { useOverlay } from '@/hooks/useOverlay';
import { usePendingImportStore } from '@/hooks/usePendingImport';
import { useProjectActions } from '@/hooks/useProjectActions';
import { useRunJob } from '@/hooks/useRunJob';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { getColumnTitlesInAllLanguages } from '@/locales/columnTitles';
import type { ImportRequest, ImportTarget } from '@/types/import.types';

import { describeRefusal } from './importMessages';

/**
 * Returns a function that converts a source and resolves to true if it became the pending import.
 * A failure shows a toast. A project file or a backup needs no review and goes to the Library.
 */
export function useAnalyzeImport(): (request: ImportRequest) => Promise<boolean> {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { createId } = useServices();
  const { settings } = useSettings();
  const { getState } = useProjectActions();
  const { restoreText } = useBackup();
  const pendingImportStore = usePendingImportStore();
  const today = useToday();
  const runJobWithProgress = useRunJob();

  function getTarget(kind: ImportTarget['kind']): ImportTarget {
    if (kind === 'openProject') return { kind, project: getState().project };
    return {
      kind,
      today,
      defaultTitle: t('importing.defaultTitle'),
      dateFormat: settings.defaultDateFormat,
    };
  }

  async function analyzeImport({ targetKind, source, choices }: ImportRequest): Promise<boolean> {
    const job = await createImportJob(source, {
      ...choices,
      target: getTarget(targetKind),
      columnTitles: getColumnTitlesInAllLanguages(),
      createId,
    });
    const result = await runJobWithProgress(job, t('importing.reading'));
    if (result === null) return false;
    if (result.kind === 'refused') {
      showToast({ message: describeRefusal(result.refusal, t) });
      return false;
    }
    if (result.kind === 'projectArchive') {
      await restoreText(result.text);
      return false;
    }
    const taskImport = result.kind === 'tasks' ? result : null;
    pendingImportStore.setState({ targetKind, source, choices, taskImport });
    return true;
  }

  return (request) =>
    analyzeImport(request).catch(() => {
      showToast({ message: t('storage.readFailed') });
      return false;
    });
}
