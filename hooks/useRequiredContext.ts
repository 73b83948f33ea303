import { type Context, use } from 'react';

/** Returns the value of `context`. Throws when the caller is not inside `providerName`. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context);
  if (value === null) throw new Error(`Context value is null: <${providerName}> is not mounted.`);
  return value;
}
