import { eq } from "drizzle-orm";

import type { LockedApp, NamedApp } from "../../models/App";
import type { Database } from "./database";
import { discardUnclaimedSolve, revokeGrant } from "./grants";
import { lockedApps } from "./schema";

export function listLockedApps(db: Database): LockedApp[] {
  return db
    .select()
    .from(lockedApps)
    .where(eq(lockedApps.locked, true))
    .orderBy(lockedApps.packageName)
    .all();
}

export function writeAppLock(
  db: Database,
  { packageName, label }: NamedApp,
  locked: boolean,
  now: number,
): void {
  db.insert(lockedApps)
    .values({ packageName, label, locked, addedAt: now })
    .onConflictDoUpdate({
      target: lockedApps.packageName,
      set: { label, locked },
    })
    .run();
  if (!locked) endUnlocks(db, packageName, now);
}

/** Forgets the apps that are gone and takes over the labels of the rest. */
export function matchInstalledApps(
  db: Database,
  installed: NamedApp[],
  now: number,
): void {
  const labels = new Map(installed.map((app) => [app.packageName, app.label]));
  for (const app of db.select().from(lockedApps).all()) {
    const label = labels.get(app.packageName);
    const isThisApp = eq(lockedApps.packageName, app.packageName);
    if (label === undefined) {
      db.delete(lockedApps).where(isThisApp).run();
      endUnlocks(db, app.packageName, now);
    } else if (label !== app.label) {
      db.update(lockedApps).set({ label }).where(isThisApp).run();
    }
  }
}

function endUnlocks(db: Database, packageName: string, now: number): void {
  revokeGrant(db, packageName, now);
  discardUnclaimedSolve(db, packageName);
}
