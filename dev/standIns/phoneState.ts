import type { LockRequest } from "../../src/core/platform/types";
import type { NamedApp } from "../../src/models/App";
import type { LockPlan } from "../../src/models/LockPlan";
import {
  canEnforceLocks,
  type PermissionState,
} from "../../src/models/Permissions";

export const ROOKGATE = "app.rookgate";
export const LAUNCHER = "launcher";

export const PROVIDER_MODES = [
  "fixtures",
  "429",
  "timeout",
  "empty",
  "live",
] as const;
export const BREAKABLE_PARTS = [
  "storage",
  "publish",
  "launch",
  "listing",
] as const;

/** All that Android would remember. The app's own data is in SQLite. */
export interface PhoneState {
  /** The launcher, a package, or the name of a permission for its page. */
  front: string;
  clockOffset: number;
  permissions: PermissionState;
  uninstalled: string[];
  plan: LockPlan;
  request: LockRequest | null;
  airplaneMode: boolean;
  providerMode: (typeof PROVIDER_MODES)[number];
  /** How many fixtures of each level were handed out. */
  served: Record<string, number>;
  broken: (typeof BREAKABLE_PARTS)[number][];
}

export const FACTORY_STATE: PhoneState = {
  front: ROOKGATE,
  clockOffset: 0,
  permissions: { usageAccess: false, overlay: false, notifications: false },
  uninstalled: [],
  plan: { version: 1, apps: [] },
  request: null,
  airplaneMode: false,
  providerMode: "fixtures",
  served: {},
  broken: [],
};

/** Like the Kotlin service, it reads the published plan and never the database. */
export function coveredApp(state: PhoneState, now: number): NamedApp | null {
  const app = state.plan.apps.find((each) => each.packageName === state.front);
  if (!app || !canEnforceLocks(state.permissions)) return null;
  const blocked =
    app.blocked === "from" ? now >= app.from : app.blocked === "always";
  return blocked ? app : null;
}
