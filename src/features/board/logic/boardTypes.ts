import type { Move, Piece, Square } from "../../../models/Chess";

/** In squares, from the top left corner of the board as it is seen. */
export interface Point {
  x: number;
  y: number;
}

export interface BoardMarks {
  lastMove?: Move;
  check?: Square;
  premove?: Move;
  wrong?: Move;
  arrow?: Move;
}

export interface Selection {
  selected: Square | null;
  destinations: Square[];
}

/** A piece on its way from one position to the next. */
export interface Sprite {
  piece: Piece;
  /** Where it ends, or for a captured piece, where it stood. */
  square: Square;
  from: Point;
  fade: "in" | "out" | null;
}

/** A dragged piece. Once let go, it rests until the next position arrives. */
export interface HeldPiece {
  piece: Piece;
  square: Square;
  finger: Point;
  lifted: boolean;
}

export interface Release {
  square: Square;
  at: Point;
}
