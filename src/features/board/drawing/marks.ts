import { Skia, TileMode } from "@shopify/react-native-skia";

import type { Position } from "../../../models/Chess";
import type { Point } from "../logic/boardTypes";
import { centerOf, distance } from "../logic/geometry";
import type { MarkedSquares } from "../logic/squareStates";
import { boxAround, type Brush, ink } from "./brush";

const TINTS = ["lastMove", "premove", "wrong", "selected"] as const;

function drawCheckGlow(brush: Brush, center: Point): void {
  "worklet";
  const { check } = brush.palette;
  const paint = ink(brush, check);
  const glow = Skia.Shader.MakeRadialGradient(
    center,
    0.66,
    [Skia.Color(check), Skia.Color(`${check}00`)],
    [0.35, 1],
    TileMode.Clamp,
  );
  paint.setShader(glow);
  brush.canvas.drawRect(boxAround(center), paint);
  paint.setShader(null);
  glow.dispose();
}

function drawArrow(brush: Brush, from: Point, to: Point): void {
  "worklet";
  const tip = distance(from, to);
  const dx = (to.x - from.x) / tip;
  const dy = (to.y - from.y) / tip;
  const at = (along: number, across: number) => ({
    x: from.x + dx * along - dy * across,
    y: from.y + dy * along + dx * across,
  });
  const neck = tip - 0.42;
  const outline = Skia.Path.Polygon(
    [
      at(0.2, 0.09),
      at(neck, 0.09),
      at(neck, 0.27),
      at(tip, 0),
      at(neck, -0.27),
      at(neck, -0.09),
      at(0.2, -0.09),
    ],
    true,
  );
  brush.canvas.drawPath(outline, ink(brush, brush.palette.arrow));
  outline.dispose();
}

function drawCrossBadge(brush: Brush, center: Point): void {
  "worklet";
  const { canvas, palette } = brush;
  const x = center.x + 0.28;
  const y = center.y - 0.28;
  const arm = 0.085;
  canvas.drawCircle(x, y, 0.2, ink(brush, palette.badge));
  const stroke = ink(brush, palette.onBadge, 0.05);
  canvas.drawLine(x - arm, y - arm, x + arm, y + arm, stroke);
  canvas.drawLine(x - arm, y + arm, x + arm, y - arm, stroke);
}

export function drawMarksUnderPieces(
  brush: Brush,
  marked: MarkedSquares,
  position: Position,
): void {
  "worklet";
  const { canvas, palette, orientation } = brush;
  for (const tint of TINTS) {
    for (const square of marked[tint]) {
      const box = boxAround(centerOf(square, orientation));
      canvas.drawRect(box, ink(brush, palette[tint]));
    }
  }
  for (const square of marked.check) {
    drawCheckGlow(brush, centerOf(square, orientation));
  }
  for (const square of marked.destination) {
    const { x, y } = centerOf(square, orientation);
    if (position[square]) {
      canvas.drawCircle(x, y, 0.45, ink(brush, palette.destination, 0.09));
    } else {
      canvas.drawCircle(x, y, 0.15, ink(brush, palette.destination));
    }
  }
}

export function drawMarksOverPieces(brush: Brush, marked: MarkedSquares): void {
  "worklet";
  const { orientation } = brush;
  const from = marked.arrow[0];
  const to = marked.arrow[1];
  const mistake = marked.wrong[1];
  if (from && to) {
    drawArrow(brush, centerOf(from, orientation), centerOf(to, orientation));
  }
  if (mistake) drawCrossBadge(brush, centerOf(mistake, orientation));
}
