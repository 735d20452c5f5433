import { atom } from "jotai";

import type { Store } from "./store";

interface Fault {
  error: unknown;
  action: () => unknown;
}

/** Actions that threw, oldest first. The recovery screen shows while any wait. */
export const faultsAtom = atom<Fault[]>([]);

/** A passing message for the snackbar. */
export const noticeAtom = atom<string | null>(null);

/** True while the lock service holds an older plan than the database. */
export const planStaleAtom = atom(false);

/** Keeps an action that fails, so that Retry finishes what the user began. */
export async function runGuarded(
  store: Store,
  action: () => unknown,
): Promise<void> {
  try {
    await action();
  } catch (error) {
    store.set(faultsAtom, (faults) => [...faults, { error, action }]);
  }
}

export function retryFaults(store: Store): void {
  const faults = store.get(faultsAtom);
  store.set(faultsAtom, []);
  for (const { action } of faults) void runGuarded(store, action);
}
