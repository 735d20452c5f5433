import { useEffect, useMemo, useState } from "react";

import {
  type Attempt,
  latestPly,
  remainingMoves,
} from "../logic/attemptMachine";
import type { Review } from "../logic/boardView";
import { replayLine } from "../logic/replay";

const WRONG_MOVE_SHOWN_MS = 600;

/** Steps through the solution of an attempt that has ended. */
export function useReview(ended: Attempt | null) {
  const [cursor, setCursor] = useState<{ attempt: Attempt; step: number }>();

  const solution = useMemo(
    () =>
      ended?.line.concat(
        replayLine(latestPly(ended).fen, remainingMoves(ended)),
      ),
    [ended],
  );
  const review = useMemo((): Review | null => {
    if (!ended || !solution) return null;
    if (cursor?.attempt === ended) return { solution, step: cursor.step };
    return {
      solution,
      step: ended.phase.name === "solved" ? solution.length : null,
    };
  }, [ended, solution, cursor]);

  const showsWrongMove = review?.step === null;
  useEffect(() => {
    if (!ended || !showsWrongMove) return;
    const takeBack = () =>
      setCursor({ attempt: ended, step: ended.line.length });
    const timer = setTimeout(takeBack, WRONG_MOVE_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [ended, showsWrongMove]);

  const goToStep = (step: number) => {
    if (ended) setCursor({ attempt: ended, step });
  };
  return { review, goToStep };
}
