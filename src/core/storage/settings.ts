import { INITIAL_SETTINGS, type Settings } from "../../models/Settings";
import type { Database } from "./database";
import { ONLY_ROW, settings } from "./schema";

export function readSettings(db: Database): Settings {
  return db.select().from(settings).get() ?? INITIAL_SETTINGS;
}

export function writeSettings(db: Database, change: Partial<Settings>): void {
  db.insert(settings)
    .values({ id: ONLY_ROW, ...INITIAL_SETTINGS, ...change })
    .onConflictDoUpdate({ target: settings.id, set: change })
    .run();
}
