import { countCommits } from "../../scripts/driver/commits";
import { expect, test } from "./support/test";
import { BROWSER } from "./support/user";

test("the master switch lifts every lock and leaves grants running", async ({
  user,
}) => {
  await user.switchOn();
  await user.unlock("break");
  await user.open();
  await user.press("master-switch");
  await expect(user.see("service-notification")).toBeHidden();
  await expect(user.see(`active-unlock-${BROWSER}`)).toContainText("Break");
  await user.skipMinutes(20);
  await user.open(BROWSER);
  await user.expectBrowserUsable();
  await user.open();
  await user.press("master-switch");
  await user.expectBrowserLocked();
});

test("an expired unlock leaves by itself, and setting the clock back does not revive it", async ({
  user,
}) => {
  await user.switchOn();
  await user.unlock("break");
  await user.open();
  await expect(user.see("time-left")).toHaveText(/^14:\d\d left$/);
  await user.skipMinutes(15);
  await expect(user.see(`active-unlock-${BROWSER}`)).toBeHidden();
  await user.skipMinutes(-15);
  await user.askToUnlock();
  await user.expectHint("Your move");
});

test("the countdown redraws only its own text, and only while visible", async ({
  page,
  user,
}) => {
  const commits = await countCommits(page);
  await page.clock.install();
  await user.switchOn();
  await user.unlock("day");
  await user.open();
  await expect(user.see("time-left")).toHaveText(/^23:59:5/);
  await user.freezeTime();
  await user.see("rookgate").evaluate((app) => {
    window.redrawn = new Set();
    new MutationObserver((changes) => {
      for (const { target } of changes) {
        window.redrawn.add(
          (target.dataset ?? target.parentElement.dataset).testid,
        );
      }
    }).observe(app, {
      subtree: true,
      childList: true,
      characterData: true,
      attributes: true,
    });
  });
  await page.clock.runFor(3000);
  await expect
    .poll(() => page.evaluate(() => [...window.redrawn]))
    .toEqual(["time-left"]);

  const commitsIn3Seconds = async () => {
    const before = await commits();
    await page.clock.runFor(3000);
    return (await commits()) - before;
  };
  await user.press("tab-settings");
  await expect.poll(commitsIn3Seconds).toBe(0);
  await user.press("tab-home");
  expect(await commitsIn3Seconds()).toBeGreaterThan(1);
  await user.press("phone-home");
  await expect.poll(commitsIn3Seconds).toBe(0);
});

test("today's count starts over at midnight", async ({ page, user }) => {
  await page.clock.install({ time: "2027-03-10T23:50:00+01:00" });
  await user.switchOn();
  await user.unlock("break");
  await user.open();
  await expect(user.see("solved-today")).toHaveText("1");
  await user.skipMinutes(10);
  await expect(user.see("solved-today")).toHaveText("0");
  await user.press("tab-stats");
  await expect(user.see("stat-streak-current")).toHaveText("1 day");
  await expect(user.see("day-1")).toHaveAccessibleName("Wed 10 Mar: 1 solved");
});
