/** A value that can change, in the shape that React's `useSyncExternalStore` reads. */
export interface Observable<Value> {
  getSnapshot: () => Value;
  subscribe: (listener: () => void) => () => void;
}

export interface WritableObservable<Value> extends Observable<Value> {
  setSnapshot: (value: Value) => void;
}

export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  const listeners = new Set<() => void>();
  let snapshot = initialValue;

  return {
    getSnapshot: () => snapshot,
    setSnapshot(value) {
      if (value === snapshot) return;
      snapshot = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
