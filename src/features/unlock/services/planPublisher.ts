import { atom } from "jotai";

import { servicesAtom } from "../../../atoms/deviceAtoms";
import type { Store } from "../../../atoms/store";
import { readStored } from "../../../atoms/storedAtoms";
import { planStaleAtom } from "../../../atoms/troubleAtoms";
import { createQueue } from "../../../core/async/queue";
import type { Database } from "../../../core/storage/database";
import { listUnrevokedGrants } from "../../../core/storage/grants";
import { listLockedApps } from "../../../core/storage/lockedApps";
import { readSettings } from "../../../core/storage/settings";
import type { LockPlan } from "../../../models/LockPlan";
import { deriveLockPlan } from "../logic/lockPlan";

const publishQueueAtom = atom(createQueue);

export function readLockPlan(db: Database, now: number): LockPlan {
  const facts = {
    lockingEnabled: readSettings(db).lockingEnabled,
    lockedApps: listLockedApps(db),
    grants: listUnrevokedGrants(db),
  };
  return deriveLockPlan(facts, now);
}

/**
 * Resolves with whether the plan is in force. It is read when its turn comes,
 * so an older plan never overtakes a newer one.
 */
export function publishPlan(store: Store): Promise<boolean> {
  return store.get(publishQueueAtom)(async () => {
    try {
      const plan = readStored(store, readLockPlan);
      await store.get(servicesAtom).lock.publishPlan(plan);
      store.set(planStaleAtom, false);
      return true;
    } catch {
      store.set(planStaleAtom, true);
      return false;
    }
  });
}
