import { useDeferredValue } from "react";

import { type Attempt, hasEnded } from "../logic/attemptMachine";

/**
 * The attempt, one render after it has ended. That puts the verdict on screen
 * before the solution is replayed or a sheet is built.
 */
export function useEndedAttempt(attempt: Attempt | null): Attempt | null {
  const ended = attempt && hasEnded(attempt) ? attempt : null;
  return useDeferredValue(ended) === ended ? ended : null;
}
