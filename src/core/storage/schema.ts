import { sql } from "drizzle-orm";
import {
  customType,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
} from "drizzle-orm/sqlite-core";

import {
  ATTEMPT_CONTEXTS,
  ATTEMPT_ENDINGS,
  ATTEMPT_RESULTS,
} from "../../models/Attempt";
import { DIFFICULTIES } from "../../models/Puzzle";
import { GRANT_KINDS } from "../../models/UnlockGrant";

/** Milliseconds in the app; ISO 8601 in UTC on disk, which sorts by time. */
const datetime = customType<{ data: number; driverData: string }>({
  dataType: () => "text",
  toDriver: (time) => new Date(time).toISOString(),
  fromDriver: (iso) => Date.parse(iso),
});

const flag = () => integer({ mode: "boolean" }).notNull();
const textList = () => text({ mode: "json" }).$type<string[]>().notNull();
const randomId = () =>
  text()
    .primaryKey()
    .default(sql`(lower(hex(randomblob(16))))`);

/** The key of the only row in a singleton table. */
export const ONLY_ROW = 1;

export const settings = sqliteTable("settings", {
  id: integer().primaryKey(),
  lockingEnabled: flag(),
  difficulty: text({ enum: DIFFICULTIES }).notNull(),
  breakMinutes: integer().notNull(),
  onboardingDone: flag(),
});

/** Stored so that a restart does not cut the wait after a 429 short. */
export const providerWait = sqliteTable("providerWait", {
  id: integer().primaryKey(),
  until: datetime().notNull(),
});

export const lockedApps = sqliteTable("lockedApps", {
  packageName: text().primaryKey(),
  label: text().notNull(),
  locked: flag(),
  addedAt: datetime().notNull(),
});

export const puzzles = sqliteTable(
  "puzzles",
  {
    id: text().primaryKey(),
    rating: integer().notNull(),
    pgn: text().notNull(),
    initialPly: integer().notNull(),
    solution: textList(),
    themes: textList(),
    difficulty: text({ enum: DIFFICULTIES }).notNull(),
    fetchedAt: datetime().notNull(),
    usedAt: datetime(),
    fen: text().notNull(),
    lastMove: text().notNull(),
    lastMoveSan: text().notNull(),
    fenBeforeLastMove: text().notNull(),
  },
  (table) => [
    index("puzzles_unused")
      .on(table.difficulty)
      .where(sql`usedAt is null`),
  ],
);

export const attempts = sqliteTable(
  "attempts",
  {
    id: randomId(),
    puzzleId: text().notNull().unique(),
    context: text({ enum: ATTEMPT_CONTEXTS }).notNull(),
    packageName: text(),
    startedAt: datetime().notNull(),
    endedAt: datetime(),
    result: text({ enum: ATTEMPT_RESULTS }).notNull(),
    movesCorrect: integer().notNull(),
  },
  (table) => [index("attempts_by_result").on(table.result, table.endedAt)],
);

export const unclaimedSolves = sqliteTable("unclaimedSolves", {
  packageName: text().primaryKey(),
  puzzleId: text().notNull(),
  solvedAt: datetime().notNull(),
});

export const unlockGrants = sqliteTable(
  "unlockGrants",
  {
    id: randomId(),
    packageName: text().notNull(),
    kind: text({ enum: GRANT_KINDS }).notNull(),
    startedAt: datetime().notNull(),
    expiresAt: datetime(),
    // One solve earns one grant.
    puzzleId: text().notNull().unique(),
    revokedAt: datetime(),
  },
  (table) => [
    uniqueIndex("unlockGrants_unrevoked")
      .on(table.packageName)
      .where(sql`revokedAt is null`),
  ],
);

/** Running totals since the last reset, so that Stats counts no history. */
export const tallies = sqliteTable("tallies", {
  name: text({ enum: [...ATTEMPT_ENDINGS, ...GRANT_KINDS] }).primaryKey(),
  total: integer().notNull(),
});

/**
 * The first and the last solve of each UTC day. A UTC day meets at most two
 * local days, so these give the streaks in whatever time zone the phone is in.
 */
export const solveDays = sqliteTable("solveDays", {
  utcDay: text().primaryKey(),
  firstMs: integer().notNull(),
  lastMs: integer().notNull(),
});
