import { judgeMove } from "../../../../src/features/puzzle/logic/judge";
import { parseUci } from "../../../../src/features/puzzle/logic/notation";
import { listDestinations } from "../../../../src/features/puzzle/logic/rules";

const swapCase = (text) =>
  text.replace(/[a-z]/gi, (letter) =>
    letter < "a" ? letter.toLowerCase() : letter.toUpperCase(),
  );
const flipRanks = (text) => text.replace(/\d/g, (rank) => 9 - rank);

function flipFen(fen) {
  const [board, , rights, passant] = fen.split(" ");
  const flipped = swapCase(board.split("/").reverse().join("/"));
  return `${flipped} b ${[...swapCase(rights)].sort().join("")} ${flipRanks(passant)} 0 1`;
}

const same = (text) => text;

// Each case is written for White and mirrored for Black.
describe.each([
  ["White", same, same],
  ["Black", flipFen, flipRanks],
])("%s", (_, position, squares) => {
  const verdict = (fen, move, ...solution) =>
    judgeMove(position(fen), parseUci(squares(move)), solution.map(squares))
      .verdict;

  const CASTLING = "4k3/8/8/8/8/8/8/R3K2R w KQ - 0 1";

  test.each([
    ["e1g1", "e1g1", "correct"],
    ["e1h1", "e1g1", "correct"],
    ["e1g1", "e1h1", "correct"],
    ["e1a1", "e1c1", "correct"],
    ["e1c1", "e1a1", "correct"],
    ["e1a1", "e1g1", "wrong"],
    ["h1f1", "e1g1", "wrong"],
    ["e1b1", "e1c1", "illegal"],
    ["e8e7", "e1g1", "illegal"],
    ["d4d5", "e1g1", "illegal"],
  ])("with castling rights, %s for %s is %s", (move, expected, result) => {
    expect(verdict(CASTLING, move, expected)).toBe(result);
  });

  test("castling without the right, or through check, is illegal either way", () => {
    for (const fen of [
      CASTLING.replace("KQ", "-"),
      "4kr2/8/8/8/8/8/8/4K2R w K - 0 1",
    ]) {
      expect(verdict(fen, "e1g1", "h1h2")).toBe("illegal");
      expect(verdict(fen, "e1h1", "h1h2")).toBe("illegal");
      expect(listDestinations(position(fen), squares("e1"))).not.toContain(
        squares("h1"),
      );
    }
  });

  test.each(["R", "Q"])(
    "%s from the king's square does not castle",
    (piece) => {
      const fen = `3k4/8/8/8/8/8/1K6/4${piece}3 w - - 0 1`;
      expect(verdict(fen, "e1h1", "e1h1")).toBe("correct");
      expect(verdict(fen, "e1g1", "e1h1")).toBe("wrong");
      expect(verdict(fen, "e1h1", "e1g1")).toBe("wrong");
      expect(verdict(fen, "e1a1", "e1c1")).toBe("wrong");
    },
  );

  test("en passant is legal only straight after the double step", () => {
    const fen = "4k3/8/8/3pP3/8/8/8/4K3 w - d6 0 1";
    expect(verdict(fen, "e5d6", "e5d6")).toBe("correct");
    expect(verdict(fen, "e5d6", "e5e6")).toBe("wrong");
    expect(verdict(fen.replace("d6", "-"), "e5d6", "e5e6")).toBe("illegal");
  });

  test.each([..."qrbn"])(
    "a promotion to %s accepts that piece alone",
    (wanted) => {
      const fen = "8/P7/8/7k/8/8/8/4K3 w - - 0 1";
      expect(verdict(fen, "a7a8", `a7a8${wanted}`)).toBe("needsPromotion");
      for (const piece of "qrbn") {
        expect(verdict(fen, `a7a8${piece}`, `a7a8${wanted}`)).toBe(
          piece === wanted ? "correct" : "wrong",
        );
      }
    },
  );

  test("another mate is correct on the final move only", () => {
    const fen = "6k1/5ppp/8/8/8/8/8/RR2K3 w - - 0 1";
    expect(verdict(fen, "b1b8", "a1a8")).toBe("correct");
    expect(verdict(fen, "b1b7", "a1a8")).toBe("wrong");
    expect(verdict(fen, "b1b8", "a1a7", "g8h8", "b1b8")).toBe("wrong");
  });

  test("stalemate is correct only when the solution asks for it", () => {
    const fen = "7k/8/6K1/8/8/8/8/5Q2 w - - 0 1";
    expect(verdict(fen, "f1f7", "f1f7")).toBe("correct");
    expect(verdict(fen, "f1f7", "f1f8")).toBe("wrong");
  });
});
