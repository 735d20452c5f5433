import type { Move, Square } from "../../../models/Chess";
import type { BoardMarks, Selection } from "./boardTypes";

function ends(move: Move | undefined): Square[] {
  return move ? [move.from, move.to] : [];
}

/** The squares under each mark. Both the drawing and the labels read this. */
export function markedSquares(marks: BoardMarks, selection: Selection) {
  return {
    selected: selection.selected ? [selection.selected] : [],
    destination: selection.destinations,
    check: marks.check ? [marks.check] : [],
    lastMove: ends(marks.lastMove),
    premove: ends(marks.premove),
    wrong: ends(marks.wrong),
    arrow: ends(marks.arrow),
  };
}

export type MarkedSquares = ReturnType<typeof markedSquares>;

export function marksOn(square: Square, marked: MarkedSquares) {
  const names = Object.keys(marked) as (keyof MarkedSquares)[];
  return names.filter((name) => marked[name].includes(square));
}
