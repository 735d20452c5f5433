import { type Position, SQUARES } from "../../../models/Chess";
import type { BoardMarks } from "../../board/logic/boardTypes";
import { type Attempt, latestPly, openingPly } from "./attemptMachine";
import { readPosition, sideToMove } from "./notation";
import { givesCheck, type Ply } from "./rules";

export interface BoardView {
  position: Position;
  marks: BoardMarks;
}

/** Where the user is in the solution, after a solve or a wrong move. */
export interface Review {
  solution: Ply[];
  /** How many of its moves are on the board. Null while the wrong move is. */
  step: number | null;
}

export function viewAttempt(
  attempt: Attempt,
  review: Review | null,
): BoardView {
  const { phase } = attempt;
  if (review) return viewReview(attempt, review);

  const view = viewPly(latestPly(attempt));
  if (phase.name === "replying") view.marks.premove = phase.premove;
  if (phase.name === "promoting") {
    view.position[phase.move.to] = view.position[phase.move.from];
    delete view.position[phase.move.from];
  }
  return view;
}

function viewReview(
  { puzzle, line, phase }: Attempt,
  { solution, step }: Review,
): BoardView {
  const reached = solution[(step ?? 0) - 1] ?? openingPly(puzzle);
  if (phase.name !== "failed") return viewPly(reached);

  const wrong = phase.wrong.move;
  if (step === null)
    return viewPly(phase.wrong, { lastMove: undefined, wrong });
  return step === line.length
    ? viewPly(reached, { wrong, arrow: solution[step]?.move })
    : viewPly(reached);
}

function viewPly(ply: Ply, marks?: BoardMarks): BoardView {
  const position = readPosition(ply.fen);
  const king = `${sideToMove(ply.fen)}k`;
  const check = givesCheck(ply)
    ? SQUARES.find((square) => position[square] === king)
    : undefined;
  return { position, marks: { lastMove: ply.move, check, ...marks } };
}
