import { and, eq } from "drizzle-orm";

import type { AttemptProgress } from "../../models/Attempt";
import type { Database } from "./database";
import { addToTally, noteSolveTime } from "./history";
import { attempts, puzzles, unclaimedSolves } from "./schema";

const isOpen = eq(attempts.result, "inProgress");

/** Uses the puzzle up. Without a package, the attempt is an extra one. */
export function openAttempt(
  db: Database,
  puzzleId: string,
  packageName: string | null,
  now: number,
): void {
  db.update(puzzles).set({ usedAt: now }).where(eq(puzzles.id, puzzleId)).run();
  db.insert(attempts)
    .values({
      puzzleId,
      context: packageName === null ? "extra" : "unlock",
      packageName,
      startedAt: now,
      result: "inProgress",
      movesCorrect: 0,
    })
    .run();
}

/** Changes nothing once the attempt has ended. */
export function saveProgress(
  db: Database,
  puzzleId: string,
  progress: AttemptProgress,
  now: number,
): void {
  const [attempt] = db
    .update(attempts)
    .set({
      ...progress,
      endedAt: progress.result === "inProgress" ? null : now,
    })
    .where(and(eq(attempts.puzzleId, puzzleId), isOpen))
    .returning({ packageName: attempts.packageName })
    .all();
  if (!attempt || progress.result === "inProgress") return;

  addToTally(db, progress.result);
  if (progress.result !== "solved") return;

  noteSolveTime(db, now);
  if (attempt.packageName) {
    const solve = { packageName: attempt.packageName, puzzleId, solvedAt: now };
    db.insert(unclaimedSolves)
      .values(solve)
      .onConflictDoUpdate({ target: unclaimedSolves.packageName, set: solve })
      .run();
  }
}

export function abandonOpenAttempts(db: Database, now: number): void {
  const open = db.select().from(attempts).where(isOpen).all();
  for (const { puzzleId, movesCorrect } of open) {
    saveProgress(db, puzzleId, { result: "abandoned", movesCorrect }, now);
  }
}
