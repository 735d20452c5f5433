import type { LockedApp } from "../../../models/App";
import type { Blocking, LockPlan } from "../../../models/LockPlan";
import type { UnlockGrant } from "../../../models/UnlockGrant";
import { isActive } from "./grantRules";

interface LockFacts {
  lockingEnabled: boolean;
  lockedApps: LockedApp[];
  grants: UnlockGrant[];
}

/** The lock rule. Nothing else, here or in Kotlin, decides who is blocked. */
export function deriveLockPlan(facts: LockFacts, now: number): LockPlan {
  const activeGrants = new Map(
    facts.grants
      .filter((grant) => isActive(grant, now))
      .map((grant) => [grant.packageName, grant]),
  );
  const apps = facts.lockingEnabled ? facts.lockedApps : [];
  return {
    version: 1,
    apps: apps.map(({ packageName, label }) => ({
      packageName,
      label,
      ...blockingUnder(activeGrants.get(packageName)),
    })),
  };
}

function blockingUnder(grant: UnlockGrant | undefined): Blocking {
  if (!grant) return { blocked: "always" };
  return grant.expiresAt === null
    ? { blocked: "never" }
    : { blocked: "from", from: grant.expiresAt };
}
