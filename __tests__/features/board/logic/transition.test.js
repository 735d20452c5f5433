import {
  centerOf,
  squareAt,
} from "../../../../src/features/board/logic/geometry";
import { planTransition } from "../../../../src/features/board/logic/transition";

describe.each(["w", "b"])("seen by %s", (side) => {
  const motion = (before, after, release) =>
    planTransition(before, after, side, release)
      .map(
        ({ piece, square, from, fade }) =>
          `${piece} ${fade ?? squareAt(from, side)} ${square}`,
      )
      .sort();

  test("of two like pieces, only the one that moved slides", () => {
    expect(motion({ a1: "wr", e1: "wr" }, { d1: "wr", e1: "wr" })).toEqual([
      "wr a1 d1",
      "wr e1 e1",
    ]);
  });

  test("en passant fades the pawn beside, and stepping back restores it", () => {
    const [before, after] = [{ e5: "wp", d5: "bp" }, { d6: "wp" }];
    expect(motion(before, after)).toEqual(["bp out d5", "wp e5 d6"]);
    expect(motion(after, before)).toEqual(["bp in d5", "wp d6 e5"]);
  });

  test("a promoted piece comes from its pawn's square", () => {
    expect(motion({ g2: "bp", h1: "wr" }, { h1: "bn" })).toEqual([
      "bn g2 h1",
      "wr out h1",
    ]);
  });

  test("a king dropped on its rook slides on from there", () => {
    const release = { square: "e1", at: centerOf("h1", side) };
    expect(
      motion({ e1: "wk", h1: "wr" }, { g1: "wk", f1: "wr" }, release),
    ).toEqual(["wk h1 g1", "wr h1 f1"]);
  });
});
