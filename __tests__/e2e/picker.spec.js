import { expect, test } from "./support/test";
import { BROWSER } from "./support/user";

const rows = (user) => user.page.getByTestId(/^app-example/);
const order = (user) =>
  rows(user).evaluateAll((all) => all.map((row) => row.dataset.testid));

async function openPicker(user, query) {
  await user.switchOn(query);
  await user.open();
  await user.press("tab-apps");
}

test("search reads text as people type it", async ({ page, user }) => {
  await openPicker(user);
  const searches = {
    "  CAFE  zoe ": "cafe",
    "(": "deals",
    "%": "deals",
    "'": "deals",
    أخبار: "news",
  };
  for (const [query, name] of Object.entries(searches)) {
    await user.see("apps-search").fill("zzz");
    await expect(page.getByText("No apps match")).toBeVisible();
    await user.see("apps-search").fill(query);
    await expect.poll(() => order(user)).toEqual([`app-example.${name}`]);
  }
  await user.press("apps-search-clear");
  await expect(rows(user)).toHaveCount(10);
});

test("a toggle locks that one of two namesakes, and no row moves", async ({
  user,
}) => {
  await openPicker(user);
  await expect(user.see("app-example.notes.work")).toContainText(
    "example.notes.work",
  );
  const before = await order(user);
  await user.press("app-example.notes.work");
  await expect(user.see("app-example.notes.work")).toBeChecked();
  await expect(user.see("app-example.notes")).not.toBeChecked();
  expect(await order(user)).toEqual(before);
  await user.press("tab-home");
  await expect(user.see("locked-count")).toHaveText("2 apps locked");
  await user.open("example.notes.work");
  await expect(user.see("lock-overlay")).toBeVisible();
});

test("1,000 apps mount a few screens of rows, and a search starts from the top", async ({
  user,
}) => {
  await openPicker(user, "start=locked&apps=990");
  await expect(async () => {
    await user.see("apps-list").evaluate((list) => (list.scrollTop += 5000));
    await expect(user.see("app-example.news")).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
  expect(await rows(user).count()).toBeLessThan(100);
  await user.see("apps-search").fill("r");
  await expect(user.see(`app-${BROWSER}`)).toBeInViewport();
});

test("an uninstalled app goes, with its grant", async ({ user }) => {
  await user.switchOn();
  await user.unlock("indefinite");
  await user.selectInPanel("panel-uninstall", BROWSER);
  await user.open();
  await expect(user.see("locked-count")).toHaveText("No apps locked yet");
  await expect(user.see("service-notification")).toBeHidden();
  expect(await user.rows("select * from lockedApps")).toEqual([]);
  expect(
    await user.rows("select * from unlockGrants where revokedAt is null"),
  ).toEqual([]);
});

test("a failed listing says so, removes nothing and can be retried", async ({
  page,
  user,
}) => {
  await user.switchOn();
  await user.usePanel(() => user.press("panel-fail-listing", "panel-kill"));
  await user.open();
  await user.press("tab-apps");
  await expect(page.getByText("Your apps could not be listed")).toBeVisible();
  await user.pressInPanel("panel-fail-listing");
  await user.press("apps-retry");
  await expect(user.see(`app-${BROWSER}`)).toBeChecked();
});
