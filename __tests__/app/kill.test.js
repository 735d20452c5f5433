import { unlockChoiceAtom } from "../../src/features/unlock/atoms/choiceAtoms";
import { BROWSER, repeat, TestPhone } from "../support/testPhone";

/** Runs the unlock flow, and kills the app just before its nth outside call. */
async function unlockKilledAt(fatalCall) {
  const phone = await TestPhone.start({ source: repeat() });
  const seen = { calls: [], choice: false };
  const stopWatching = phone.calls.add((call) => {
    if (/^select/.test(call)) return;
    if (seen.calls.push(call) !== fatalCall) return;
    seen.choice = phone.get(unlockChoiceAtom) !== null;
    phone.kill();
  });
  await phone.unlock("break");
  stopWatching();
  return { phone, seen };
}

test("a kill at any write or bridge call loses and doubles nothing", async () => {
  jest.useFakeTimers();
  const { calls } = (await unlockKilledAt(Infinity)).seen;
  expect(calls).toEqual(
    expect.arrayContaining(["takeRequest", "commit", "publishPlan", "launch"]),
  );
  const outcomes = new Set();

  for (let fatalCall = 1; fatalCall <= calls.length + 1; fatalCall++) {
    const { phone, seen } = await unlockKilledAt(fatalCall);
    const count = (rows) => phone.column(`select count(*) from ${rows}`)[0];
    const granted = count("unlockGrants");
    if (!granted)
      expect(phone.state.plan.apps).toMatchObject([{ blocked: "always" }]);

    phone.reboot();
    await phone.restart();
    const solved = count("attempts where result = 'solved'");
    outcomes.add(`${solved} solved, ${granted} granted`);
    expect(phone.column("pragma integrity_check")).toEqual(["ok"]);
    expect(count("attempts where endedAt is null")).toBe(0);
    expect(count("puzzles where usedAt is not null")).toBe(count("attempts"));
    expect(solved).toBeGreaterThanOrEqual(Number(seen.choice));
    expect(granted + count("unclaimedSolves")).toBe(solved);
    expect(phone.state.plan.apps).toMatchObject([
      { blocked: granted ? "from" : "always" },
    ]);
    phone.expectTalliesToAgree();

    // Trying again ends in the app, after one solve and one grant in all.
    await phone.unlock("break");
    expect([phone.state.front, phone.coveredApp()]).toEqual([
      BROWSER.packageName,
      null,
    ]);
    expect([
      count("attempts where result = 'solved'"),
      count("unlockGrants"),
    ]).toEqual([1, 1]);
  }
  expect([...outcomes]).toEqual([
    "0 solved, 0 granted",
    "1 solved, 0 granted",
    "1 solved, 1 granted",
  ]);
});
