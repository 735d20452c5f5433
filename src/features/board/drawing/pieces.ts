import { FilterMode, MipmapMode } from "@shopify/react-native-skia";

import type { Piece } from "../../../models/Chess";
import { ATLAS_COLUMNS, atlasCell } from "../logic/atlas";
import type { HeldPiece, Point, Sprite } from "../logic/boardTypes";
import { centerOf, squareAt } from "../logic/geometry";
import { boxAround, type Brush, ink } from "./brush";

const LIFTED_SIZE = 1.8;
const LIFT = 0.9;

/** Room around the board, in squares, for a piece dragged along its edge. */
export const BLEED = { top: 2, side: 1 };

function drawPiece(
  brush: Brush,
  piece: Piece,
  center: Point,
  size: number,
  opacity: number,
): void {
  "worklet";
  const { canvas, pieces, paint } = brush;
  if (!pieces || opacity === 0) return;
  const cell = pieces.width() / ATLAS_COLUMNS;
  const { x, y } = atlasCell(piece);
  paint.setAlphaf(opacity);
  canvas.drawImageRectOptions(
    pieces,
    { x: x * cell, y: y * cell, width: cell, height: cell },
    boxAround(center, size),
    FilterMode.Linear,
    MipmapMode.Linear,
    paint,
  );
}

export function drawSprite(
  brush: Brush,
  sprite: Sprite,
  progress: number,
): void {
  "worklet";
  const { from, fade } = sprite;
  const to = centerOf(sprite.square, brush.orientation);
  const center = {
    x: from.x + (to.x - from.x) * progress,
    y: from.y + (to.y - from.y) * progress,
  };
  const opacity = fade ? { in: progress, out: 1 - progress }[fade] : 1;
  drawPiece(brush, sprite.piece, center, 1, opacity);
}

/** Wider than a square, so that it shows around a thumb. */
export function drawDropTarget(brush: Brush, finger: Point): void {
  "worklet";
  const square = squareAt(finger, brush.orientation);
  if (!square) return;
  const { x, y } = centerOf(square, brush.orientation);
  brush.canvas.drawCircle(x, y, 0.9, ink(brush, brush.palette.target));
}

export function drawHeldPiece(brush: Brush, held: HeldPiece): void {
  "worklet";
  const { piece, finger } = held;
  if (!held.lifted) {
    drawPiece(brush, piece, finger, 1, 1);
    return;
  }
  // Past the edge it waits there, faded, to say that letting go cancels.
  const opacity = squareAt(finger, brush.orientation) ? 1 : 0.4;
  const center = {
    x: Math.min(8, Math.max(0, finger.x)),
    y: Math.min(8, Math.max(0, finger.y)) - LIFT,
  };
  drawPiece(brush, piece, center, LIFTED_SIZE, opacity);
}
