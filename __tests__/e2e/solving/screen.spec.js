import { DRILLS } from "../../../dev/fixtures/drills";
import { expect, test } from "../support/test";

test("it names the app, side and rating, and hides what gives the answer away", async ({
  user,
}) => {
  await user.meet(DRILLS.plain);
  await expect(user.see("puzzle-screen")).toHaveText(
    [
      "Unlock Browser",
      "White to move · Rating 1234",
      "Your move",
      "Black played Nf6.",
      "Give up",
    ].join(""),
  );
  await user.tapMove("a2a3");
  await expect(user.see("themes")).toHaveText("Quiet move");
  await expect(user.see("step-readout")).toContainText("0 of 5");
});

test("after a wrong move the whole solution can be stepped through, for no unlock", async ({
  user,
}) => {
  await user.meet(DRILLS.plain);
  await user.tapMove("b1c3");
  await user.expectSquares("d6, black pawn");
  await user.tapMove("a2a3");
  for (const san of ["Bg5", "h6", "Bxf6"]) {
    await user.press("step-forward");
    await expect(user.see("step-readout")).toContainText(san);
  }
  await user.expectSquares("f6, white bishop", "a3, empty");
  await expect(user.see("step-forward")).toBeDisabled();

  await user.press(...Array(5).fill("step-back"));
  await expect(user.see("step-back")).toBeDisabled();
  await user.tapMove("b1c3");
  await user.expectSquares("b1, white knight$", "f6, black knight");
  await user.press("puzzle-leave");
  await user.expectResults("failed");
  await user.expectBrowserLocked();
});

test("the same stepping is there after a solve", async ({ user }) => {
  await user.meet(DRILLS.castling);
  await user.solveShown();
  await user.press("phone-back", "step-back", "step-back");
  await user.expectSquares(
    "e8, black king",
    "h8, black rook",
    "g1, white king",
  );
  await user.press("puzzle-choose");
  await user.expectSquares("f7, white bishop");
});

test("back asks before giving up, and giving up leads to the launcher", async ({
  page,
  user,
}) => {
  await user.meet(DRILLS.plain);
  await user.press("phone-back");
  await expect(page.getByText("Give up?")).toBeVisible();
  await user.press(user.button("Keep playing"));
  await user.expectResults("inProgress");
  await user.press("phone-back", "dialog-confirm");
  await expect(user.see("launcher")).toBeVisible();
  await user.expectResults("abandoned");
});

test("a double tap on a promotion does not reach Give up beneath it", async ({
  page,
  user,
}) => {
  await page.clock.install();
  await user.meet(DRILLS.promotion);
  const { x, y, width } = await user.see("puzzle-leave").boundingBox();
  await user.tapMove("g2h1");
  await expect(user.see("promote-q")).toBeVisible();
  await user.freezeTime();
  for (let tap = 0; tap < 2; tap++) {
    await user.pointer.down({ x: x + width / 2, y: y + 10 });
    await user.pointer.up();
    await page.clock.runFor(150);
  }
  await expect(user.see("move-detail")).toContainText("You played gxh1=Q");
  await expect(user.see("launcher")).toBeHidden();
});

test("a busy provider counts down, then the puzzle comes by itself", async ({
  user,
  provider,
}) => {
  provider.answer = (response) => response.writeHead(429).end();
  await user.switchOnWith();
  await user.askToUnlock();
  await expect(user.see("puzzle-waiting")).toContainText(
    /Lichess is busy.*in [45]\d s/,
  );
  await user.skipMinutes(0.5);
  await expect(user.see("puzzle-waiting")).toContainText(/in [12]\d s/);
  expect(provider.asks).toHaveLength(1);
  provider.answer = null;
  await user.skipMinutes(0.5);
  await user.expectHint("Your move");
});

test("extra puzzles warn once three are left and refills fail", async ({
  user,
}) => {
  await user.switchOn();
  await user.open();
  await expect.poll(() => user.rows("select id from puzzles")).toHaveLength(10);
  await user.pressInPanel("panel-airplane");
  for (let left = 9; left > 3; left--) {
    await user.press("extra-puzzles");
    await user.expectHint("Your move");
    await expect(user.see("low-cache")).toBeHidden();
    await user.press("puzzle-leave");
  }
  await user.press("extra-puzzles");
  await expect(user.see("low-cache")).toContainText("Only 3 are left");

  await user.askToUnlock();
  await expect(user.see("puzzle-header")).toContainText("Browser");
  await expect(user.see("low-cache")).toBeHidden();
});
