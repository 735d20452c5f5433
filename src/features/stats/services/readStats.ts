import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";

import type { Database } from "../../../core/storage/database";
import {
  countSolves,
  listSolveTimes,
  readTallies,
} from "../../../core/storage/history";
import { GRANT_KINDS } from "../../../models/UnlockGrant";
import { findStreaks, solveRate } from "../logic/figures";

const RECENT_DAYS = 14;

export interface DayCount {
  day: number;
  solved: number;
}

export function readDay(db: Database, now: number, daysAgo = 0): DayCount {
  const startOf = (offset: number) =>
    startOfDay(addDays(now, offset)).getTime();
  const day = startOf(-daysAgo);
  return { day, solved: countSolves(db, day, startOf(1 - daysAgo)) };
}

export function readStats(db: Database, now: number) {
  const tally = readTallies(db);
  const totals = {
    solved: tally("solved"),
    failed: tally("failed"),
    abandoned: tally("abandoned"),
  };
  return {
    totals,
    solveRate: solveRate(totals.solved, totals.failed),
    streaks: findStreaks(listSolveTimes(db), now),
    unlocks: GRANT_KINDS.map((kind) => ({
      kind,
      count: tally(kind),
    })),
    recentDays: Array.from({ length: RECENT_DAYS }, (_, daysAgo) =>
      readDay(db, now, daysAgo),
    ),
  };
}
