import {
  PaintStyle,
  type SkCanvas,
  type SkFont,
  Skia,
  type SkImage,
  type SkPaint,
  type SkRect,
} from "@shopify/react-native-skia";

import type { BoardPalette } from "../../../app/palettes";
import type { Color } from "../../../models/Chess";
import type { Point } from "../logic/boardTypes";

export interface BoardArt {
  pieces: SkImage | null;
  font: SkFont | null;
}

/** What every drawing step needs. One unit of the canvas is one square. */
export interface Brush extends BoardArt {
  canvas: SkCanvas;
  paint: SkPaint;
  palette: BoardPalette;
  orientation: Color;
}

/** Readies the frame's one paint to fill, or with a width, to stroke. */
export function ink({ paint }: Brush, color: string, width = 0): SkPaint {
  "worklet";
  paint.setColor(Skia.Color(color));
  paint.setStyle(width ? PaintStyle.Stroke : PaintStyle.Fill);
  paint.setStrokeWidth(width);
  return paint;
}

export function boxAround({ x, y }: Point, side = 1): SkRect {
  "worklet";
  return { x: x - side / 2, y: y - side / 2, width: side, height: side };
}
