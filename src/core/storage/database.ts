import { migrate } from "drizzle-orm/expo-sqlite/migrator";
import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";

import migrations from "../../generated/migrations.json";

export type Database = BaseSQLiteDatabase<"sync", unknown>;

export class StorageError extends Error {
  constructor(cause: unknown) {
    super("The database could not be read or written", { cause });
  }
}

export interface Storage {
  read<T>(query: (db: Database) => T): T;
  /** Runs the whole change in one transaction. */
  write<T>(change: (db: Database) => T): T;
}

function asStorageWork<T>(work: () => T): T {
  try {
    return work();
  } catch (error) {
    throw new StorageError(error);
  }
}

export async function openStorage(
  openDatabase: () => Database,
  onWrite?: () => void,
): Promise<Storage> {
  const db = asStorageWork(openDatabase);
  // The migrator is typed for expo-sqlite, but uses only what drivers share.
  await migrate(db as Parameters<typeof migrate>[0], migrations).catch(
    (error: unknown) => {
      throw new StorageError(error);
    },
  );

  return {
    read: (query) => asStorageWork(() => query(db)),
    write(change) {
      const result = asStorageWork(() => db.transaction(change));
      onWrite?.();
      return result;
    },
  };
}
