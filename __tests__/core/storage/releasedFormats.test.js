import { readFileSync } from "node:fs";

import { drizzle } from "drizzle-orm/sql-js";
import initSqlJs from "sql.js";

import planFixture from "../../../dev/fixtures/lock-plan-v1.json";
import { openStorage } from "../../../src/core/storage/database";
import { findOldestCachedPuzzle } from "../../../src/core/storage/puzzles";
import * as schema from "../../../src/core/storage/schema";
import { readStats } from "../../../src/features/stats/services/readStats";
import { readLockPlan } from "../../../src/features/unlock/services/planPublisher";

// The fixtures stand for data on users' phones: add to them, never edit them.
describe("a version 1 database", () => {
  const WRITTEN_AT = 1_800_000_120_000;
  let read;

  beforeAll(async () => {
    const file = readFileSync("dev/fixtures/database-v1.sqlite");
    const sqlite = new (await initSqlJs()).Database(file);
    ({ read } = await openStorage(() => drizzle(sqlite)));
  });

  test.each(
    Object.entries({
      settings: [
        {
          lockingEnabled: true,
          difficulty: "harder",
          breakMinutes: 30,
          onboardingDone: true,
        },
      ],
      providerWait: [{ until: WRITTEN_AT + 30_000 }],
      lockedApps: [true, true, true, false].map((locked) => ({
        locked,
        addedAt: 1_799_827_200_000,
      })),
      puzzles: [
        ...Array(6).fill({ usedAt: expect.any(Number) }),
        { usedAt: null },
        { usedAt: null },
      ],
      attempts: [
        {
          context: "unlock",
          packageName: "example.video",
          result: "solved",
          movesCorrect: 3,
        },
        { context: "extra", packageName: null, result: "failed" },
        { result: "abandoned", movesCorrect: 1 },
        { result: "solved", endedAt: 1_800_000_000_000 },
        { result: "solved", puzzleId: "enPassant" },
        { result: "inProgress", endedAt: null },
      ],
      unclaimedSolves: [
        {
          packageName: "example.browser",
          puzzleId: "enPassant",
          solvedAt: WRITTEN_AT - 60_000,
        },
      ],
      unlockGrants: [
        { kind: "indefinite", puzzleId: "plain", expiresAt: null },
        { kind: "break", puzzleId: "recapture", startedAt: 1_800_000_000_000 },
      ],
    }),
  )("keeps its %s", (table, rows) => {
    expect(read((db) => db.select().from(schema[table]).all())).toMatchObject(
      rows,
    );
  });

  test("keeps its cache and statistics", () => {
    expect(read((db) => findOldestCachedPuzzle(db, "harder"))).toMatchObject({
      solution: ["g2h1n", "a5a6", "b7a6"],
      lastMove: "a4a5",
    });
    expect(read((db) => readStats(db, WRITTEN_AT))).toMatchObject({
      totals: { solved: 3, failed: 1, abandoned: 1 },
      streaks: { current: 2, best: 2 },
      unlocks: [{ count: 1 }, { count: 0 }, { count: 1 }],
    });
  });

  test("yields the version 1 lock plan, which Kotlin's tests read too", () => {
    expect(read((db) => readLockPlan(db, WRITTEN_AT))).toEqual(planFixture);
  });
});
