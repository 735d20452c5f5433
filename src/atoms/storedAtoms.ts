import { atom } from "jotai";

import type { Database, Storage } from "../core/storage/database";
import { listUnrevokedGrants } from "../core/storage/grants";
import { listLockedApps } from "../core/storage/lockedApps";
import { countCachedPuzzles, readProviderWait } from "../core/storage/puzzles";
import { readSettings } from "../core/storage/settings";
import { servicesAtom } from "./deviceAtoms";
import { providedAtom, type Store } from "./store";

export const storageAtom = providedAtom<Storage>("Storage");
export const writeCountAtom = atom(0);

/** A query that runs again after each write, for as long as it is watched. */
export function queryAtom<T>(query: (db: Database) => T) {
  return atom((get) => {
    get(writeCountAtom);
    return get(storageAtom).read(query);
  });
}

export const settingsAtom = queryAtom(readSettings);
export const lockedAppsAtom = queryAtom(listLockedApps);
export const grantsAtom = queryAtom(listUnrevokedGrants);
export const providerWaitAtom = queryAtom(readProviderWait);
export const cachedCountAtom = queryAtom((db) =>
  countCachedPuzzles(db, readSettings(db).difficulty),
);

function readClock(store: Store): number {
  return store.get(servicesAtom).clock.now();
}

export function readStored<T>(
  store: Store,
  query: (db: Database, now: number) => T,
): T {
  return store.get(storageAtom).read((db) => query(db, readClock(store)));
}

export function writeStored<T>(
  store: Store,
  change: (db: Database, now: number) => T,
): T {
  return store.get(storageAtom).write((db) => change(db, readClock(store)));
}
