import { APP_VERSION } from "../../appVersion";
import { createLichessClient, LICHESS_URL } from "../../lichess/client";
import type { Database } from "../../storage/database";
import NativeInstalledApps from "../native/NativeInstalledApps";
import NativePermissions from "../native/NativePermissions";
import type { Services } from "../types";
import { openPhoneDatabase } from "./database";
import { createDeviceService } from "./deviceService";
import { createLockService } from "./lockService";

export function createAndroidServices(): Services {
  // The app starts again with each activity, in the same process.
  let database: Database | undefined;
  return {
    openDatabase: () => (database ??= openPhoneDatabase()),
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
