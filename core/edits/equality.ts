function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function areArraysEqual(first: readonly unknown[], second: readonly unknown[]): boolean {
  if (first.length !== second.length) return false;
  for (let index = first.length - 1; index >= 0; index--) {
    if (first[index] !== second[index] && !isDeepEqual(first[index], second[index])) return false;
  }
  return true;
}

/** Compares JSON-like values of one type. Shared objects are not visited. */
export function isDeepEqual<Value>(first: Value, second: Value): boolean {
  if (first === second) return true;
  if (Array.isArray(first) && Array.isArray(second)) return areArraysEqual(first, second);
  if (!isRecord(first) || !isRecord(second)) return false;
  return Object.keys(first).every((key) => isDeepEqual(first[key], second[key]));
}

/** Returns `previous` if it equals `next`, so that snapshots and caches keep sharing it. */
export function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return isDeepEqual(previous, next) ? previous : next;
}
