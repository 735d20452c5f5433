import type { InstalledApp } from "../../models/App";
import type { LockPlan } from "../../models/LockPlan";
import type { Permission, PermissionState } from "../../models/Permissions";
import type { Database } from "../storage/database";
import type { PuzzleSource } from "./puzzleSource";

type Unsubscribe = () => void;

export interface Clock {
  /** Wall-clock time in milliseconds since the epoch, as all times here are. */
  now(): number;
}

interface PermissionService {
  check(): Promise<PermissionState>;
  openSettings(permission: Permission): Promise<void>;
}

interface InstalledAppService {
  list(): Promise<InstalledApp[]>;
  launch(packageName: string): Promise<void>;
}

/** What the overlay or the service's notification asks the app to show. */
export type LockRequest =
  { kind: "unlock"; packageName: string } | { kind: "permissions" };

export interface LockService {
  /** Resolves once the plan is in force. */
  publishPlan(plan: LockPlan): Promise<void>;
  /** Each request is handed over once. */
  takeRequest(): Promise<LockRequest | null>;
  onRequest(listener: () => void): Unsubscribe;
  goHome(): Promise<void>;
}

export type Haptic = "move" | "wrong" | "solve";

export interface DeviceService {
  isForeground(): boolean;
  onForegroundChange(listener: (foreground: boolean) => void): Unsubscribe;
  /** The newest handler goes first; returning true consumes the press. */
  onBack(handler: () => boolean): Unsubscribe;
  vibrate(haptic: Haptic): void;
}

/** Everything outside the app. Each entry point hands in its own. */
export interface Services {
  openDatabase: () => Database;
  puzzleSource: PuzzleSource;
  clock: Clock;
  permissions: PermissionService;
  installedApps: InstalledAppService;
  lock: LockService;
  device: DeviceService;
}
