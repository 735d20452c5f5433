import { and, eq, isNull, sql } from "drizzle-orm";

import type { Difficulty, Puzzle } from "../../models/Puzzle";
import { countRows } from "./countRows";
import type { Database } from "./database";
import { ONLY_ROW, providerWait, puzzles } from "./schema";

function isCachedAt(difficulty: Difficulty) {
  return and(eq(puzzles.difficulty, difficulty), isNull(puzzles.usedAt));
}

export function countCachedPuzzles(
  db: Database,
  difficulty: Difficulty,
): number {
  return countRows(db, puzzles, isCachedAt(difficulty));
}

export function findOldestCachedPuzzle(
  db: Database,
  difficulty: Difficulty,
): Puzzle | undefined {
  return db
    .select()
    .from(puzzles)
    .where(isCachedAt(difficulty))
    .orderBy(sql`rowid`)
    .limit(1)
    .get();
}

export function findPuzzle(db: Database, id: string): Puzzle | undefined {
  return db.select().from(puzzles).where(eq(puzzles.id, id)).get();
}

export function insertPuzzle(db: Database, puzzle: Puzzle): void {
  db.insert(puzzles).values(puzzle).run();
}

export function readProviderWait(db: Database): number {
  return db.select().from(providerWait).get()?.until ?? 0;
}

export function writeProviderWait(db: Database, until: number): void {
  db.insert(providerWait)
    .values({ id: ONLY_ROW, until })
    .onConflictDoUpdate({ target: providerWait.id, set: { until } })
    .run();
}
