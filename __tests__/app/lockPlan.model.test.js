import fc from "fast-check";

import { coveredApp } from "../../dev/standIns/phoneState";
import { faultsAtom } from "../../src/atoms/troubleAtoms";
import { refreshInstalledApps } from "../../src/features/apps/services/appListing";
import {
  resetStatistics,
  setBreakMinutes,
} from "../../src/features/settings/services/settingChanges";
import {
  relockApp,
  setAppLocked,
  setLockingEnabled,
} from "../../src/features/unlock/services/lockChanges";
import { BREAK_LENGTHS } from "../../src/models/Settings";
import { GRANT_KINDS } from "../../src/models/UnlockGrant";
import { oneOf, step } from "../support/steps";
import {
  BROWSER,
  CHAT,
  MINUTE,
  repeat,
  TestPhone,
  VIDEO,
} from "../support/testPhone";

const APPS = [BROWSER, VIDEO, CHAT];

// The lock rule again, with no database and no plan.
const model = {
  enabled: true,
  breakMinutes: 15,
  locked: new Set([BROWSER]),
  grantedUntil: new Map(),
};
const isBlocked = (app, time) =>
  model.enabled &&
  model.locked.has(app) &&
  !(time < model.grantedUntil.get(app));

function forget(app) {
  model.locked.delete(app);
  model.grantedUntil.delete(app);
}

const anyStep = fc.oneof(
  step(
    4,
    "lock",
    (phone, app) => {
      model.locked.add(app);
      return phone.run(setAppLocked, app, true);
    },
    oneOf(APPS),
  ),
  step(
    1,
    "lock off",
    (phone, app) => {
      forget(app);
      return phone.run(setAppLocked, app, false);
    },
    oneOf(APPS),
  ),
  step(
    4,
    "unlock",
    async (phone, app, kind) => {
      if (!isBlocked(app, phone.now())) return;
      await phone.ask(app);
      await phone.solve();
      const minutes = {
        break: model.breakMinutes,
        day: 1440,
        indefinite: Infinity,
      }[kind];
      model.grantedUntil.set(app, phone.now() + minutes * MINUTE);
      await phone.confirm(kind);
    },
    oneOf(APPS),
    oneOf(GRANT_KINDS),
  ),
  step(
    1,
    "re-lock",
    (phone, app) => {
      model.grantedUntil.delete(app);
      return phone.run(relockApp, app.packageName);
    },
    oneOf(APPS),
  ),
  step(
    2,
    "switch",
    (phone, enabled) => {
      model.enabled = enabled;
      return phone.run(setLockingEnabled, enabled);
    },
    oneOf([true, true, true, false]),
  ),
  step(
    1,
    "uninstall, then install again",
    async (phone, app) => {
      forget(app);
      phone.uninstall(app.packageName);
      await phone.run(refreshInstalledApps);
      phone.update({ uninstalled: [] });
    },
    oneOf(APPS),
  ),
  step(
    1,
    "break length",
    (phone, minutes) => {
      model.breakMinutes = minutes;
      return phone.run(setBreakMinutes, minutes);
    },
    oneOf(BREAK_LENGTHS),
  ),
  step(1, "reset", (phone) => phone.run(resetStatistics)),
  step(
    4,
    "time",
    (phone, minutes) => phone.advanceClock(minutes * MINUTE),
    oneOf([1, 5, 15, 60, 1440]),
  ),
  step(1, "restart", (phone) => phone.restart()),
);

test("the published plan follows the lock rule through 10,000 random steps", async () => {
  jest.useFakeTimers({ now: Date.parse("2027-01-01T00:00Z") });
  const phone = await TestPhone.start({ source: repeat() });
  const seen = new Set();

  for (const [index, next] of fc
    .sample(fc.noBias(anyStep), { seed: 2027, numRuns: 10_000 })
    .entries()) {
    await next.apply(phone);

    // The plan must stay right with no JavaScript running, so later times count too.
    const wrong = APPS.filter((app) => {
      const expiry = model.grantedUntil.get(app);
      return [phone.now(), expiry - 1, expiry, phone.now() + 1e12]
        .filter((time) => time >= phone.now() && Number.isFinite(time))
        .some((time) => {
          const covered = coveredApp(
            { ...phone.state, front: app.packageName },
            time,
          );
          return (covered !== null) !== isBlocked(app, time);
        });
    });
    const { apps } = phone.state.plan;
    const at = `${index}: ${next}`;
    expect({
      at,
      wrong,
      running: apps.length > 0,
      faults: phone.get(faultsAtom),
    }).toEqual({
      at,
      wrong: [],
      running: model.enabled && model.locked.size > 0,
      faults: [],
    });
    for (const { blocked } of apps) seen.add(blocked);
  }
  expect(seen).toEqual(new Set(["always", "from", "never"]));
});
