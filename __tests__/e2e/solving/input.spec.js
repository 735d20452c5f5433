import { DRILLS } from "../../../dev/fixtures/drills";
import { countCommits } from "../../../scripts/driver/commits";
import { expect, test } from "../support/test";

const selected = (user) => user.page.getByRole("button", { name: /selected/ });

async function expectNothingHappened(user) {
  await expect(selected(user)).toHaveCount(0);
  await expect.poll(async () => (await user.photo()).piece("h2")).toBe("white");
  await user.solve(["b1c3"]);
  await user.expectResults("solved");
}

test("tapping another own piece selects it, and tapping it again clears it", async ({
  user,
}) => {
  await user.meet(DRILLS.oneMove);
  await user.tapMove("f3h2");
  await expect(selected(user)).toHaveAccessibleName("h2, white pawn, selected");
  await user.tap("h2");
  await user.tapMove("f6g4");
  await expectNothingHappened(user);
});

test("a tap smeared over a border is still a tap", async ({ user }) => {
  await user.meet(DRILLS.oneMove);
  const smear = async (square) => {
    await user.pointer.down(await user.spot(square, 0, -0.4));
    await user.pointer.move(await user.spot(square, 0, -0.72));
    await user.pointer.up();
  };
  await smear("h2");
  await user.expectSquares("h2, white pawn, selected");
  await smear("b1");
  await smear("c3");
  await user.expectResults("solved");
});

test("dropping off the board or on the origin cancels", async ({ user }) => {
  await user.meet(DRILLS.oneMove);
  for (const end of [await user.spot("g1", 0, 1.2), await user.spot("h2")]) {
    await user.carry("h2h4");
    await user.glide(await user.spot("h4"), end, 4);
    await user.pointer.up();
    await expect(selected(user)).toHaveCount(0);
  }
  await expectNothingHappened(user);
});

test("a drag commits nothing in React while it moves", async ({
  page,
  user,
}) => {
  const commits = await countCommits(page);
  await user.meet(DRILLS.plain);
  await expect
    .poll(() => user.rows("select count(*) as stored from puzzles"))
    .toEqual([{ stored: 11 }]);
  await expect.poll(async () => (await user.photo()).piece("f6")).toBe("black");
  const [from, to] = [await user.spot("b1"), await user.spot("c3")];
  await user.pointer.down(from);
  await user.expectSquares("b1, white knight, selected");

  const before = await commits();
  await user.glide(from, to, 60);
  expect(await commits()).toBe(before);
  await user.pointer.up();
  await user.expectSquares("c3, white knight");
  expect(await commits()).toBeGreaterThan(before);
});

for (const way of ["tapMove", "dragMove"]) {
  for (const uci of ["e1g1", "e1h1"]) {
    test(`the king castles by ${way} ${uci}`, async ({ user }) => {
      await user.meet(DRILLS.castling);
      await user[way](uci);
      await user.expectSquares(
        "g1, white king",
        "f1, white rook",
        "g8, black king",
      );
    });
  }
}

test("with the king selected, lifting its rook and putting it back does not castle", async ({
  user,
}) => {
  await user.meet(DRILLS.oneMove);
  await user.tap("e1");
  await expect.poll(async () => (await user.photo()).hue("g1")).toBe("green");
  await user.pointer.down(await user.spot("h1", 0, 0.3));
  await user.pointer.move(await user.spot("h1", 0, -0.3));
  await user.pointer.up();
  await expectNothingHappened(user);
});

test("a rook's e1-h1 is not taken for castling", async ({ user }) => {
  await user.meet(DRILLS.rookSlide);
  await user.dragMove("e1h1");
  await user.expectSquares(
    "h1, white rook",
    "g1, empty",
    "f1, empty",
    "a5, black pawn",
  );
});

test("a wrong castling fails, and the board plays on", async ({ user }) => {
  await user.meet(DRILLS.plain, DRILLS.oneMove);
  await user.dragMove("e1h1");
  await expect(user.see("move-detail")).toContainText("You played O-O.");
  await user.expectSquares("e1, white king", "h1, white rook");
  await user.press("puzzle-next");
  await user.solve(["b1c3"]);
  await user.expectResults("failed", "solved");
});

test("a screen reader can play, and hears replies and verdicts", async ({
  page,
  user,
}) => {
  await user.meet(DRILLS.castling);
  const activate = (name) =>
    page.getByRole("button", { name }).evaluate((square) => square.click());
  const status = user.see("move-status");
  await expect(status).toHaveAttribute("aria-live", "polite");
  await expect(status).toHaveAccessibleName(
    "Your move. Black played knight g8 to f6.",
  );

  await activate("e1, white king");
  await activate("g1, empty, legal move");
  await expect(status).toHaveAccessibleName(
    "Your move. Black played kingside castling.",
  );
  await user.square("f3").press("Enter");
  await user.square("e5").press("Enter");
  await expect(status).toHaveAccessibleName(
    "Wrong move. You played knight f3 takes e5. The move was bishop c4 takes f7, check.",
  );
});

test("a move, a wrong move and a solve each have a haptic", async ({
  page,
  user,
}) => {
  await user.meet(DRILLS.plain, DRILLS.oneMove);
  await user.tapMove("b1c3");
  await user.expectSquares("d6, black pawn");
  await user.tapMove("a2a3");
  await user.press("puzzle-next");
  await user.solve(["b1c3"]);
  expect(await page.evaluate(() => window.phone.haptics)).toEqual([
    "move",
    "wrong",
    "solve",
  ]);
});

test("the board still draws and plays after 30 puzzles in a row", async ({
  user,
}) => {
  test.slow();
  await user.switchOn();
  await user.open();
  await user.press("extra-puzzles");
  for (let count = 0; count < 30; count++) {
    await user.solveShown();
    await user.press("puzzle-next");
  }
  const from = (await user.shownPuzzle()).solution[0].slice(0, 2);
  await user.tap(from);
  await expect.poll(async () => (await user.photo()).tint(from)).toBe("green");
  expect((await user.photo()).piece(from)).not.toBeNull();
  await user.expectResults(...Array(30).fill("solved"), "inProgress");
});

test.describe("touch only", { tag: "@touch" }, () => {
  test("a second finger makes no move", async ({ user }) => {
    await user.meet(DRILLS.oneMove);
    await user.carry("h2h4");
    await user.pointer.down(await user.spot("h4"), await user.spot("h3"));
    await user.pointer.up();
    await expectNothingHappened(user);
  });

  test("a cancelled gesture makes no move", async ({ user }) => {
    await user.meet(DRILLS.oneMove);
    await user.tap("h2");
    await user.pointer.down(await user.spot("h3"));
    await user.pointer.cancel();
    await user.carry("h2h4");
    await user.pointer.cancel();
    await expectNothingHappened(user);
  });
});
