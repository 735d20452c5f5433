import { and, count, type SQL } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Database } from "./database";

/** Drizzle's own `$count` is asynchronous, even on a synchronous driver. */
export function countRows(
  db: Database,
  table: SQLiteTable,
  ...conditions: (SQL | undefined)[]
): number {
  const row = db
    .select({ total: count() })
    .from(table)
    .where(and(...conditions))
    .get();
  return row?.total ?? 0;
}
