import { useState } from 'react';

import { reuseIfEqual } from '@/core/edits/equality';

function createValueCache<Value>(initialValue: Value): (value: Value) => Value {
  let cachedValue = initialValue;
  return (value) => {
    cachedValue = reuseIfEqual(cachedValue, value);
    return cachedValue;
  };
}

/** Returns the previous result while `value` is deeply equal to it. `value` must be small. */
export function useStableValue<Value>(value: Value): Value {
  const [getCachedValue] = useState(() => createValueCache(value));
  return getCachedValue(value);
}
