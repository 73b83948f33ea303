/** A long computation that yields its completed fraction (0 to 1) between short steps. */
export type Job<Result> = Generator<number, Result, void>;

/** Runs `job` to completion without pausing. */
export function runJob<Result>(job: Job<Result>): Result {
  let step = job.next();
  while (!step.done) step = job.next();
  return step.value;
}

/** Runs `job` as the part of a larger job that spans `startFraction` to `endFraction`. */
export function* scaleProgress<Result>(
  job: Job<Result>,
  startFraction: number,
  endFraction: number,
): Job<Result> {
  let step = job.next();
  while (!step.done) {
    yield startFraction + step.value * (endFraction - startFraction);
    step = job.next();
  }
  return step.value;
}
