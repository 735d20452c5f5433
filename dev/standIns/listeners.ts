export function createListeners<Args extends unknown[] = []>() {
  const listeners = new Set<(...args: Args) => unknown>();
  return {
    add: (listener: (...args: Args) => unknown) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    call(...args: Args) {
      for (const listener of [...listeners]) listener(...args);
    },
    /** Newest first, until one returns true. */
    offer: (...args: Args) =>
      [...listeners].reverse().some((listener) => listener(...args)),
  };
}
