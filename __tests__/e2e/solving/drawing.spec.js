import { DRILLS } from "../../../dev/fixtures/drills";
import { expect, test } from "../support/test";

test.beforeEach(({ page }) => page.clock.install());

async function photoAfter(user, ms) {
  await user.page.clock.runFor(ms);
  return user.photo();
}

async function meetFrozen(user, ...drills) {
  await user.meet(...drills);
  await expect.poll(async () => (await user.photo()).piece("a1")).toBe("white");
  await user.freezeTime();
}

test("the solver's side is at the bottom, with coordinates", async ({
  user,
}) => {
  await meetFrozen(user, DRILLS.promotion);
  const [own, far] = [await user.spot("h8"), await user.spot("a1")];
  expect(own.y).toBeGreaterThan(far.y);
  expect(own.x).toBeLessThan(far.x);

  const photo = await user.photo();
  expect([photo.piece("h8"), photo.piece("h5")]).toEqual(["black", null]);
  const hasRankNumber = (square) =>
    [-0.44, -0.42, -0.4, -0.38].some((x) =>
      [-0.42, -0.38, -0.34, -0.3].some(
        (y) => photo.pixel(square, x, y)[0] < 100,
      ),
    );
  expect([hasRankNumber("h5"), hasRankNumber("f5")]).toEqual([true, false]);
});

test("the selection, quiet moves and captures each have a mark", async ({
  user,
}) => {
  await meetFrozen(user, DRILLS.plain);
  await user.tap("f3");
  await user.expectSquares(
    "f3, white knight, selected",
    "g5, empty, legal move",
  );
  const photo = await photoAfter(user, 100);
  expect(photo.tint("f3")).toBe("green");
  expect([photo.hue("g5"), photo.hue("g5", 0.45)]).toEqual(["green", "grey"]);
  expect([photo.hue("e5"), photo.hue("e5", 0.45)]).toEqual(["grey", "green"]);
  expect(photo.hue("f5")).toBe("grey");
});

test("the last move and check are marked", async ({ user }) => {
  await meetFrozen(user, DRILLS.inCheck);
  await user.expectSquares("e8, black king, in check", "f1, empty, last move");
  const photo = await user.photo();
  expect([photo.tint("f1"), photo.tint("b5")]).toEqual(["amber", "amber"]);
  expect(photo.hue("e8", 0.25, -0.3)).toBe("red");
  expect(photo.hue("e1", 0.25, -0.3)).toBe("grey");
});

test("a puzzle opens on the opponent's move, so en passant can be seen", async ({
  user,
}) => {
  await meetFrozen(user, DRILLS.plain, DRILLS.enPassant);
  await user.tapMove("a2a3");
  await user.press("puzzle-next");
  await user.expectSquares("d5, black pawn, last move");
  const before = await photoAfter(user, 100);
  expect([before.piece("d7"), before.piece("d5")]).toEqual(["black", null]);
  const after = await photoAfter(user, 500);
  expect([after.piece("d7"), after.piece("d5")]).toEqual([null, "black"]);
  expect([after.tint("d7"), after.tint("d5")]).toEqual(["amber", "amber"]);

  await user.tapMove("e5d6");
  await user.expectHint("Correct");
  const taken = await photoAfter(user, 350);
  expect([taken.piece("d5"), taken.piece("d6")]).toEqual([null, "white"]);
});

test("a move slides for about 200 ms while its capture fades", async ({
  user,
}) => {
  await meetFrozen(user, DRILLS.plain);
  await user.tapMove("f3e5");
  await user.expectSquares("e5, white knight");
  const frames = [];
  while (frames.length < 8) frames.push(await photoAfter(user, 32));

  const isUnderway = (photo) =>
    [0.3, 0.5, 0.7].some(
      (part) => photo.piece("f3", -part, -2 * part) === "white",
    );
  const isFading = (photo) => Math.abs(photo.pixel("e5", 0, -0.1)[0] - 65) < 50;
  expect([frames[0].piece("f3"), frames[0].piece("e5")]).toEqual([
    "white",
    "black",
  ]);
  expect([frames.some(isUnderway), frames.some(isFading)]).toEqual([
    true,
    true,
  ]);
  expect(
    [frames[0], frames[7]].some(
      (photo) => isUnderway(photo) || isFading(photo),
    ),
  ).toBe(false);
  expect([frames[7].piece("f3"), frames[7].piece("e5")]).toEqual([
    null,
    "white",
  ]);
});

