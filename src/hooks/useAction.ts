import { useStore } from "jotai";
import { useCallback } from "react";

import type { Store } from "../atoms/store";
import { runGuarded } from "../atoms/troubleAtoms";

/** Binds a service function to the store. A failure shows the recovery screen. */
export function useAction<Args extends unknown[]>(
  action: (store: Store, ...args: Args) => unknown,
): (...args: Args) => void {
  const store = useStore();
  return useCallback(
    (...args) => void runGuarded(store, () => action(store, ...args)),
    [store, action],
  );
}
