/** An observable value, in the form that `useSyncExternalStore` reads. */
export interface ReadonlyStore<State> {
  readonly getState: () => State;
  /** Returns the function that removes `listener`. */
  readonly subscribe: (listener: () => void) => () => void;
}

export interface Store<State> extends ReadonlyStore<State> {
  readonly setState: (state: State) => void;
}

export function createStore<State>(initialState: State): Store<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    setState: (nextState) => {
      state = nextState;
      for (const listener of listeners) listener();
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
