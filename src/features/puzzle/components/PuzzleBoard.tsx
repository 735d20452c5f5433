import { useMemo } from "react";

import { useAction } from "../../../hooks/useAction";
import type { Square } from "../../../models/Chess";
import { Board } from "../../board/components/Board";
import { type Attempt, latestPly } from "../logic/attemptMachine";
import { type BoardView, type Review, viewAttempt } from "../logic/boardView";
import { readPosition, sideToMove } from "../logic/notation";
import { listDestinations } from "../logic/rules";
import { playOnAttempt } from "../services/sitting";

const BARE_BOARD: BoardView = { position: {}, marks: {} };

interface PuzzleBoardProps {
  size: number;
  attempt: Attempt | null;
  review: Review | null;
}

/** Asked when a piece is picked up, and again when it is put down. */
function rememberDestinations(fen: string) {
  const known: Partial<Record<Square, Square[]>> = {};
  return (from: Square) => (known[from] ??= listDestinations(fen, from));
}

export function PuzzleBoard({ size, attempt, review }: PuzzleBoardProps) {
  const send = useAction(playOnAttempt);
  const puzzle = attempt?.puzzle;
  const phase = attempt?.phase.name;
  const solver = puzzle ? sideToMove(puzzle.fen) : "w";
  const fenToPlay =
    attempt && phase === "solving" ? latestPly(attempt).fen : null;

  const setup = useMemo(
    () => (puzzle ? readPosition(puzzle.fenBeforeLastMove) : {}),
    [puzzle],
  );
  const view = useMemo(
    () => (attempt ? viewAttempt(attempt, review) : BARE_BOARD),
    [attempt, review],
  );
  const destinationsOf = useMemo(
    () => (fenToPlay ? rememberDestinations(fenToPlay) : null),
    [fenToPlay],
  );

  return (
    <Board
      {...view}
      size={size}
      orientation={solver}
      setup={setup}
      movable={phase === "solving" || phase === "replying" ? solver : null}
      destinationsOf={destinationsOf}
      onMove={(move) => send({ type: "move", move })}
    />
  );
}
