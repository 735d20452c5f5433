import { Chess } from "chess.js";

import type { PuzzleStart, RawPuzzle } from "../../../models/Puzzle";
import { parseUci } from "./notation";
import { playMove, type Ply } from "./rules";

/** Plays UCI moves for as long as they are legal. */
export function replayLine(fen: string, moves: string[]): Ply[] {
  const line: Ply[] = [];
  for (const uci of moves) {
    const ply = playMove(line.at(-1)?.fen ?? fen, parseUci(uci));
    if (!ply) break;
    line.push(ply);
  }
  return line;
}

/** Null unless the game and the whole solution can be played. */
export function replayPuzzle(raw: RawPuzzle): PuzzleStart | null {
  const start = replayGame(raw);
  const endsOnSolverMove = raw.solution.length % 2 === 1;
  if (!start || !endsOnSolverMove) return null;
  const line = replayLine(start.fen, raw.solution);
  return line.length === raw.solution.length ? start : null;
}

function replayGame({ pgn, initialPly }: RawPuzzle): PuzzleStart | null {
  // chess.js takes "--" for a passed turn, which no real game has.
  if (pgn.includes("--")) return null;
  const game = new Chess();
  try {
    game.loadPgn(pgn);
  } catch {
    return null;
  }

  // Lichess counts initialPly up to, not including, the opponent's last move.
  const plies = (game.moveNumber() - 1) * 2 + (game.turn() === "b" ? 1 : 0);
  const last = game.undo();
  if (!last || plies !== initialPly + 1) return null;
  return {
    fen: last.after,
    lastMove: last.lan,
    lastMoveSan: last.san,
    fenBeforeLastMove: last.before,
  };
}
