import { expect, test } from "./support/test";

const WAYS_IN = {
  "Home's banner": (user) =>
    user.press("launcher-app.rookgate", user.button("Fix")),
  "the notification": (user) => user.press("permission-notification"),
  "the notification, on a cold start": async (user) => {
    await user.pressInPanel("panel-kill");
    await user.press("permission-notification");
  },
  Settings: (user) =>
    user.press(
      "launcher-app.rookgate",
      "tab-settings",
      "settings-permission-overlay",
    ),
};

for (const [name, enter] of Object.entries(WAYS_IN)) {
  test(`a revoked permission is restored through ${name}`, async ({ user }) => {
    await user.switchOn();
    await user.pressInPanel("panel-permission-overlay");
    await enter(user);
    await expect(user.see("permission-overlay")).toContainText("Missing");
    await user.press("permission-open-overlay", "system-allow", "phone-back");
    await user.press("header-back", "tab-home");
    await expect(user.see("master-switch")).toBeVisible();
    await expect(user.see("permission-banner")).toBeHidden();
    await user.expectBrowserLocked();
  });
}

test("coming back without the permission explains restricted settings", async ({
  page,
  user,
}) => {
  await user.switchOn("");
  const help = page.getByText("Allow restricted settings");
  await expect(user.see("permission-usageAccess")).toBeVisible();
  await expect(help).toHaveCount(0);
  await user.press("permission-open-usageAccess", "phone-back");
  await expect(help).toHaveCount(1);
  await user.press("permission-open-usageAccess", "system-allow", "phone-back");
  await expect(help).toHaveCount(0);
});
