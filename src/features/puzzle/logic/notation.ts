import {
  type Color,
  type Move,
  type Piece,
  type Position,
  type Promotion,
  type Square,
  SQUARES,
} from "../../../models/Chess";

/** Takes a well-formed UCI move, such as "e7e8q". */
export function parseUci(uci: string): Move {
  return {
    from: uci.slice(0, 2) as Square,
    to: uci.slice(2, 4) as Square,
    promotion: uci[4] as Promotion | undefined,
  };
}

export function toUci({ from, to, promotion }: Move): string {
  return from + to + (promotion ?? "");
}

export function sideToMove(fen: string): Color {
  return fen.includes(" w ") ? "w" : "b";
}

/** Stored FENs are already checked, so drawing one needs no chess engine. */
export function readPosition(fen: string): Position {
  const position: Position = {};
  let index = 0;
  for (const symbol of fen.slice(0, fen.indexOf(" "))) {
    if (symbol === "/") continue;
    const emptySquares = Number(symbol);
    if (emptySquares) {
      index += emptySquares;
    } else {
      const role = symbol.toLowerCase();
      const piece = `${role === symbol ? "b" : "w"}${role}` as Piece;
      position[SQUARES[index++] as Square] = piece;
    }
  }
  return position;
}
