import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlay } from '@/hooks/useOverlay';
import type { JobOptions } from '@/utils/runJobAsync';

/** Resolves to null when the user cancels, or when another export is still running. */
type ExportRunner = <Result>(
  createOutput: (jobOptions: JobOptions) => Promise<Result | null>,
) => Promise<Result | null>;

/** Returns a function that runs one export at a time behind a progress sheet with Cancel. */
export function useCancelableExport(): ExportRunner {
  const { t } = useTranslation();
  const { showProgress } = useOverlay();
  // The signal is also aborted on completion, so an unaborted one means that an export is running.
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return (createOutput) => {
    if (controllerRef.current?.signal.aborted === false) return Promise.resolve(null);
    const controller = new AbortController();
    controllerRef.current = controller;
    const { signal } = controller;
    const sheet = showProgress({
      title: t('exporting.preparing'),
      onCancel: () => controller.abort(),
    });
    signal.addEventListener('abort', () => sheet.close());
    return createOutput({ signal, onProgress: sheet.setFraction })
      .then(
        (output) => (signal.aborted ? null : output),
        (error: unknown) => {
          if (signal.aborted) return null;
          throw error;
        },
      )
      .finally(() => controller.abort());
  };
}
