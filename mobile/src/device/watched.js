/** A value from outside React, in the shape that `useSyncExternalStore` takes. */
export function watched(value) {
  const listeners = new Set();
  return {
    get: () => value,

    set(next) {
      value = next;
      for (const listener of listeners) listener();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
