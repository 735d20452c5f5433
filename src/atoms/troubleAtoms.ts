import { atom } from "jotai";

import type { Store } from "./store";

interface Fault {
  error: unknown;
  action: () => unknown;
  /** Still wanted after the user has been away, as a move that was played is. */
  lasting: boolean;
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
  { lasting } = { lasting: false },
): Promise<void> {
  try {
    await action();
  } catch (error) {
    store.set(faultsAtom, (faults) => [...faults, { error, action, lasting }]);
  }
}

export function retryFaults(store: Store): void {
  const faults = store.get(faultsAtom);
  store.set(faultsAtom, []);
  for (const fault of faults) void runGuarded(store, fault.action, fault);
}

/** A tap that failed days ago must not take effect by surprise. */
export function retryLastingFaults(store: Store): void {
  store.set(faultsAtom, (faults) => faults.filter(({ lasting }) => lasting));
  retryFaults(store);
}
