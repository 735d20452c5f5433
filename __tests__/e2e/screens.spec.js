import AxeBuilder from "@axe-core/playwright";

import { expect, test } from "./support/test";
import { tourApp, tourPuzzle } from "./support/tour";

const SCREENS = {
  tiny: { width: 320, height: 568 },
  small: { width: 360, height: 640 },
  large: { width: 412, height: 915 },
  landscape: { width: 740, height: 360 },
  tablet: { width: 800, height: 1280 },
  "large-text": { width: 360, height: 640 },
};

async function keepPicture(page, name) {
  // Only for the picture's sake: sheets and pieces are still sliding.
  await page.waitForTimeout(500);
  await page.screenshot({ path: `build/screens/${name}.png` });
}

function overlap(a, b) {
  const across = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const down = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return across > 0.5 && down > 0.5;
}

for (const colorScheme of ["light", "dark"]) {
  for (const [screen, viewport] of Object.entries(SCREENS)) {
    // The theme moves nothing, so two sizes are enough for the dark one.
    if (colorScheme === "dark" && !["small", "large"].includes(screen))
      continue;
    test.describe(`${screen}, ${colorScheme}`, () => {
      test.use({ viewport, colorScheme, largeText: screen === "large-text" });

      test("the board fits, never shifts and is never covered by a sheet", async ({
        page,
        user,
      }) => {
        let first;
        await tourPuzzle(user, async (state) => {
          await keepPicture(page, `${screen}-${colorScheme}/puzzle-${state}`);
          const board = await user.see("board").boundingBox();
          expect(board, state).toEqual((first ??= board));
          await expect(user.see("board")).toBeInViewport({ ratio: 1 });
          for (const sheet of await page.getByTestId(/-sheet$/).all()) {
            expect(overlap(await sheet.boundingBox(), board), state).toBe(
              false,
            );
          }
          const buttons = page.getByTestId(
            /^(puzzle-(leave|retry|next|choose)|unlock-confirm|promote-.)$/,
          );
          expect(await buttons.count()).toBeGreaterThan(0);
          for (const button of await buttons.all()) {
            await expect(button).toBeInViewport({ ratio: 0.99 });
          }
        });
        expect(first.width).toBeGreaterThanOrEqual(240);
      });

      test("no text on the other screens runs off the side", async ({
        page,
        user,
      }) => {
        await tourApp(user, async (state) => {
          await keepPicture(page, `${screen}-${colorScheme}/app-${state}`);
          const cutOff = await user
            .see("rookgate")
            .locator("[dir]")
            .evaluateAll((texts) =>
              texts
                .filter(
                  (text) =>
                    text.getBoundingClientRect().right > window.innerWidth + 1,
                )
                .map((text) => text.textContent),
            );
          expect(cutOff, state).toEqual([]);
        });
      });
    });
  }

  for (const tour of [tourPuzzle, tourApp]) {
    test(`${tour.name}, ${colorScheme}: controls are labelled and 48 dp, text is AA`, async ({
      page,
      user,
    }) => {
      test.slow();
      await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
      await tour(user, (state) =>
        expect(async () => {
          const { violations } = await new AxeBuilder({ page })
            .include("[data-testid=rookgate]")
            .withRules([
              "color-contrast",
              "button-name",
              "aria-toggle-field-name",
              "label",
            ])
            .setLegacyMode()
            .analyze();
          expect(
            violations.flatMap(({ nodes }) =>
              nodes.map((node) => node.failureSummary + node.html),
            ),
            state,
          ).toEqual([]);

          for (const role of [
            "button",
            "switch",
            "radio",
            "checkbox",
            "tab",
            "searchbox",
          ]) {
            const small = await user
              .see("rookgate")
              .getByRole(role, { disabled: false })
              .evaluateAll((controls) =>
                controls
                  .filter(
                    (control) =>
                      Math.min(control.offsetWidth, control.offsetHeight) < 48,
                  )
                  .map((control) => control.ariaLabel),
              );
            expect(small, state).toEqual([]);
          }
        }).toPass({ timeout: 20_000 }),
      );
    });
  }
}
