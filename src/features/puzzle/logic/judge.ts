import type { Move } from "../../../models/Chess";
import { parseUci, toUci } from "./notation";
import { givesMate, playMove, type Ply } from "./rules";

type Judgement =
  | { verdict: "illegal" | "needsPromotion" }
  | { verdict: "correct"; ply: Ply }
  | { verdict: "wrong"; ply: Ply; best: Ply };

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

  const isFinalMate = remaining.length === 1 && givesMate(ply);
  if (toUci(ply.move) === expected || isFinalMate) {
    return { verdict: "correct", ply };
  }

  const best = playMove(fen, parseUci(expected));
  if (!best) throw new Error(`The solution's ${expected} is illegal in ${fen}`);
  // The solution may spell the same castling the other way.
  return best.san === ply.san
    ? { verdict: "correct", ply }
    : { verdict: "wrong", ply, best };
}
