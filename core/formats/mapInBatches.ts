import type { Job } from '@/core/progress';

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
