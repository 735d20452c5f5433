import { and, eq, isNull, lte } from "drizzle-orm";

import type {
  GrantTerms,
  UnclaimedSolve,
  UnlockGrant,
} from "../../models/UnlockGrant";
import type { Database } from "./database";
import { addToTally } from "./history";
import { unclaimedSolves, unlockGrants } from "./schema";

const isUnrevoked = isNull(unlockGrants.revokedAt);

/** At most one for each app. Some may have expired. */
export function listUnrevokedGrants(db: Database): UnlockGrant[] {
  return db.select().from(unlockGrants).where(isUnrevoked).all();
}

export function findUnclaimedSolve(
  db: Database,
  packageName: string,
): UnclaimedSolve | undefined {
  return db
    .select()
    .from(unclaimedSolves)
    .where(eq(unclaimedSolves.packageName, packageName))
    .get();
}

export function discardUnclaimedSolve(db: Database, packageName: string): void {
  db.delete(unclaimedSolves)
    .where(eq(unclaimedSolves.packageName, packageName))
    .run();
}

/** The only way to a grant: it spends the solve that earned it. */
export function claimSolve(
  db: Database,
  packageName: string,
  puzzleId: string,
  terms: GrantTerms,
): UnclaimedSolve {
  const solve = findUnclaimedSolve(db, packageName);
  if (solve?.puzzleId !== puzzleId) {
    throw new Error(`Puzzle ${puzzleId} earned no unlock of ${packageName}`);
  }
  discardUnclaimedSolve(db, packageName);
  revokeGrant(db, packageName, terms.startedAt);
  db.insert(unlockGrants)
    .values({ packageName, puzzleId, ...terms })
    .run();
  addToTally(db, terms.kind);
  return solve;
}

/** Undoes a claim whose grant never came into force. */
export function refundSolve(db: Database, solve: UnclaimedSolve): void {
  const [grant] = db
    .delete(unlockGrants)
    .where(eq(unlockGrants.puzzleId, solve.puzzleId))
    .returning()
    .all();
  if (!grant) return;
  addToTally(db, grant.kind, -1);
  db.insert(unclaimedSolves).values(solve).run();
}

export function revokeGrant(
  db: Database,
  packageName: string,
  now: number,
): void {
  db.update(unlockGrants)
    .set({ revokedAt: now })
    .where(and(eq(unlockGrants.packageName, packageName), isUnrevoked))
    .run();
}

/** Keeps a grant that has run out from reviving when the clock is set back. */
export function revokeExpiredGrants(db: Database, now: number): void {
  db.update(unlockGrants)
    .set({ revokedAt: now })
    .where(and(isUnrevoked, lte(unlockGrants.expiresAt, now)))
    .run();
}
