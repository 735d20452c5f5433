import { drizzle } from "drizzle-orm/expo-sqlite/driver";
import { openDatabaseSync } from "expo-sqlite";

import { APP_VERSION } from "../../appVersion";
import { createLichessClient, LICHESS_URL } from "../../lichess/client";
import NativeInstalledApps from "../native/NativeInstalledApps";
import NativePermissions from "../native/NativePermissions";
import type { Services } from "../types";
import { createDeviceService } from "./deviceService";
import { createLockService } from "./lockService";

export function createAndroidServices(): Services {
  return {
    openDatabase: () => drizzle(openDatabaseSync("rookgate.db")),
    puzzleSource: createLichessClient({
      baseUrl: LICHESS_URL,
      userAgent: `Rookgate/${APP_VERSION}`,
    }),
    clock: { now: Date.now },
    permissions: NativePermissions,
    installedApps: NativeInstalledApps,
    lock: createLockService(),
    device: createDeviceService(),
  };
}
