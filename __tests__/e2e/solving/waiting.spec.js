import { DRILLS } from "../../../dev/fixtures/drills";
import { expect, test } from "../support/test";

// White has played Nc3. The reply, held back here, is dxe4; then Nxe4 solves.
test.beforeEach(async ({ page, user }) => {
  await page.clock.install();
  await user.meet(DRILLS.recapture, DRILLS.plain);
  await user.freezeTime();
  await user.tapMove("b1c3");
  await user.expectHint("Correct");
  await page.clock.runFor(50);
});

async function letReplyLand({ page }) {
  await page.clock.runFor(400);
  await page.clock.resume();
}

test("a piece tapped during the wait gets the new position's moves", async ({
  user,
}) => {
  await user.tap("c3");
  await user.expectSquares("c3, white knight, selected", "d5, black pawn$");
  await letReplyLand(user);
  await user.expectSquares("e4, black pawn, legal move");
  await user.tap("e4");
  await user.expectResults("solved");
});

test("a piece dragged through the reply can be dropped after it", async ({
  user,
}) => {
  await user.carry("c3e4");
  await letReplyLand(user);
  await user.expectSquares("e4, black pawn");
  await user.pointer.up();
  await user.expectResults("solved");
});

test("a fast correct move is kept, and judged after the reply", async ({
  user,
}) => {
  await user.dragMove("c3e4");
  await user.expectSquares("e4, white pawn, planned move");
  await user.expectResults("inProgress");
  await letReplyLand(user);
  await user.expectResults("solved");
  await expect.poll(async () => (await user.photo()).piece("c3")).toBeNull();
  await user.expectSquares("e4, white knight");
});

test("a move that only the old position allowed counts for nothing", async ({
  user,
}) => {
  await user.tapMove("e4d5");
  await letReplyLand(user);
  await user.solve(["c3e4"]);
  await user.expectResults("solved");
});

test("a held piece that the reply captures leaves the hand", async ({
  user,
}) => {
  await user.carry("e4g4");
  await letReplyLand(user);
  await expect.poll(async () => (await user.photo()).piece("e4")).toBe("black");
  expect((await user.photo()).piece("g5")).toBeNull();
  await user.pointer.up();
  await user.solve(["c3e4"]);
});

test("a pending reply never lands on the next puzzle", async ({ user }) => {
  await user.press("puzzle-leave");
  await user.askToUnlock();
  await user.expectResults("abandoned", "inProgress");
  await letReplyLand(user);
  await user.expectHint("Your move");
  await user.expectSquares(
    "b1, white knight",
    "e4, white pawn",
    "d7, black pawn",
  );
});
