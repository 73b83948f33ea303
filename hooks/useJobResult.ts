import { useEffect, useState } from 'react';

import type { Job } from '@/core/job';
import { runJobAsync } from '@/utils/runJobAsync';

interface JobResult<Value> {
  /** While `isPending`, the value of the previous job, or null if there was none. */
  readonly value: Value | null;
  readonly isPending: boolean;
}

/** Runs a job in time slices whenever the identity of `createJob` changes. */
export function useJobResult<Value>(createJob: () => Job<Value>): JobResult<Value> {
  const [latest, setLatest] = useState<{ createJob: () => Job<Value>; value: Value | null }>();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    void runJobAsync(createJob(), { signal }).then((value) => {
      if (!signal.aborted) setLatest({ createJob, value });
    });
    return () => controller.abort();
  }, [createJob]);

  return { value: latest?.value ?? null, isPending: latest?.createJob !== createJob };
}
