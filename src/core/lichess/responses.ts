// Metro shakes no trees, and the other entry points bring all of Zod's locales.
import { z } from "zod/v3";

import type { RawPuzzle } from "../../models/Puzzle";

// Far above anything Lichess sends; they bound the work of replaying a reply.
const MAX_PGN_LENGTH = 5000;
const MAX_SOLUTION_LENGTH = 99;
const MAX_BATCH_LENGTH = 50;

const uciMove = z.string().regex(/^([a-h][1-8]){2}[qrbn]?$/);

const puzzleResponse = z.object({
  game: z.object({ pgn: z.string().max(MAX_PGN_LENGTH) }),
  puzzle: z.object({
    id: z.string().min(1),
    rating: z.number().int().safe(),
    initialPly: z.number().int().safe(),
    solution: z.array(uciMove).max(MAX_SOLUTION_LENGTH),
    // Themes are only shown, so a puzzle is still good without them.
    themes: z.array(z.string()).catch([]),
  }),
});

const batchResponse = z.object({ puzzles: z.array(z.unknown()) });

export function readPuzzle(body: unknown): RawPuzzle | null {
  const { data } = puzzleResponse.safeParse(body);
  return data ? { ...data.puzzle, pgn: data.game.pgn } : null;
}

export function readBatch(body: unknown): RawPuzzle[] {
  const entries = batchResponse.safeParse(body).data?.puzzles ?? [];
  return entries
    .slice(0, MAX_BATCH_LENGTH)
    .flatMap((entry) => readPuzzle(entry) ?? []);
}
