import { expect } from "@playwright/test";

import { Player } from "../../../scripts/driver/player";
import { photographBoard } from "./photo";

export const BROWSER = "example.browser";

/** Someone holding the development phone. */
export class User extends Player {
  constructor(page, pointer, { hasTouch, provider, largeText }) {
    super(page, pointer);
    this.hasTouch = hasTouch;
    this.provider = provider;
    this.address = `${process.env.APP_URL}/?frame=none${largeText ? "&fontScale=2" : ""}`;
  }

  see(testId) {
    return this.page.getByTestId(testId);
  }

  async press(...targets) {
    for (const target of targets) {
      const control = typeof target === "string" ? this.see(target) : target;
      await (this.hasTouch ? control.tap() : control.click());
    }
  }

  button(name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  async switchOn(query = "start=locked") {
    await this.page.goto(`${this.address}&${query}`);
    await expect(this.see("phone")).toBeVisible();
  }

  /** Browser is locked, and the real client fetches these puzzles first. */
  async switchOnWith(...responses) {
    this.provider.queue.push(...responses);
    await this.switchOn(`start=locked&lichess=${this.provider.url}`);
  }

  async open(packageName = "app.rookgate") {
    await this.press("phone-home", `launcher-${packageName}`);
  }

  async askToUnlock(packageName = BROWSER) {
    await this.open(packageName);
    await this.press(this.button("Solve to unlock"));
  }

  async meet(...responses) {
    await this.switchOnWith(...responses);
    await this.askToUnlock();
    await this.expectHint("Your move");
  }

  async unlock(kind) {
    await this.askToUnlock();
    await this.solveShown();
    await this.press(`unlock-${kind}`, "unlock-confirm");
    await this.expectBrowserUsable();
  }

  async expectBrowserUsable() {
    await expect(this.see(`open-${BROWSER}`)).toBeVisible();
    await expect(this.see("lock-overlay")).toBeHidden();
  }

  async expectBrowserLocked() {
    await this.open(BROWSER);
    await expect(this.see("lock-overlay")).toBeVisible();
  }

  /** Checks the start of each label, such as "e4, white pawn". */
  async expectSquares(...labels) {
    for (const label of labels) {
      await expect(this.square(label.slice(0, 2))).toHaveAttribute(
        "aria-label",
        new RegExp(`^${label}`),
      );
    }
  }

  async expectResults(...results) {
    await expect
      .poll(() => this.rows("select result from attempts order by rowid"))
      .toEqual(results.map((result) => ({ result })));
  }

  async usePanel(action) {
    await this.press("phone-panel");
    await action();
    await this.press("phone-panel");
  }

  pressInPanel(testId) {
    return this.usePanel(() => this.press(testId));
  }

  selectInPanel(testId, value) {
    return this.usePanel(() => this.see(testId).selectOption(value));
  }

  skipMinutes(minutes) {
    return this.page.evaluate(
      (ms) => window.phone.advanceClock(ms),
      minutes * 60_000,
    );
  }

  /** Stops timers and animation frames; `page.clock` must be installed. */
  async freezeTime() {
    const now = await this.page.evaluate(() => Date.now());
    await this.page.clock.pauseAt(now + 10_000);
    await this.page.clock.runFor(600);
  }

  photo() {
    return photographBoard(this.page);
  }
}
