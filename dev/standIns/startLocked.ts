import { drizzle } from "drizzle-orm/sql-js";

import { openStorage } from "../../src/core/storage/database";
import { writeAppLock } from "../../src/core/storage/lockedApps";
import { writeSettings } from "../../src/core/storage/settings";
import { readLockPlan } from "../../src/features/unlock/services/planPublisher";
import type { Phone } from "./phone";
import { LAUNCHER } from "./phoneState";

const BROWSER = { packageName: "example.browser", label: "Browser" };

/** Skips onboarding: permissions granted, Browser locked, on the home screen. */
export async function startLocked(phone: Phone): Promise<void> {
  const storage = await openStorage(() => drizzle(phone.sqlite));
  const plan = storage.write((db) => {
    writeSettings(db, { onboardingDone: true });
    writeAppLock(db, BROWSER, true, phone.now());
    return readLockPlan(db, phone.now());
  });
  phone.update({
    front: LAUNCHER,
    permissions: { usageAccess: true, overlay: true, notifications: true },
    plan,
  });
}
