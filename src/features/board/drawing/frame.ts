import { ClipOp, Skia, type SkPicture } from "@shopify/react-native-skia";

import type { Position } from "../../../models/Chess";
import type { HeldPiece, Sprite } from "../logic/boardTypes";
import type { MarkedSquares } from "../logic/squareStates";
import { boxAround, type Brush } from "./brush";
import { drawMarksOverPieces, drawMarksUnderPieces } from "./marks";
import { BLEED, drawDropTarget, drawHeldPiece, drawSprite } from "./pieces";
import { drawCoordinates, drawSquares } from "./squares";

export interface Scene {
  position: Position;
  sprites: Sprite[];
  marked: MarkedSquares;
}

interface Motion {
  /** How far the sprites have come, from 0 to 1. */
  slide: number;
  /** How far the shake has come, from 0 to 1. */
  shake: number;
  held: HeldPiece | null;
}

function drawScene(brush: Brush, scene: Scene, motion: Motion): void {
  "worklet";
  const { canvas } = brush;
  const held =
    motion.held && scene.position[motion.held.square] === motion.held.piece
      ? motion.held
      : null;

  canvas.save();
  canvas.clipRect(boxAround({ x: 4, y: 4 }, 8), ClipOp.Intersect, false);
  drawSquares(brush);
  drawMarksUnderPieces(brush, scene.marked, scene.position);
  if (held?.lifted) drawDropTarget(brush, held.finger);
  drawCoordinates(brush);
  for (const sprite of scene.sprites) {
    if (sprite.square !== held?.square) drawSprite(brush, sprite, motion.slide);
  }
  drawMarksOverPieces(brush, scene.marked);
  canvas.restore();
  if (held) drawHeldPiece(brush, held);
}

export function recordFrame(
  tools: Omit<Brush, "canvas" | "paint">,
  squareSize: number,
  scene: Scene,
  motion: Motion,
): SkPicture {
  "worklet";
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  const paint = Skia.Paint();
  const { shake } = motion;
  const sway = Math.sin(shake * 6 * Math.PI) * (1 - shake) * 0.16;

  canvas.scale(squareSize, squareSize);
  canvas.translate(BLEED.side + sway, BLEED.top);
  drawScene({ ...tools, canvas, paint }, scene, motion);

  const picture = recorder.finishRecordingAsPicture();
  paint.dispose();
  recorder.dispose();
  return picture;
}
