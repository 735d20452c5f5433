import { drizzle } from "drizzle-orm/expo-sqlite/driver";
import {
  openDatabaseSync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from "expo-sqlite";

import type { Database } from "../../storage/database";

export function openPhoneDatabase(): Database {
  const connection = openDatabaseSync("rookgate.db");
  // Drizzle prepares a statement for each query and never finalizes it. In a
  // process that lives for days, only reusing them keeps memory flat.
  const statements: Record<string, SQLiteStatement> = {};
  const prepareSync = (query: string) =>
    (statements[query] ??= connection.prepareSync(query));
  return drizzle({ prepareSync } as SQLiteDatabase);
}
