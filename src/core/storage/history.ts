import { eq, gte, isNotNull, lt, ne, sql } from "drizzle-orm";

import { countRows } from "./countRows";
import type { Database } from "./database";
import { attempts, solveDays, tallies, unlockGrants } from "./schema";

type TallyName = typeof tallies.$inferSelect.name;

export function addToTally(db: Database, name: TallyName, amount = 1): void {
  db.insert(tallies)
    .values({ name, total: amount })
    .onConflictDoUpdate({
      target: tallies.name,
      set: { total: sql`total + ${amount}` },
    })
    .run();
}

export function readTallies(db: Database): (name: TallyName) => number {
  const rows = db.select().from(tallies).all();
  return (name) => rows.find((row) => row.name === name)?.total ?? 0;
}

export function noteSolveTime(db: Database, time: number): void {
  const utcDay = new Date(time).toISOString().slice(0, 10);
  db.insert(solveDays)
    .values({ utcDay, firstMs: time, lastMs: time })
    .onConflictDoUpdate({
      target: solveDays.utcDay,
      set: {
        firstMs: sql`min(firstMs, ${time})`,
        lastMs: sql`max(lastMs, ${time})`,
      },
    })
    .run();
}

/** Oldest first: at least one solve from every local day that has any. */
export function listSolveTimes(db: Database): number[] {
  const { utcDay, firstMs, lastMs } = solveDays;
  const query = db.select({ firstMs, lastMs }).from(solveDays).orderBy(utcDay);
  return db.values<number[]>(query.getSQL()).flat();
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

export function clearHistory(db: Database): void {
  db.delete(attempts).where(ne(attempts.result, "inProgress")).run();
  db.delete(unlockGrants).where(isNotNull(unlockGrants.revokedAt)).run();
  db.delete(tallies).run();
  db.delete(solveDays).run();
}
