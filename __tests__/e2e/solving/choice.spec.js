import { DRILLS } from "../../../dev/fixtures/drills";
import { DISMISSALS } from "../support/dismissals";
import { expect, test } from "../support/test";
import { BROWSER } from "../support/user";

const grants = (user) => user.rows("select kind from unlockGrants");

test.beforeEach(async ({ page, user }) => {
  await page.clock.install({ time: "2027-03-10T14:20:00+01:00" });
  await user.meet(DRILLS.oneMove, DRILLS.plain);
  await user.solve(["b1c3"]);
});

test("it names the app, preselects Break and gives each option's end", async ({
  page,
  user,
}) => {
  await expect(user.see("unlock-sheet")).toContainText("Browser");
  await expect(user.see("unlock-break")).toBeChecked();
  await expect(user.see("unlock-break")).toHaveAccessibleName(
    "Break (15 min), until 14:35",
  );
  await expect(user.see("unlock-day")).toContainText("until tomorrow 14:20");
  await expect(user.see("unlock-indefinite")).toContainText(
    "until you re-lock",
  );

  await page.clock.setSystemTime("2027-03-27T23:50:00+01:00");
  await expect(user.see("unlock-break")).toContainText("until tomorrow 00:05");
  await expect(user.see("unlock-day")).toContainText("until Monday 00:50");
});

test("the grant starts when it is confirmed, however long the user looked", async ({
  user,
}) => {
  await user.skipMinutes(30);
  await user.press("unlock-confirm");
  await user.skipMinutes(14);
  await user.expectBrowserUsable();
});

test("a double tap makes one grant, and the overlay never flashes", async ({
  page,
  user,
}) => {
  await page.evaluate(() => {
    const { lock } = window.phone.process.services;
    const { publishPlan } = lock;
    const gate = new Promise((open) => (window.finishPublishing = open));
    lock.publishPlan = (plan) => gate.then(() => publishPlan(plan));
    window.covered = [];
    window.phone.changes.add(() =>
      window.covered.push(window.phone.coveredApp()),
    );
  });
  await user.press("unlock-confirm", "unlock-day", "unlock-confirm");
  await expect(user.see(`open-${BROWSER}`)).toBeHidden();
  await page.evaluate(() => window.finishPublishing());
  await user.expectBrowserUsable();
  expect(await grants(user)).toEqual([{ kind: "break" }]);
  expect(new Set(await page.evaluate(() => window.covered))).toEqual(
    new Set([null]),
  );
});

for (const [name, dismiss] of Object.entries(DISMISSALS)) {
  test(`${name} only lowers the sheet`, async ({ user }) => {
    await user.press("unlock-day");
    await dismiss(user);
    await expect(user.see("unlock-sheet")).toBeHidden();
    await user.press("puzzle-choose", "unlock-confirm");
    await user.expectBrowserUsable();
    expect(await grants(user)).toEqual([{ kind: "day" }]);
  });
}

const DEPARTURES = {
  Done: (user) => user.press("phone-back", user.button("Done")),
  "going home": (user) => user.press("phone-home"),
  "a kill": (user) => user.pressInPanel("panel-kill"),
  "a reload": (user) => user.page.reload(),
};

for (const [name, depart] of Object.entries(DEPARTURES)) {
  test(`after ${name} the choice reopens, for five minutes from the solve`, async ({
    user,
  }) => {
    await depart(user);
    await expect(user.see("phone")).toBeVisible();
    await user.skipMinutes(4);
    await user.askToUnlock();
    await expect(user.see("unlock-sheet")).toBeVisible();
    await user.expectSquares("c3, white knight");

    await depart(user);
    await expect(user.see("phone")).toBeVisible();
    await user.skipMinutes(1);
    await user.askToUnlock();
    await user.expectHint("Your move");
    await user.expectResults("solved", "inProgress");
  });
}

test("a solve cannot be kept for later behind the launcher icon", async ({
  user,
}) => {
  await user.press("phone-home");
  await user.skipMinutes(5);
  await user.open();
  await expect(user.see("notice")).toContainText("Browser needs a new puzzle");
  await expect(user.see("unlock-sheet")).toBeHidden();
});

test("Keep solving grants the unlock and opens an extra puzzle", async ({
  user,
}) => {
  await user.press("unlock-keep-solving", "unlock-confirm");
  await expect(user.see("puzzle-header")).toContainText("Extra puzzle");
  await user.solveShown();
  await expect(user.button("Next puzzle")).toBeVisible();
  expect(await grants(user)).toEqual([{ kind: "break" }]);
  await user.open(BROWSER);
  await user.expectBrowserUsable();
});

for (const [part, message] of Object.entries({
  storage: "Could not save",
  publish: "Could not lift the lock",
})) {
  test(`when ${part} fails it says so, and Retry needs no new solve`, async ({
    user,
  }) => {
    await expect
      .poll(() => user.rows("select id from puzzles"))
      .toHaveLength(11);
    await user.pressInPanel(`panel-fail-${part}`);
    await user.press("unlock-confirm");
    await expect(user.see("unlock-error")).toContainText(message);
    await user.pressInPanel(`panel-fail-${part}`);
    await user.skipMinutes(20);
    await user.press(user.button("Retry"));
    await user.expectBrowserUsable();
    expect(await grants(user)).toHaveLength(1);
  });
}

test("an app that cannot be launched leads to Home, still unlocked", async ({
  user,
}) => {
  await user.pressInPanel("panel-fail-launch");
  await user.press("unlock-confirm");
  await expect(user.see("notice")).toHaveText(
    "Browser is unlocked, but could not be opened.",
  );
  await expect(user.see(`active-unlock-${BROWSER}`)).toBeVisible();
});
