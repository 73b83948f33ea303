import type { Job } from '@/core/job';

const TIME_SLICE_MS = 50;

export interface JobOptions {
  readonly signal: AbortSignal;
  readonly onProgress?: (fraction: number) => void;
}

/**
 * Runs `job` in time slices, so that the UI can render and handle input between them.
 * Resolves to null when `signal` aborts.
 */
export async function runJobAsync<Result>(
  job: Job<Result>,
  { signal, onProgress }: JobOptions,
): Promise<Result | null> {
  let sliceStartTime = performance.now();
  while (!signal.aborted) {
    const step = job.next();
    if (step.done) return step.value;
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      onProgress?.(step.value);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
  }
  return null;
}
