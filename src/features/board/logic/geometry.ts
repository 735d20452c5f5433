import { type Color, FILES, RANKS, type Square } from "../../../models/Chess";
import type { Point } from "./boardTypes";

export function centerOf(square: Square, orientation: Color): Point {
  "worklet";
  const x = square.charCodeAt(0) - "a".charCodeAt(0) + 0.5;
  const y = Number(square[1]) - 0.5;
  return orientation === "w" ? { x, y: 8 - y } : { x: 8 - x, y };
}

/** Null off the board. */
export function squareAt(point: Point, orientation: Color): Square | null {
  "worklet";
  const column = Math.floor(point.x);
  const row = Math.floor(point.y);
  const file = FILES[orientation === "w" ? column : 7 - column];
  const rank = RANKS[orientation === "w" ? 7 - row : row];
  return file && rank ? `${file}${rank}` : null;
}

export function distance(a: Point, b: Point): number {
  "worklet";
  return Math.hypot(a.x - b.x, a.y - b.y);
}
