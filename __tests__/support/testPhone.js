import initSqlJs from "sql.js";

import { MADE_UP_APPS } from "../../dev/fixtures/apps";
import { DRILLS } from "../../dev/fixtures/drills";
import { Phone } from "../../dev/standIns/phone";
import { startLocked } from "../../dev/standIns/startLocked";
import { startRuntime } from "../../src/app/runtime";
import { runGuarded } from "../../src/atoms/troubleAtoms";
import { readPuzzle } from "../../src/core/lichess/responses";
import {
  refillingAtom,
  sittingAtom,
} from "../../src/features/puzzle/atoms/puzzleAtoms";
import { parseUci } from "../../src/features/puzzle/logic/notation";
import { playOnAttempt } from "../../src/features/puzzle/services/sitting";
import { confirmUnlock } from "../../src/features/unlock/services/confirmUnlock";

export const [BROWSER, VIDEO, CHAT] = MADE_UP_APPS;
export const MINUTE = 60_000;

// Loaded before any test can fake the timers that it needs.
const sqlJs = initSqlJs();
beforeAll(() => sqlJs);

/** Serves one drill without end, under new ids: far quicker than whole games. */
export function repeat(drill = DRILLS.recapture) {
  let served = 0;
  const next = () => ({ ...readPuzzle(drill), id: `drill-${served++}` });
  return {
    fetchNext: async () => next(),
    fetchBatch: async (_, count) => Array.from({ length: count }, next),
  };
}

/** The real app, without its screens, on the development phone and real SQLite. */
export class TestPhone extends Phone {
  static async create({ database, source, ...options } = {}) {
    const sqlite = new (await sqlJs).Database(database);
    const phone = new TestPhone({ sqlite, apps: MADE_UP_APPS, ...options });
    phone.source = source;
    if (!database) await startLocked(phone);
    return phone;
  }

  static async start(options) {
    const phone = await TestPhone.create(options);
    await phone.restart();
    return phone;
  }

  async restart() {
    this.kill();
    this.runtime?.stop();
    this.startProcess();
    if (this.source) this.process.services.puzzleSource = this.source;
    this.runtime = await startRuntime(this.process.services);
    await this.settle();
  }

  get(atom) {
    return this.runtime.store.get(atom);
  }

  get attempt() {
    return this.get(sittingAtom)?.attempt;
  }

  /** Lets promises and any refill finish, but not a pending reply. */
  async settle() {
    do {
      await (setTimeout.clock
        ? jest.advanceTimersByTimeAsync(1)
        : new Promise(setImmediate));
    } while (this.get(refillingAtom));
  }

  /** Calls a service as a screen would, without waiting for it. */
  begin(action, ...args) {
    const { store } = this.runtime;
    return runGuarded(store, () => action(store, ...args));
  }

  async run(action, ...args) {
    this.begin(action, ...args);
    await this.settle();
  }

  async ask({ packageName } = BROWSER) {
    this.open(packageName);
    this.sendRequest({ kind: "unlock", packageName });
    await this.settle();
  }

  move(uci) {
    return this.run(playOnAttempt, { type: "move", move: parseUci(uci) });
  }

  /** Needs fake timers. */
  async solve() {
    for (const [index, uci] of (
      this.attempt?.puzzle.solution ?? []
    ).entries()) {
      await (index % 2 ? jest.advanceTimersByTimeAsync(400) : this.move(uci));
    }
  }

  confirm(kind = "break", keepSolving = false) {
    return this.run(confirmUnlock, { kind, keepSolving });
  }

  async unlock(kind, app) {
    await this.ask(app);
    await this.solve();
    await this.confirm(kind);
  }

  column(query) {
    return this.rows(query).flatMap(Object.values);
  }

  expectTalliesToAgree() {
    expect(
      this.rows("select * from tallies where total order by name"),
    ).toEqual(
      this
        .rows(`select result as name, count(*) as total from attempts group by 1
        union select kind, count(*) from unlockGrants group by 1 order by 1`),
    );
  }

  results() {
    return this.column("select result from attempts order by rowid");
  }
}
