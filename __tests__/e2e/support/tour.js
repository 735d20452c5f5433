import { expect } from "@playwright/test";

import { DRILLS } from "../../../dev/fixtures/drills";

/** Walks through the Puzzle screen's states and calls `visit` on each. */
export async function tourPuzzle(user, visit) {
  const { provider } = user;
  const waiting = user.see("puzzle-waiting");
  const held = [];
  provider.answer = (response) => held.push(response);
  await user.switchOnWith(DRILLS.promotion, DRILLS.castling);
  await user.askToUnlock();
  await expect(waiting).toBeVisible();
  await visit("loading");

  provider.answer = (response) => response.destroy();
  held.forEach(provider.answer);
  await expect(waiting).toContainText("connect to the internet");
  await visit("offline");

  provider.answer = (response) => response.end("<html>Sign in</html>");
  await user.press("puzzle-retry");
  await expect(waiting).toContainText("sign-in page");
  await visit("unusable");

  provider.answer = (response) => response.writeHead(429).end();
  await user.press("puzzle-retry");
  await expect(waiting).toContainText("Lichess is busy");
  await visit("busy");

  provider.answer = null;
  await user.skipMinutes(1);
  await user.expectHint("Your move");
  await user.tap("h8");
  await visit("selected");
  await user.tapMove("g2h1");
  await visit("promotion");
  await user.press("promote-q");
  await user.expectSquares("g2, black pawn");
  await visit("wrong");

  await user.press("puzzle-next");
  await user.solveShown();
  await visit("choice");
  await user.press("phone-back");
  await visit("solved");
  await user.pressInPanel("panel-fail-publish");
  await user.press("puzzle-choose", "unlock-confirm");
  await expect(user.see("unlock-error")).toBeVisible();
  await visit("choice-failed");
}

/** The same for every other screen, from a fresh install. */
export async function tourApp(user, visit) {
  user.provider.queue.push(DRILLS.oneMove);
  await user.switchOn(`lichess=${user.provider.url}`);
  await user.press("permission-open-usageAccess", "system-allow", "phone-back");
  await user.press("permission-open-overlay", "phone-back");
  await visit("onboarding");
  await user.press("permission-open-overlay", "system-allow", "phone-back");
  await user.press("permissions-continue", "tab-home");
  await visit("home-empty");
  await user.press("tab-stats");
  await visit("stats-empty");
  await user.press("tab-apps", "app-example.browser", "app-example.feed");
  await visit("apps");
  await user.see("apps-search").fill("zzz");
  await visit("apps-no-match");

  await user.pressInPanel("panel-permission-notifications");
  await user.unlock("day");
  await user.pressInPanel("panel-permission-overlay");
  await user.open();
  await visit("home");
  await user.press("tab-stats");
  await visit("stats");
  await user.press("tab-settings");
  await visit("settings");
  await user.see("about").scrollIntoViewIfNeeded();
  await visit("settings-foot");
  await user.press("reset-statistics");
  await visit("reset");
  await user.pressInPanel("panel-fail-storage");
  await user.press("dialog-confirm");
  await expect(user.see("recovery")).toBeVisible();
  await visit("recovery");
}
