import type { Move } from "../../../models/Chess";
import { parseUci, toUci } from "./notation";
import { givesMate, playMove, type Ply } from "./rules";

type Judgement =
  | { verdict: "illegal" | "needsPromotion" }
  | { verdict: "correct" | "wrong"; ply: Ply };

/** `remaining` is the rest of the solution, the expected move first. */
export function judgeMove(
  fen: string,
  move: Move,
  remaining: string[],
): Judgement {
  const [expected] = remaining;
  const ply = playMove(fen, { ...move, promotion: move.promotion ?? "q" });
  if (!ply || !expected) return { verdict: "illegal" };
  if (ply.move.promotion && !move.promotion) {
    return { verdict: "needsPromotion" };
  }

  const correct =
    toUci(ply.move) === expected ||
    (remaining.length === 1 && givesMate(ply)) ||
    // The solution may spell the same castling the other way.
    playMove(fen, parseUci(expected))?.san === ply.san;
  return { verdict: correct ? "correct" : "wrong", ply };
}
