import type { NamedApp } from "./App";

/** "always" is not a time, so that setting the clock back unlocks nothing. */
export type Blocking =
  | { blocked: "always" }
  | { blocked: "from"; from: number }
  | { blocked: "never" };

/** All that the lock service knows. Android stores it, hence the version. */
export interface LockPlan {
  version: 1;
  apps: (NamedApp & Blocking)[];
}
