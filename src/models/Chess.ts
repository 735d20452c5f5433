export const FILES = ["a", "b", "c", "d", "e", "f", "g", "h"] as const;
export const RANKS = ["1", "2", "3", "4", "5", "6", "7", "8"] as const;
export const COLORS = ["w", "b"] as const;
export const ROLES = ["k", "q", "r", "b", "n", "p"] as const;
export const PROMOTIONS = ["q", "r", "b", "n"] as const;

export type Square = `${(typeof FILES)[number]}${(typeof RANKS)[number]}`;
export type Color = (typeof COLORS)[number];
export type Role = (typeof ROLES)[number];
export type Promotion = (typeof PROMOTIONS)[number];
export type Piece = `${Color}${Role}`;
export type Position = Partial<Record<Square, Piece>>;

export interface Move {
  from: Square;
  to: Square;
  promotion?: Promotion;
}

/** In a FEN's order, which is also White's view: a8 to h8, down to h1. */
export const SQUARES = [...RANKS]
  .reverse()
  .flatMap((rank) => FILES.map((file): Square => `${file}${rank}`));

export function colorOf(piece: Piece): Color {
  return piece[0] as Color;
}

export function roleOf(piece: Piece): Role {
  return piece[1] as Role;
}
