import type { Job } from '@/core/progress';

const BATCH_SIZE = 500;

/** `items.map(transform)` as a job that yields after each batch. */
export function* mapInBatches<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
): Job<Result[]> {
  const results: Result[] = [];
  while (results.length < items.length) {
    const offset = results.length;
    const batch = items.slice(offset, offset + BATCH_SIZE);
    batch.forEach((item) => results.push(transform(item, results.length)));
    yield results.length / items.length;
  }
  return results;
}
