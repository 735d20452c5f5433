const { availableParallelism } = require("node:os");

const { defineConfig } = require("@playwright/test");

const { findChromium } = require("./scripts/browser");

module.exports = defineConfig({
  testDir: "__tests__/e2e",
  globalSetup: "./__tests__/e2e/support/serveApp.js",
  fullyParallel: true,
  workers: Math.max(2, Math.floor(availableParallelism() * 0.75)),
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 412, height: 915 },
    timezoneId: "Europe/Berlin",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "touch", use: { hasTouch: true } },
    { name: "mouse", testMatch: "solving/*.spec.js", grepInvert: /@touch/ },
  ],
});
