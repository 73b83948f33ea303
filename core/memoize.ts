/** Returns `compute` with its result cached for each distinct key. */
export function memoize<Key extends string | number, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}

/**
 * Returns `compute` with a cache of its latest result. Arguments are compared by identity. Unlike a
 * WeakMap, the cache retains nothing for the older snapshots in the undo history.
 */
export function memoizeLatest<Args extends readonly unknown[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  let latest: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (!latest?.args.every((argument, index) => argument === args[index])) {
      latest = { args, result: compute(...args) };
    }
    return latest.result;
  };
}
