import type { Store } from "../../../atoms/store";
import { writeStored } from "../../../atoms/storedAtoms";
import type { Database } from "../../../core/storage/database";
import { revokeExpiredGrants, revokeGrant } from "../../../core/storage/grants";
import { writeAppLock } from "../../../core/storage/lockedApps";
import { writeSettings } from "../../../core/storage/settings";
import type { NamedApp } from "../../../models/App";
import { publishPlan } from "./planPublisher";

/** Commits a change, then brings the lock service up to date with it. */
export async function changeLocks(
  store: Store,
  change: (db: Database, now: number) => void,
): Promise<void> {
  try {
    writeStored(store, change);
  } finally {
    // Publishing also restarts a stopped service, which full storage must not prevent.
    await publishPlan(store);
  }
}

export function setAppLocked(store: Store, app: NamedApp, locked: boolean) {
  return changeLocks(store, (db, now) => writeAppLock(db, app, locked, now));
}

export function setLockingEnabled(store: Store, lockingEnabled: boolean) {
  return changeLocks(store, (db) => writeSettings(db, { lockingEnabled }));
}

export function relockApp(store: Store, packageName: string) {
  return changeLocks(store, (db, now) => revokeGrant(db, packageName, now));
}

export function refreshLocks(store: Store) {
  return changeLocks(store, revokeExpiredGrants);
}
