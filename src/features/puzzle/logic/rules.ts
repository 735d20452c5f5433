import { Chess } from "chess.js";

import type { Move, Promotion, Square } from "../../../models/Chess";

/** A legal move and the position that it leads to. */
export interface Ply {
  move: Move;
  san: string;
  fen: string;
}

const CASTLINGS = [
  { king: "e1", rook: "h1", landing: "g1" },
  { king: "e1", rook: "a1", landing: "c1" },
  { king: "e8", rook: "h8", landing: "g8" },
  { king: "e8", rook: "a8", landing: "c8" },
] as const;

/** Empty unless a king stands there: a rook's e1-h1 is no castling. */
function castlingsFrom(game: Chess, from: Square) {
  return game.get(from)?.type === "k"
    ? CASTLINGS.filter(({ king }) => king === from)
    : [];
}

/**
 * Null for an illegal move. Castling may be spelled as the king taking its
 * rook; the ply always spells it as the king's two steps.
 */
export function playMove(fen: string, move: Move): Ply | null {
  const game = new Chess(fen);
  const { from } = move;
  const castling = castlingsFrom(game, from).find(
    ({ rook }) => rook === move.to,
  );
  const to = castling?.landing ?? move.to;
  try {
    const played = game.move({ from, to, promotion: move.promotion });
    const promotion = played.promotion as Promotion | undefined;
    return {
      move: { from, to, promotion },
      san: played.san,
      fen: played.after,
    };
  } catch {
    return null;
  }
}

/** Where the piece may be put down; for castling, also on the rook. */
export function listDestinations(fen: string, from: Square): Square[] {
  const game = new Chess(fen);
  const targets = new Set(
    game.moves({ square: from, verbose: true }).map(({ to }) => to),
  );
  for (const { landing, rook } of castlingsFrom(game, from)) {
    if (targets.has(landing)) targets.add(rook);
  }
  return [...targets];
}

export function givesMate(ply: Ply): boolean {
  return ply.san.endsWith("#");
}

export function givesCheck(ply: Ply): boolean {
  return ply.san.endsWith("+") || givesMate(ply);
}
