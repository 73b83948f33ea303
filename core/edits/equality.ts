import isDeepEqual from 'fast-deep-equal';

/** Returns `previous` if it equals `next`, so that snapshots and caches keep sharing it. */
export function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return isDeepEqual(previous, next) ? previous : next;
}
