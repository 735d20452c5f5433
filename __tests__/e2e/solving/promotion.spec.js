import { PNG } from "pngjs";

import { DRILLS } from "../../../dev/fixtures/drills";
import { DISMISSALS } from "../support/dismissals";
import { expect, test } from "../support/test";

test.beforeEach(async ({ user }) => {
  await user.meet(DRILLS.promotion, DRILLS.plain);
  await user.dragMove("g2h1");
  await expect(user.see("promotion-sheet")).toBeVisible();
});

async function expectDrawn(user, g2, h1) {
  await expect(user.see("promotion-sheet")).toBeHidden();
  await expect(async () => {
    const photo = await user.photo();
    expect([photo.piece("g2"), photo.piece("h1")]).toEqual([g2, h1]);
  }).toPass({ timeout: 15_000 });
}

test("the sheet offers four pieces in the solver's colour", async ({
  user,
}) => {
  for (const [role, name] of Object.entries({
    q: "Queen",
    r: "Rook",
    b: "Bishop",
    n: "Knight",
  })) {
    const choice = user.see(`promote-${role}`);
    await expect(choice).toHaveAccessibleName(name);
    const reds = PNG.sync
      .read(await choice.screenshot())
      .data.filter((_, index) => index % 4 === 0);
    const [black, white] = [0, 255].map(
      (value) => reds.filter((red) => red === value).length,
    );
    expect(black).toBeGreaterThan(white * 2);
  }
  await user.press("promote-n");
  await user.expectSquares("h1, black knight", "a6, white pawn");
});

test("the wrong piece fails the puzzle", async ({ user }) => {
  await user.press("promote-q");
  await user.expectHint("Wrong move");
  await expectDrawn(user, "black", "white");
});

for (const [name, dismiss] of Object.entries({
  ...DISMISSALS,
  "leaving the app": (user) => user.askToUnlock(),
})) {
  test(`${name} takes the move back at no cost`, async ({ user }) => {
    await dismiss(user);
    await expectDrawn(user, "black", "white");
    await user.solve(DRILLS.promotion.puzzle.solution);
    await user.expectResults("solved");
  });
}

test("a kill with the sheet open leaves no ghost on the next puzzle", async ({
  user,
}) => {
  await user.pressInPanel("panel-kill");
  await user.askToUnlock();
  await user.expectResults("abandoned", "inProgress");
  await expectDrawn(user, "white", "white");
});
