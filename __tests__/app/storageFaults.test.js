import { faultsAtom, retryFaults } from "../../src/atoms/troubleAtoms";
import { StorageError } from "../../src/core/storage/database";
import { setAppLocked } from "../../src/features/unlock/services/lockChanges";
import { BROWSER, repeat, TestPhone, VIDEO } from "../support/testPhone";

beforeEach(() => jest.useFakeTimers());

test("a full database refuses the change whole, and Retry makes it", async () => {
  const phone = await TestPhone.start({ source: repeat() });
  const { plan } = phone.state;
  phone.sqlite.exec("pragma max_page_count = 1");
  await phone.run(setAppLocked, { ...VIDEO, label: "V".repeat(20_000) }, true);
  expect(phone.get(faultsAtom)).toMatchObject([
    { error: expect.any(StorageError) },
  ]);
  expect(phone.state.plan).toEqual(plan);

  phone.sqlite.exec("pragma max_page_count = 100000");
  await phone.run(retryFaults);
  expect(phone.get(faultsAtom)).toEqual([]);
  expect(phone.state.plan.apps).toHaveLength(2);
});

test("after the user has been away, a failed move is saved but a failed tap is dropped", async () => {
  const phone = await TestPhone.start({ source: repeat() });
  await phone.ask();
  phone.update({ broken: ["storage"] });
  await phone.move("b1c3");
  await phone.run(setAppLocked, BROWSER, false);
  phone.update({ broken: [] });
  await phone.ask();
  expect(phone.get(faultsAtom)).toEqual([]);
  expect(phone.column("select movesCorrect from attempts")).toEqual([1]);
  expect(phone.state.plan.apps).toMatchObject([{ blocked: "always" }]);
});

test("a file that will not open leaves the published plan alone", async () => {
  const plan = { version: 1, apps: [{ ...BROWSER, blocked: "always" }] };
  const garbage = new Uint8Array(4096).fill(7);
  const phone = await TestPhone.create({
    database: garbage,
    state: { plan },
  });
  await expect(phone.restart()).rejects.toBeInstanceOf(StorageError);
  expect(phone.state.plan).toBe(plan);
});

test("any one statement of the unlock flow may fail: Retry ends in one grant", async () => {
  let failures = 0;
  for (let failing = 1; failures === failing - 1; failing++) {
    const phone = await TestPhone.start({ source: repeat() });
    let statements = 0;
    phone.calls.add((call) => {
      if (!/^(select|insert|update|delete|begin|commit)/.test(call)) return;
      if (++statements !== failing) return;
      failures += 1;
      throw new Error("disk I/O error");
    });

    const steps = [
      () => phone.ask(),
      () => phone.move("b1c3"),
      () => phone.move("c3e4"),
      () => jest.advanceTimersByTimeAsync(400),
      () => phone.confirm(),
      () => phone.confirm(),
    ];
    for (const step of steps) {
      await step();
      await phone.run(retryFaults);
    }
    phone.expectTalliesToAgree();
    expect(phone.results()).toEqual(["solved"]);
    expect(phone.column("select kind from unlockGrants")).toEqual(["break"]);
    expect([phone.state.front, phone.coveredApp()]).toEqual([
      BROWSER.packageName,
      null,
    ]);
  }
  expect(failures).toBeGreaterThan(30);
});
