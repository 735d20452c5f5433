import { DRILLS } from "../../dev/fixtures/drills";
import { expect, test } from "./support/test";

test("storage that will not open: a way out, locks that hold, nothing erased", async ({
  user,
}) => {
  await user.switchOn();
  await user.usePanel(() => user.press("panel-kill", "panel-fail-storage"));
  await user.askToUnlock();
  await expect(user.see("recovery")).toContainText("cannot use its storage");
  await expect(user.see("recovery")).toContainText("Display over other apps");
  await user.press("recovery-retry");
  await expect(user.see("recovery")).toBeVisible();
  await user.expectBrowserLocked();

  await user.pressInPanel("panel-fail-storage");
  await user.open();
  await user.press("recovery-retry");
  await expect(user.see("puzzle-header")).toContainText("Unlock Browser");
});

test("storage that fails on the winning move keeps the solve for Retry", async ({
  user,
}) => {
  await user.meet(DRILLS.oneMove);
  await expect.poll(() => user.rows("select id from puzzles")).toHaveLength(11);
  await user.pressInPanel("panel-fail-storage");
  await user.dragMove("b1c3");
  await expect(user.see("recovery")).toBeVisible();
  await user.pressInPanel("panel-fail-storage");
  await user.press("recovery-retry", "unlock-confirm");
  await user.expectBrowserUsable();
  await user.expectResults("solved");
});

test("a render error has a recovery screen", async ({ page, user }) => {
  await user.switchOn();
  await user.open();
  await expect(user.see("master-switch")).toBeVisible();
  await page.evaluate(() => {
    window.normalize = String.prototype.normalize;
    String.prototype.normalize = undefined;
  });
  await user.press("tab-apps");
  await expect(user.see("recovery")).toContainText("Something went wrong");
  await page.evaluate(
    () => void (String.prototype.normalize = window.normalize),
  );
  await user.press("recovery-retry");
  await expect(user.see("locked-count")).toHaveText("1 app locked");
});
