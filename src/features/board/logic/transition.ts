import {
  type Color,
  colorOf,
  type Piece,
  type Position,
  roleOf,
  type Square,
  SQUARES,
} from "../../../models/Chess";
import type { Release, Sprite } from "./boardTypes";
import { centerOf, distance } from "./geometry";

type Placed = [Square, Piece];

export function isSamePosition(a: Position, b: Position): boolean {
  return SQUARES.every((square) => a[square] === b[square]);
}

function isPromotionPair(a: Piece, b: Piece): boolean {
  return colorOf(a) === colorOf(b) && [a, b].some((p) => roleOf(p) === "p");
}

/**
 * Works out the motion from the two positions alone, so castling, en passant,
 * promotion and stepping back need no rules. Sprites are in drawing order.
 */
export function planTransition(
  before: Position,
  after: Position,
  orientation: Color,
  release?: Release,
): Sprite[] {
  const center = (square: Square) => centerOf(square, orientation);
  const startOf = (square: Square) =>
    release?.square === square ? release.at : center(square);
  let vacated = (Object.entries(before) as Placed[]).filter(
    ([square, piece]) => after[square] !== piece,
  );

  const arrive = ([square, piece]: Placed): Sprite => {
    if (before[square] === piece) {
      return { piece, square, from: startOf(square), fade: null };
    }
    const gap = ([other]: Placed) => distance(center(other), center(square));
    vacated.sort((a, b) => gap(a) - gap(b));
    const source =
      vacated.find(([, other]) => other === piece) ??
      vacated.find(([, other]) => isPromotionPair(other, piece));
    vacated = vacated.filter((other) => other !== source);
    return source
      ? { piece, square, from: startOf(source[0]), fade: null }
      : { piece, square, from: center(square), fade: "in" };
  };

  const travel = (sprite: Sprite) =>
    distance(sprite.from, center(sprite.square));
  const staying = (Object.entries(after) as Placed[])
    .map(arrive)
    .sort((a, b) => travel(a) - travel(b));
  const captured = vacated.map(([square, piece]): Sprite => ({
    piece,
    square,
    from: center(square),
    fade: "out",
  }));
  return [...captured, ...staying];
}
