import { expect, test as base } from "@playwright/test";

import { createFinger, createMouse } from "../../../scripts/driver/pointer";
import { startProvider } from "../../../scripts/driver/provider";
import { User } from "./user";

export { expect };

export const test = base.extend({
  largeText: [false, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  provider: async ({}, provide) => {
    const provider = await startProvider();
    await provide(provider);
    provider.close();
  },

  user: async ({ page, hasTouch, provider, largeText }, provide) => {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.stack));
    const pointer = hasTouch ? await createFinger(page) : createMouse(page);
    await provide(new User(page, pointer, { hasTouch, provider, largeText }));
    expect(errors, "uncaught errors in the page").toEqual([]);
  },
});
