import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

import { readPuzzle } from "../src/core/lichess/responses";
import {
  advance,
  type Attempt,
  latestPly,
  startAttempt,
} from "../src/features/puzzle/logic/attemptMachine";
import {
  parseUci,
  readPosition,
  toUci,
} from "../src/features/puzzle/logic/notation";
import { replayPuzzle } from "../src/features/puzzle/logic/replay";
import { listDestinations } from "../src/features/puzzle/logic/rules";
import { PROMOTIONS, SQUARES } from "../src/models/Chess";
import type { Puzzle } from "../src/models/Puzzle";

interface Row {
  id: string;
  fen: string;
  lastMove: string;
  solution: string[];
  legalCounts: number[];
  alsoMates: string[];
  finalBoard: string;
}

function readLines<T>(folder: string, name: string): T[] {
  return readFileSync(path.join(folder, name), "utf8")
    .split("\n")
    .filter((line) => line.trim())
    .map((line) => JSON.parse(line) as T);
}

/** Makes every input that the board and the promotion sheet offer. */
function tryEveryInput(attempt: Attempt) {
  const { fen } = latestPly(attempt);
  const position = readPosition(fen);
  const moves = SQUARES.filter((from) => position[from]).flatMap((from) =>
    listDestinations(fen, from).map((to) => ({ from, to })),
  );
  return moves.flatMap((move) => {
    const after = advance(attempt, { type: "move", move });
    if (after.phase.name !== "promoting") return { uci: toUci(move), after };
    return PROMOTIONS.map((promotion) => ({
      uci: toUci({ ...move, promotion }),
      after: advance(after, { type: "promote", promotion }),
    }));
  });
}

function checkTurn(attempt: Attempt, row: Row, expected: string): void {
  const turn = attempt.line.length / 2;
  const isFinal = attempt.line.length === row.solution.length - 1;
  const correct = [expected, ...(isFinal ? row.alsoMates : [])];

  // Both spellings of a castling share one SAN, so they count as one move.
  const inputs = tryEveryInput(attempt).map(({ uci, after }) => ({
    uci,
    phase: after.phase.name,
    san: (after.phase.name === "failed" ? after.phase.wrong : latestPly(after))
      .san,
  }));
  const offered = new Set(inputs.map(({ san }) => san)).size;
  assert.equal(offered, row.legalCounts[turn], `${offered} moves offered`);

  const correctSans = correct.map(
    (uci) =>
      inputs.find((input) => input.uci === uci)?.san ??
      assert.fail(`${uci} is not offered`),
  );
  for (const { uci, san, phase } of inputs) {
    const onCorrect = isFinal ? "solved" : "replying";
    const wanted = correctSans.includes(san) ? onCorrect : "failed";
    assert.equal(phase, wanted, `${uci} led to ${phase}, not ${wanted}`);
  }
}

function checkRow(row: Row, responses: unknown[]): void {
  for (const response of responses) {
    const raw = readPuzzle(response);
    const start = raw && replayPuzzle(raw);
    assert.equal(start?.fen, row.fen);
    assert.equal(start?.lastMove, row.lastMove);
  }

  // A row holds all that judging reads of a puzzle.
  let attempt = startAttempt(row as Row & Puzzle);
  for (const uci of row.solution.filter((_, index) => index % 2 === 0)) {
    checkTurn(attempt, row, uci);
    attempt = advance(attempt, { type: "move", move: parseUci(uci) });
    attempt = advance(attempt, { type: "reply" });
  }
  assert.equal(attempt.phase.name, "solved");
  assert.equal(latestPly(attempt).fen.split(" ")[0], row.finalBoard);
}

const folder = process.argv[2];
if (!folder) {
  console.error("Usage: npm run test:corpus -- DIR");
  process.exit(2);
}

const rows = readLines<Row>(folder, "positions.jsonl");
const responses = readLines<{ puzzle: { id: string } }>(
  folder,
  "responses.jsonl",
);
const strays = responses.filter(
  ({ puzzle }) => !rows.some((row) => row.id === puzzle.id),
);
for (const { puzzle } of strays) console.error(`${puzzle.id}: has no position`);

let failed = 0;
let moves = 0;
for (const row of rows) {
  try {
    checkRow(
      row,
      responses.filter(({ puzzle }) => puzzle.id === row.id),
    );
    moves += row.legalCounts.reduce((sum, count) => sum + count, 0);
  } catch (error) {
    failed += 1;
    console.error(`${row.id}: ${(error as Error).message}`);
  }
}

console.log(`${moves} legal moves had the right verdict`);
console.log(`${rows.length - failed} passed, ${failed} failed`);
process.exitCode = failed || strays.length || !rows.length ? 1 : 0;
