import { expect, test } from "./support/test";
import { BROWSER } from "./support/user";

test("from erased storage to a first unlock, only anonymous puzzle GETs leave", async ({
  context,
  page,
  user,
  provider,
}) => {
  const outside = [];
  context.on("request", (request) => {
    const url = request.url();
    if (!url.startsWith(process.env.APP_URL))
      outside.push(`${request.method()} ${url.replace(provider.url, "")}`);
  });
  page.on("websocket", (socket) => outside.push(socket.url()));
  await context.addCookies([
    { name: "visitor", value: "1", url: provider.url },
  ]);

  await user.switchOnWith();
  await user.press("phone-panel", "panel-erase");
  await expect(
    page.getByText("All your data stays on this phone"),
  ).toBeVisible();
  for (const permission of ["usageAccess", "overlay", "notifications"]) {
    await user.press(
      `permission-open-${permission}`,
      "system-allow",
      "phone-back",
    );
  }
  await user.press(
    "permissions-continue",
    "tab-home",
    "choose-apps",
    `app-${BROWSER}`,
  );
  await user.unlock("break");
  await user.open();
  await user.press("tab-settings", "difficulty-harder", "tab-stats");
  await expect(user.see("stat-solved")).toHaveText("1");

  expect(outside.length).toBeGreaterThan(2);
  for (const request of outside) {
    expect(request).toMatch(
      /^GET \/api\/puzzle\/(next|batch\/mix)\?difficulty=[a-z]+(&nb=\d+)?$/,
    );
  }
  for (const { request } of provider.asks) {
    expect(request.method).toBe("GET");
    expect(Object.keys(request.headers).join()).not.toMatch(
      /cookie|authorization|x-/,
    );
  }
});