test("with reduced motion a move does not slide", async ({ page, user }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await meetFrozen(user, DRILLS.plain);
  await user.tapMove("f3e5");
  await user.expectSquares("e5, white knight");
  expect((await photoAfter(user, 70)).piece("e5")).toBe("white");
});

test("castling moves the rook too, for both sides, 400 ms apart", async ({
  user,
}) => {
  await meetFrozen(user, DRILLS.castling);
  await user.tapMove("e1g1");
  await user.expectHint("Correct");
  const rank = (photo, number) =>
    [..."efgh"].map((file) => photo.piece(file + number));

  const waiting = await photoAfter(user, 395);
  expect(rank(waiting, 1)).toEqual([null, "white", "white", null]);
  await user.expectSquares("e8, black king");
  await user.page.clock.runFor(5);
  await user.expectSquares("g8, black king", "f8, black rook", "h8, empty");
  expect(rank(await photoAfter(user, 300), 8)).toEqual([
    null,
    "black",
    "black",
    null,
  ]);
});

test("a dragged piece grows and rides above the marked target", async ({
  user,
}) => {
  await meetFrozen(user, DRILLS.enPassant);
  const resting = await user.photo();
  await user.carry("g2g4");
  const photo = await photoAfter(user, 100);
  expect([photo.piece("g2"), photo.piece("g4"), photo.piece("g5")]).toEqual([
    null,
    null,
    "white",
  ]);
  expect(photo.pixel("g4")[0]).toBeLessThan(resting.pixel("g4")[0] - 20);
  expect(photo.pixel("c4")).toEqual(resting.pixel("c4"));

  const whiteHeight = (picture, square, from, to) => {
    let height = 0;
    for (let y = from; y < to; y += 0.02) {
      if (picture.pixel(square, 0, y)[0] > 248) height += 0.02;
    }
    return height;
  };
  expect(whiteHeight(photo, "g5", -1, 1)).toBeGreaterThan(
    1.5 * whiteHeight(resting, "g2", -0.5, 0.5),
  );
});

for (const way of ["tapMove", "dragMove"]) {
  test(`an illegal ${way} shakes the board and counts for nothing`, async ({
    user,
  }) => {
    await meetFrozen(user, DRILLS.oneMove);
    const edges = (photo) => [
      photo.pixel("g4", -0.47),
      photo.pixel("g4", 0.47),
    ];
    const still = edges(await user.photo());
    await user[way]("b1b4");
    await expect
      .poll(async () => edges(await photoAfter(user, 17)))
      .not.toEqual(still);

    const settled = await photoAfter(user, 500);
    expect(edges(settled)).toEqual(still);
    expect([settled.piece("b1"), settled.piece("b4")]).toEqual(["white", null]);
    await user.solve(["b1c3"]);
    await user.expectResults("solved");
  });
}

test("a wrong move is marked and taken back, and an arrow shows the right one", async ({
  user,
}) => {
  await meetFrozen(user, DRILLS.plain);
  await user.tapMove("h2h4");
  await expect(user.see("move-detail")).toHaveText(
    "You played h4. The move was Nc3.",
  );
  const shown = await photoAfter(user, 400);
  expect([shown.piece("h4"), shown.tint("h4")]).toEqual(["white", "red"]);

  await user.page.clock.runFor(300);
  await user.expectSquares("h4, empty, mistake", "c3, empty, best move");
  const back = await photoAfter(user, 300);
  expect([back.piece("h2"), back.piece("h4")]).toEqual(["white", null]);
  expect(back.hue("c3", -0.12, 0.24)).toBe("green");
  expect(
    Math.min(...back.pixel("h4", 0.28, -0.28)),
    "a white cross",
  ).toBeGreaterThan(220);
});
