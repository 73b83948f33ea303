import type { Job } from '@/core/job';
import type { ProgressHandle } from '@/types/overlay.types';
import { runJobAsync } from '@/utils/runJobAsync';

import { useOverlay } from './useOverlay';

/** Resolves to null when the user cancels. */
type JobRunner = <Result>(job: Job<Result>, title: string) => Promise<Result | null>;

/** Returns a function that runs a job, with a progress sheet if it outlasts one time slice. */
export function useRunJob(): JobRunner {
  const { showProgress } = useOverlay();

  return (job, title) => {
    const controller = new AbortController();
    let progress: ProgressHandle | undefined;

    function onProgress(fraction: number): void {
      if (!progress) progress = showProgress({ title, onCancel: () => controller.abort() });
      progress.setFraction(fraction);
    }

    return runJobAsync(job, { signal: controller.signal, onProgress }).finally(() =>
      progress?.close(),
    );
  };
}
