import { DRILLS } from "../../dev/fixtures/drills";
import { expect, test } from "./support/test";
import { BROWSER } from "./support/user";

test("Refill now reports offline, busy, nothing new, progress and full", async ({
  user,
  provider,
}) => {
  provider.answer = (response) => response.destroy();
  await user.switchOnWith();
  await user.open();
  await user.press("tab-settings");
  const refill = async (answer, report) => {
    provider.answer = answer;
    await user.press("cache-refill");
    await expect(user.see("cache-report")).toContainText(report);
  };

  await refill(provider.answer, "offline");
  await refill((response) => response.writeHead(503).end(), /busy.* \d\d s/);
  await refill(null, "busy");
  await expect(user.see("cache-count")).toHaveText("0 of 10 puzzles saved");
  await user.skipMinutes(1);
  await refill((response) => response.end("{}"), "Nothing new");

  const held = [];
  await refill((...request) => held.push(request), "Fetching");
  await expect.poll(() => held.length).toBe(1);
  provider.serve(...held[0]);
  await expect(user.see("cache-report")).toContainText("full");
  await expect(user.see("cache-count")).toHaveText("10 of 10 puzzles saved");
});

test("choices survive a restart", async ({ page, user }) => {
  await user.switchOn();
  await user.open();
  await user.press("tab-settings", "difficulty-easiest", "break-60");
  await page.reload();
  await user.press("tab-settings");
  await expect(page.getByRole("radio", { checked: true })).toHaveText([
    /Easiest.*700–1000/,
    /60 min/,
  ]);
  await expect(user.see("about")).toContainText(
    /Rookgate \d.*Lichess.*Cburnett.*Barlow/,
  );
});

test("Stats counts each ending; a reset asks, zeroes them and keeps the unlock", async ({
  page,
  user,
}) => {
  await user.meet(DRILLS.plain, DRILLS.castling, DRILLS.oneMove);
  await user.press("puzzle-leave");
  await user.open();
  await user.press("tab-stats");
  await expect(user.see("stat-rate")).toHaveText("—");
  await user.askToUnlock();
  await user.expectHint("Your move");
  await user.tapMove("a2a3");
  await user.unlock("day");

  await user.open();
  await user.press(
    "tab-settings",
    "reset-statistics",
    "dialog-cancel",
    "tab-stats",
  );
  await expect(page.getByTestId(/^stat-/)).toHaveText([
    "1",
    "1",
    "1",
    "50%",
    "1 day",
    "1 day",
    "0",
    "1",
    "0",
  ]);
  await expect(page.getByTestId(/^day-/)).toHaveCount(14);

  await user.press(
    "tab-settings",
    "reset-statistics",
    "dialog-confirm",
    "tab-stats",
  );
  await expect(
    page.getByText("Solve your first puzzle to see stats"),
  ).toBeVisible();
  await user.open(BROWSER);
  await user.expectBrowserUsable();
});
