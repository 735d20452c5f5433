import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";

import type { Database } from "../../../core/storage/database";
import {
  countAttempts,
  countGrants,
  countSolves,
  listDailySolveBounds,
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
  const totals = {
    solved: countAttempts(db, "solved"),
    failed: countAttempts(db, "failed"),
    abandoned: countAttempts(db, "abandoned"),
  };
  return {
    totals,
    solveRate: solveRate(totals.solved, totals.failed),
    streaks: findStreaks(listDailySolveBounds(db), now),
    unlocks: GRANT_KINDS.map((kind) => ({
      kind,
      count: countGrants(db, kind),
    })),
    recentDays: Array.from({ length: RECENT_DAYS }, (_, daysAgo) =>
      readDay(db, now, daysAgo),
    ),
  };
}
