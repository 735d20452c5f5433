import { COLORS, type Piece, ROLES } from "../../../models/Chess";
import type { Point } from "./boardTypes";

/** The piece atlas has a column for each role and a row for each colour. */
export const ATLAS_COLUMNS = ROLES.length;
export const ATLAS_ROWS = COLORS.length;

export function atlasCell(piece: Piece): Point {
  "worklet";
  return {
    x: ROLES.findIndex((role) => piece.endsWith(role)),
    y: COLORS.findIndex((color) => piece.startsWith(color)),
  };
}
