interface Debouncer {
  readonly schedule: () => void;
  /** Makes the pending call now, if there is one. */
  readonly flush: () => void;
  readonly cancel: () => void;
}

interface DebounceOptions {
  /** Measured from the latest `schedule` call. */
  readonly delayMs: number;
  /** Measured from the earliest pending `schedule` call. */
  readonly maxDelayMs: number;
}

/** Merges `schedule` calls into one call of `callback`, made when either delay has passed. */
export function createDebouncer(
  callback: () => void,
  { delayMs, maxDelayMs }: DebounceOptions,
): Debouncer {
  let delayTimer: ReturnType<typeof setTimeout> | undefined;
  let maxDelayTimer: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(delayTimer);
    clearTimeout(maxDelayTimer);
    maxDelayTimer = undefined;
  }

  function flush(): void {
    if (maxDelayTimer === undefined) return;
    cancel();
    callback();
  }

  function schedule(): void {
    clearTimeout(delayTimer);
    delayTimer = setTimeout(flush, delayMs);
    maxDelayTimer ??= setTimeout(flush, maxDelayMs);
  }

  return { schedule, flush, cancel };
}
