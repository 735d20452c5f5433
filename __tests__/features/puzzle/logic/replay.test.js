import { DRILLS } from "../../../../dev/fixtures/drills";
import fixtures from "../../../../dev/fixtures/puzzles.json";
import { readPuzzle } from "../../../../src/core/lichess/responses";
import { replayPuzzle } from "../../../../src/features/puzzle/logic/replay";
import { DIFFICULTIES } from "../../../../src/models/Puzzle";

const raw = readPuzzle(DRILLS.enPassant);

test("every ply is replayed, and en passant survives in the stored position", () => {
  expect(replayPuzzle(raw)).toEqual({
    fen: "rnbqkbnr/1pp1pppp/p7/3pP3/8/8/PPPP1PPP/RNBQKBNR w KQkq d6 0 3",
    lastMove: "d7d5",
    lastMoveSan: "d5",
    fenBeforeLastMove:
      "rnbqkbnr/1ppppppp/p7/4P3/8/8/PPPP1PPP/RNBQKBNR b KQkq - 0 2",
  });
});

test.each([
  ["an illegal game", { pgn: "e4 a6 e6 d5" }],
  ["an empty game", { pgn: "", initialPly: -1, solution: ["e2e4"] }],
  ["a passed turn", { pgn: "e4 -- e5 d5" }],
  ["a game of another length", { initialPly: 5 }],
  ["an illegal reply", { solution: ["e5d6", "a8a1", "d2d4"] }],
  ["a line that ends on a reply", { solution: ["e5d6", "c7d6"] }],
  ["an empty line", { solution: [] }],
  [
    "a promotion with no piece",
    { ...readPuzzle(DRILLS.promotion), solution: ["g2h1"] },
  ],
])("%s is unplayable", (_, change) => {
  expect(replayPuzzle({ ...raw, ...change })).toBeNull();
});

test.each(DIFFICULTIES)(
  "the %s fixtures are twelve or more, all playable",
  (level) => {
    expect(fixtures[level].length).toBeGreaterThanOrEqual(12);
    expect(fixtures[level].map(readPuzzle).map(replayPuzzle)).not.toContain(
      null,
    );
  },
);
