export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns `values` in ascending order, without duplicates. */
export function sortDistinctNumbers(values: readonly number[]): number[] {
  return [...new Set(values)].sort((first, second) => first - second);
}
