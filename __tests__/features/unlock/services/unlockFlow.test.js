import { planStaleAtom } from "../../../../src/atoms/troubleAtoms";
import { refreshInstalledApps } from "../../../../src/features/apps/services/appListing";
import { openExtraPuzzle } from "../../../../src/features/puzzle/services/sitting";
import { resetStatistics } from "../../../../src/features/settings/services/settingChanges";
import { unlockChoiceAtom } from "../../../../src/features/unlock/atoms/choiceAtoms";
import {
  relockApp,
  setAppLocked,
} from "../../../../src/features/unlock/services/lockChanges";
import {
  BROWSER,
  MINUTE,
  repeat,
  TestPhone,
  VIDEO,
} from "../../../support/testPhone";

let phone;
const blocking = () => phone.state.plan.apps.map((app) => app.blocked);

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse("2027-03-27T12:00Z") });
  phone = await TestPhone.start({ source: repeat() });
  await phone.run(setAppLocked, VIDEO, true);
});

test.each([
  ["break", 15 * MINUTE],
  // The clocks go forward that night.
  ["day", 24 * 60 * MINUTE],
])(
  "a %s grant runs for %i ms and covers its own app only",
  async (kind, length) => {
    await phone.unlock(kind);
    const [startedAt] = phone.column("select startedAt from unlockGrants");
    expect(phone.state.plan.apps).toMatchObject([
      { blocked: "from", from: Date.parse(startedAt) + length },
      { blocked: "always" },
    ]);
    expect(phone.state.front).toBe(BROWSER.packageName);
  },
);

test("the same app resumes its attempt, and another app abandons it", async () => {
  await phone.ask();
  await phone.move("b1c3");
  await phone.ask();
  expect(phone.attempt.line).toHaveLength(1);
  await phone.ask(VIDEO);
  expect(
    phone.rows("select result, movesCorrect from attempts order by rowid"),
  ).toEqual([
    { result: "abandoned", movesCorrect: 1 },
    { result: "inProgress", movesCorrect: 0 },
  ]);
});

test("a solve does not transfer to another app, and waits for its own", async () => {
  await phone.ask();
  await phone.solve();
  await phone.ask(VIDEO);
  await phone.confirm();
  expect(blocking()).toEqual(["always", "always"]);
  await phone.ask();
  await phone.confirm();
  expect(blocking()).toEqual(["from", "always"]);
  expect(phone.results()).toEqual(["solved", "abandoned"]);
});

test("an extra puzzle earns nothing", async () => {
  await phone.run(openExtraPuzzle);
  await phone.solve();
  await phone.confirm();
  await phone.ask();
  expect(phone.results()).toEqual(["solved", "inProgress"]);
});

test("a spent solve is not offered again after a re-lock", async () => {
  await phone.unlock("indefinite");
  await phone.run(relockApp, BROWSER.packageName);
  await phone.ask();
  expect(phone.results()).toEqual(["solved", "inProgress"]);
});

test("a new grant revokes the earlier one", async () => {
  await phone.unlock("break");
  phone.advanceClock(15 * MINUTE);
  await phone.unlock("day");
  expect(
    phone.column("select kind from unlockGrants where revokedAt is null"),
  ).toEqual(["day"]);
});

test("a reset of the statistics keeps an unclaimed solve, and puzzles used", async () => {
  await phone.ask();
  await phone.solve();
  await phone.restart();
  await phone.run(resetStatistics);
  await phone.ask();
  expect(phone.get(unlockChoiceAtom)).not.toBeNull();
  expect(
    phone.column("select id from puzzles where usedAt is not null"),
  ).toEqual(["drill-0"]);
});

test("a clock set back does not keep a solve for later", async () => {
  await phone.ask();
  await phone.solve();
  phone.advanceClock(-60 * MINUTE);
  await phone.ask();
  expect(phone.results()).toEqual(["solved", "inProgress"]);
});

test("a request from a stale plan republishes and launches, with no puzzle", async () => {
  phone.update({ broken: ["publish"] });
  await phone.run(setAppLocked, BROWSER, false);
  expect([phone.get(planStaleAtom), blocking()]).toEqual([
    true,
    ["always", "always"],
  ]);
  phone.update({ broken: [] });
  await phone.ask();
  expect([phone.state.front, phone.coveredApp()]).toEqual([
    BROWSER.packageName,
    null,
  ]);
  expect([phone.get(planStaleAtom), phone.results()]).toEqual([false, []]);
});

test("a failed publish gives the solve back, through a kill too", async () => {
  phone.update({ broken: ["publish"] });
  await phone.unlock("break");
  expect(phone.rows("select * from unlockGrants")).toEqual([]);
  await phone.restart();
  phone.update({ broken: [] });
  await phone.ask();
  await phone.confirm("indefinite");
  expect(phone.column("select kind from unlockGrants")).toEqual(["indefinite"]);
  phone.expectTalliesToAgree();
});

test("a solve that was seen to lapse stays lapsed when the clock goes back", async () => {
  await phone.ask();
  await phone.solve();
  phone.advanceClock(60 * MINUTE);
  await phone.ask();
  await phone.restart();
  phone.advanceClock(-60 * MINUTE);
  await phone.ask();
  expect(phone.results()).toEqual(["solved", "abandoned", "inProgress"]);
});

test("uninstalling an app ends the attempt to unlock it", async () => {
  await phone.ask();
  phone.uninstall(BROWSER.packageName);
  await phone.run(refreshInstalledApps);
  expect([phone.attempt, phone.results()]).toEqual([undefined, ["abandoned"]]);
});

test.each([
  [1, "failed"],
  [6, undefined],
])(
  "after %i minutes away, a failed puzzle's screen is %s",
  async (minutes, phase) => {
    await phone.ask();
    await phone.move("a2a3");
    phone.goHome();
    phone.advanceClock(minutes * MINUTE);
    phone.open("app.rookgate");
    await phone.settle();
    expect(phone.attempt?.phase.name).toBe(phase);
  },
);

test("a slow publish is never overtaken by a later one", async () => {
  const delays = [300, 10];
  phone.process.services.lock.publishPlan = async (plan) => {
    await new Promise((resolve) => setTimeout(resolve, delays.shift()));
    phone.update({ plan });
  };
  await phone.run(setAppLocked, BROWSER, false);
  await phone.run(setAppLocked, BROWSER, true);
  await jest.advanceTimersByTimeAsync(1000);
  expect(blocking()).toEqual(["always", "always"]);
});

test("a listing renames a locked app as plain text, and an empty one removes nothing", async () => {
  const label = "'); drop table lockedApps; -- {{app}} <b>";
  for (const listing of [[{ ...BROWSER, label }, VIDEO], []]) {
    phone.process.services.installedApps.list = async () => listing;
    await phone.run(refreshInstalledApps);
    expect(phone.state.plan.apps.map((app) => app.label)).toEqual([
      label,
      "Video",
    ]);
  }
});
