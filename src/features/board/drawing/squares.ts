import { squareAt } from "../logic/geometry";
import { boxAround, type Brush, ink } from "./brush";

const COORDINATE_HEIGHT = 0.24;

export function drawSquares(brush: Brush): void {
  "worklet";
  const { canvas, palette } = brush;
  canvas.drawRect(boxAround({ x: 4, y: 4 }, 8), ink(brush, palette.light));
  const dark = ink(brush, palette.dark);
  for (let y = 0; y < 8; y++) {
    for (let x = 1 - (y % 2); x < 8; x += 2) {
      canvas.drawRect({ x, y, width: 1, height: 1 }, dark);
    }
  }
}

export function drawCoordinates(brush: Brush): void {
  "worklet";
  const { canvas, font, orientation } = brush;
  if (!font) return;
  const paint = ink(brush, brush.palette.coordinate);
  const unit = font.getSize() / COORDINATE_HEIGHT;

  canvas.save();
  canvas.scale(1 / unit, 1 / unit);
  for (let index = 0; index < 8; index++) {
    const name = squareAt({ x: index, y: index }, orientation) ?? "";
    canvas.drawText(
      name.charAt(0),
      (index + 0.85) * unit,
      7.94 * unit,
      paint,
      font,
    );
    canvas.drawText(
      name.charAt(1),
      0.04 * unit,
      (index + 0.23) * unit,
      paint,
      font,
    );
  }
  canvas.restore();
}
