import type { Database } from "sql.js";

import type { Haptic, LockRequest } from "../../src/core/platform/types";
import type { InstalledApp } from "../../src/models/App";
import type { Permission } from "../../src/models/Permissions";
import { type AppProcess, createAppProcess } from "./appProcess";
import { createListeners } from "./listeners";
import {
  coveredApp,
  FACTORY_STATE,
  LAUNCHER,
  type PhoneState,
  ROOKGATE,
} from "./phoneState";

interface PhoneOptions {
  sqlite: Database;
  apps: InstalledApp[];
  state?: Partial<PhoneState>;
  /** Puts the real client, with this base URL, in place of the fixtures. */
  lichessUrl?: string;
}

/** Plays Android. It has no DOM, so the Jest tests drive it too. */
export class Phone {
  readonly sqlite: Database;
  readonly lichessUrl: string | undefined;
  readonly changes = createListeners();
  /** Called before each SQL statement and native call; throwing fails it. */
  readonly calls = createListeners<[string]>();
  readonly haptics: Haptic[] = [];
  state: PhoneState;
  process: AppProcess | null = null;
  private readonly allApps: InstalledApp[];

  constructor({ sqlite, apps, state, lichessUrl }: PhoneOptions) {
    this.sqlite = sqlite;
    this.allApps = apps;
    this.lichessUrl = lichessUrl;
    this.state = { ...FACTORY_STATE, ...state };
  }

  now(): number {
    return Date.now() + this.state.clockOffset;
  }

  installedApps(): InstalledApp[] {
    return this.allApps.filter(
      (app) => !this.state.uninstalled.includes(app.packageName),
    );
  }

  coveredApp() {
    return coveredApp(this.state, this.now());
  }

  /** Looks into the app's database, from a test or the browser's console. */
  rows(query: string) {
    const statement = this.sqlite.prepare(query);
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  }

  update(change: Partial<PhoneState>): void {
    const wasInFront = this.state.front === ROOKGATE;
    this.state = { ...this.state, ...change };
    const inFront = this.state.front === ROOKGATE;
    if (inFront !== wasInFront) this.process?.foreground.call(inFront);
    if (inFront) this.startProcess();
    this.changes.call();
  }

  startProcess(): void {
    this.process ??= createAppProcess(this);
  }

  open(front: string): void {
    this.update({ front });
  }

  goHome(): void {
    this.open(LAUNCHER);
  }

  back(): void {
    const consumed =
      this.state.front === ROOKGATE && this.process?.back.offer();
    if (!consumed) {
      this.open(
        this.state.front in this.state.permissions ? ROOKGATE : LAUNCHER,
      );
    }
  }

  /** What the overlay's button and the warning notification do. */
  sendRequest(request: LockRequest): void {
    this.update({ request, front: ROOKGATE });
    this.process?.requests.call();
  }

  advanceClock(ms: number): void {
    this.update({ clockOffset: this.state.clockOffset + ms });
  }

  setPermission(permission: Permission, granted: boolean): void {
    this.update({
      permissions: { ...this.state.permissions, [permission]: granted },
    });
  }

  uninstall(packageName: string): void {
    if (this.state.front === packageName) this.goHome();
    this.update({ uninstalled: [...this.state.uninstalled, packageName] });
  }

  kill(): void {
    this.process = null;
    this.open(this.state.front === ROOKGATE ? LAUNCHER : this.state.front);
  }

  reboot(): void {
    this.kill();
    this.update({ front: LAUNCHER, request: null });
  }
}
