import { eq, gte, isNotNull, lt, ne, sql } from "drizzle-orm";

import type { AttemptEnding } from "../../models/Attempt";
import type { GrantKind } from "../../models/UnlockGrant";
import { countRows } from "./countRows";
import type { Database } from "./database";
import { attempts, unlockGrants } from "./schema";

export function countAttempts(db: Database, ending: AttemptEnding): number {
  return countRows(db, attempts, eq(attempts.result, ending));
}

export function countGrants(db: Database, kind: GrantKind): number {
  const { counted, kind: kindColumn } = unlockGrants;
  return countRows(db, unlockGrants, eq(counted, true), eq(kindColumn, kind));
}

/** Counts from `start` up to, but not including, `end`. */
export function countSolves(db: Database, start: number, end: number): number {
  return countRows(
    db,
    attempts,
    eq(attempts.result, "solved"),
    gte(attempts.endedAt, start),
    lt(attempts.endedAt, end),
  );
}

/**
 * The first and the last solve of each UTC day, oldest first. A UTC day meets
 * at most two local days, so these touch every local day with a solve, in any
 * time zone. The query hops along the index: its cost follows days, not solves.
 */
export function listDailySolveBounds(db: Database): number[] {
  const rows = db.values<[string, string]>(sql`
    with recursive days(firstSolve) as (
      select min(endedAt) from attempts where result = 'solved'
      union all
      select (
        select min(endedAt) from attempts
        where result = 'solved' and endedAt >= date(firstSolve, '+1 day')
      ) from days where firstSolve is not null
    )
    select firstSolve, (
      select max(endedAt) from attempts
      where result = 'solved' and endedAt < date(firstSolve, '+1 day')
    ) from days where firstSolve is not null
  `);
  return rows.flat().map(Date.parse);
}

export function clearHistory(db: Database): void {
  db.delete(attempts).where(ne(attempts.result, "inProgress")).run();
  db.delete(unlockGrants).where(isNotNull(unlockGrants.revokedAt)).run();
  db.update(unlockGrants).set({ counted: false }).run();
}
