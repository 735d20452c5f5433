import { DRILLS } from "../../dev/fixtures/drills";
import { expect, test } from "./support/test";
import { BROWSER } from "./support/user";

test("1. Permission gate", async ({ user }) => {
  await user.switchOn("");
  for (const permission of ["usageAccess", "overlay"]) {
    await expect(user.see("permissions-continue")).toBeDisabled();
    await expect(user.see(`permission-${permission}`)).toContainText("Missing");
    await user.press(
      `permission-open-${permission}`,
      "system-allow",
      "phone-back",
    );
    await expect(user.see(`permission-${permission}`)).toContainText("Granted");
  }
  await expect(user.see("permission-notifications")).toContainText("Missing");
  await user.press("permissions-continue");
  await expect(user.see("apps-search")).toBeVisible();
});

test("2. Overlay on launch", async ({ user }) => {
  await user.switchOn();
  await user.open(BROWSER);
  const overlay = user.see("lock-overlay");
  await expect(overlay).toContainText("Browser");
  expect(await overlay.boundingBox()).toEqual(
    await user.see(`open-${BROWSER}`).boundingBox(),
  );
  await user.press("phone-back");
  await expect(user.see("launcher")).toBeVisible();

  await user.open("example.video");
  await expect(user.see("open-example.video")).toBeVisible();
  await expect(overlay).toBeHidden();
});

test("3. Correct line unlocks", async ({ user }) => {
  await user.meet(DRILLS.plain);
  await user.tapMove("b1c3");
  await user.expectSquares("c3, white knight", "d6, black pawn", "d7, empty");
  await user.dragMove("c1g5");
  await user.expectSquares("g5, white bishop", "h6, black pawn");
  await expect(user.see("unlock-sheet")).toBeHidden();
  await user.tapMove("g5f6");
  await expect(user.see("unlock-sheet")).toBeVisible();
  expect(await user.rows("select * from attempts")).toMatchObject([
    {
      context: "unlock",
      packageName: BROWSER,
      result: "solved",
      movesCorrect: 3,
    },
  ]);
});

test("4. Timed break", async ({ user }) => {
  await user.switchOn();
  await user.open();
  await user.press("tab-settings", "break-5");
  await user.unlock("break");
  await user.skipMinutes(4);
  await user.expectBrowserUsable();
  await user.skipMinutes(1);
  await expect(user.see("lock-overlay")).toBeVisible();
});

test("5. 24-hour grant", async ({ user }) => {
  await user.switchOn();
  await user.unlock("day");
  await user.open();
  const timeLeft = user.see("time-left");
  await expect(timeLeft).toHaveText(/^23:59:\d\d left$/);
  const earlier = await timeLeft.textContent();
  await expect
    .poll(async () => (await timeLeft.textContent()) < earlier)
    .toBe(true);

  const [grant] = await user.rows("select * from unlockGrants");
  expect(Date.parse(grant.expiresAt) - Date.parse(grant.startedAt)).toBe(
    24 * 3_600_000,
  );
});

test("6. Re-lock an indefinite grant", async ({ user }) => {
  await user.switchOn();
  await user.unlock("indefinite");
  await user.skipMinutes(400 * 24 * 60);
  await user.expectBrowserUsable();
  await user.open();
  await expect(user.see(`active-unlock-${BROWSER}`)).toContainText(
    "until re-locked",
  );
  await user.press(`relock-${BROWSER}`);
  await expect(user.see(`active-unlock-${BROWSER}`)).toBeHidden();
  await user.expectBrowserLocked();
});

test("7. Wrong move", async ({ user }) => {
  await user.meet(DRILLS.plain, DRILLS.enPassant);
  await user.tapMove("a2a3");
  await user.expectHint("Wrong move");
  await user.expectResults("failed");
  await user.press(user.button("Try another puzzle"));
  await user.expectHint("Your move");
  await user.expectSquares("e5, white pawn");
  expect(await user.rows("select * from unlockGrants")).toEqual([]);
  await user.expectBrowserLocked();
});

test("8. Offline, empty cache", async ({ page, user }) => {
  await user.switchOn();
  await user.pressInPanel("panel-airplane");
  await user.open();
  await user.press("tab-settings", "difficulty-easier");
  await user.askToUnlock();
  const message = page.getByText(
    "No puzzle available — connect to the internet",
  );
  await expect(message).toBeVisible();
  await user.press(user.button("Retry"));
  await expect(message).toBeVisible();
  await user.expectBrowserLocked();

  await user.askToUnlock();
  await user.pressInPanel("panel-airplane");
  await user.press(user.button("Retry"));
  await user.expectHint("Your move");
});

test("9. Extra puzzles", async ({ user }) => {
  await user.switchOn();
  await user.open();
  await user.press("extra-puzzles");
  await user.solveShown();
  await user.press(user.button("Next puzzle"));
  await user.solveShown();
  await user.press(user.button("Done"));
  await expect(user.see("solved-today")).toHaveText("2");
  await user.press("tab-stats");
  await expect(user.see("stat-solved")).toHaveText("2");
  expect(await user.rows("select * from unlockGrants")).toEqual([]);
  await user.askToUnlock();
  await user.expectHint("Your move");
});

test("10. Difficulty change", async ({ user }) => {
  await user.switchOn();
  await user.open();
  await user.press("tab-settings", "difficulty-hardest", "cache-refill");
  await expect(user.see("cache-count")).toHaveText("10 of 10 puzzles saved");
  const hardest = await user.rows(
    "select id from puzzles where difficulty = 'hardest' and rating >= 1900",
  );
  expect(hardest).toHaveLength(10);

  await user.askToUnlock();
  await user.expectHint("Your move");
  const [shown] = await user.rows("select puzzleId as id from attempts");
  expect(hardest).toContainEqual(shown);
});

test("11. Lock switch", async ({ user }) => {
  await user.switchOn();
  await user.unlock("break");
  await expect(user.see("service-notification")).toHaveText("Locks active");
  await user.open();
  await user.press("tab-apps", `app-${BROWSER}`);
  await user.pressInPanel("panel-reboot");
  await user.skipMinutes(60);
  await user.open(BROWSER);
  await user.expectBrowserUsable();
  await expect(user.see("service-notification")).toBeHidden();
  await expect(user.see("panel-service")).toHaveText("Lock service: stopped");
});
