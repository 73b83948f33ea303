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

const BATCH_SIZE = 500;

/** `items.map(transform)` as a job that yields after each batch. */
export function* mapInBatches<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
): Job<Result[]> {
  const results: Result[] = [];
  while (results.length < items.length) {
    const endIndex = Math.min(results.length + BATCH_SIZE, items.length);
    for (let index = results.length; index < endIndex; index++) {
      results.push(transform(items[index], index));
    }
    yield results.length / items.length;
  }
  return results;
}
