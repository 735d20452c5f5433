export const DIFFICULTIES = [
  "easiest",
  "easier",
  "normal",
  "harder",
  "hardest",
] as const;

export type Difficulty = (typeof DIFFICULTIES)[number];

/** The ratings that Lichess aims for. Single puzzles can fall outside them. */
export function ratingBand(difficulty: Difficulty) {
  const low = 700 + DIFFICULTIES.indexOf(difficulty) * 300;
  return { low, high: low + 300 };
}

/** Unused puzzles kept for each difficulty. */
export const CACHE_SIZE = 10;

/** A puzzle as its provider sends it: well formed, but not yet replayed. */
export interface RawPuzzle {
  id: string;
  rating: number;
  pgn: string;
  initialPly: number;
  solution: string[];
  themes: string[];
}

/** What replaying the game yields, stored so that it is replayed only once. */
export interface PuzzleStart {
  /** The solver is to move. */
  fen: string;
  /** The opponent's move that led to `fen`, in UCI. */
  lastMove: string;
  lastMoveSan: string;
  fenBeforeLastMove: string;
}

export interface Puzzle extends RawPuzzle, PuzzleStart {
  difficulty: Difficulty;
  fetchedAt: number;
  usedAt: number | null;
}
