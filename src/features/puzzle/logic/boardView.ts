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
  const { phase, line, puzzle } = attempt;

  if (review && review.step !== null) {
    const reached = review.solution[review.step - 1] ?? openingPly(puzzle);
    return phase.name === "failed" && review.step === line.length
      ? viewPly(reached, { wrong: phase.wrong.move, arrow: phase.best.move })
      : viewPly(reached);
  }

  switch (phase.name) {
    case "failed":
      return viewPly(phase.wrong, {
        lastMove: undefined,
        wrong: phase.wrong.move,
      });
    case "replying":
      return viewPly(latestPly(attempt), { premove: phase.premove });
    case "promoting": {
      const view = viewPly(latestPly(attempt));
      const { [phase.move.from]: pawn, ...others } = view.position;
      return { ...view, position: { ...others, [phase.move.to]: pawn } };
    }
    default:
      return viewPly(latestPly(attempt));
  }
}

function viewPly(ply: Ply, marks?: BoardMarks): BoardView {
  const position = readPosition(ply.fen);
  const king = `${sideToMove(ply.fen)}k`;
  const check = givesCheck(ply)
    ? SQUARES.find((square) => position[square] === king)
    : undefined;
  return { position, marks: { lastMove: ply.move, check, ...marks } };
}
