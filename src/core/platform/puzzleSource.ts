import type { Difficulty, RawPuzzle } from "../../models/Puzzle";

/**
 * - offline: no connection, or no whole answer in time
 * - busy: rate limited, or a server error
 * - refused: any other error status
 */
type SourceFailure = "offline" | "busy" | "refused";

export class PuzzleSourceError extends Error {
  readonly failure: SourceFailure;

  constructor(failure: SourceFailure, cause?: unknown) {
    super(`The puzzle source failed: ${failure}`, { cause });
    this.failure = failure;
  }
}

/** Both calls leave out what is malformed, and reject with the error above. */
export interface PuzzleSource {
  fetchNext(difficulty: Difficulty): Promise<RawPuzzle | null>;
  fetchBatch(difficulty: Difficulty, count: number): Promise<RawPuzzle[]>;
}
