import { servicesAtom } from "../../../atoms/deviceAtoms";
import type { Store } from "../../../atoms/store";
import { readStored, writeStored } from "../../../atoms/storedAtoms";
import { PuzzleSourceError } from "../../../core/platform/puzzleSource";
import {
  countCachedPuzzles,
  findPuzzle,
  insertPuzzle,
  readProviderWait,
  writeProviderWait,
} from "../../../core/storage/puzzles";
import { readSettings } from "../../../core/storage/settings";
import {
  CACHE_SIZE,
  type Difficulty,
  type RawPuzzle,
} from "../../../models/Puzzle";
import {
  arrivalCountAtom,
  refillingAtom,
  type RefillProblem,
  refillProblemAtom,
} from "../atoms/puzzleAtoms";
import { replayPuzzle } from "../logic/replay";

const PROVIDER_WAIT_MS = 60_000;
const MAX_FRUITLESS_REQUESTS = 4;

/** Tops the cache up. If a refill is already running, that one does the work. */
export async function refillCache(store: Store): Promise<void> {
  if (store.get(refillingAtom)) return;
  store.set(refillingAtom, true);
  try {
    let difficulty: Difficulty;
    do {
      difficulty = currentDifficulty(store);
      store.set(refillProblemAtom, await fillLevel(store, difficulty));
    } while (difficulty !== currentDifficulty(store));
    // The refill of an activity that has since been destroyed may have stored them.
    store.set(arrivalCountAtom, (count) => count + 1);
  } finally {
    store.set(refillingAtom, false);
  }
}

async function fillLevel(
  store: Store,
  difficulty: Difficulty,
): Promise<RefillProblem | null> {
  const source = store.get(servicesAtom).puzzleSource;
  let fruitless = 0;

  while (fruitless < MAX_FRUITLESS_REQUESTS) {
    const missing = countMissing(store, difficulty);
    if (missing <= 0 || difficulty !== currentDifficulty(store)) return null;
    if (mustWait(store)) return "busy";

    let received: RawPuzzle[] = [];
    try {
      // A batch costs a fifth as much, but repeats itself for a whole minute.
      received =
        fruitless === 0
          ? await source.fetchBatch(difficulty, missing)
          : [await source.fetchNext(difficulty)].filter((raw) => raw !== null);
    } catch (error) {
      if (!(error instanceof PuzzleSourceError)) throw error;
      if (error.failure === "busy") startWait(store);
      if (error.failure !== "refused") return error.failure;
    }
    if (!(await keepPlayable(store, received, difficulty))) fruitless += 1;
  }
  return "unusable";
}

/** Resolves with whether anything was new and playable. */
async function keepPlayable(
  store: Store,
  received: RawPuzzle[],
  difficulty: Difficulty,
): Promise<boolean> {
  let kept = false;
  for (const raw of received) {
    // Replaying a game is slow enough that touches need a turn in between.
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (countMissing(store, difficulty) <= 0) break;
    if (readStored(store, (db) => findPuzzle(db, raw.id))) continue;

    const start = replayPuzzle(raw);
    if (!start) continue;
    writeStored(store, (db, fetchedAt) =>
      insertPuzzle(db, {
        ...raw,
        ...start,
        difficulty,
        fetchedAt,
        usedAt: null,
      }),
    );
    kept = true;
    store.set(refillProblemAtom, null);
    store.set(arrivalCountAtom, (count) => count + 1);
  }
  return kept;
}

function currentDifficulty(store: Store): Difficulty {
  return readStored(store, readSettings).difficulty;
}

function countMissing(store: Store, difficulty: Difficulty): number {
  const cached = readStored(store, (db) => countCachedPuzzles(db, difficulty));
  return CACHE_SIZE - cached;
}

// A deadline, not a timer: timers stop while Android pauses the activity.
function startWait(store: Store): void {
  writeStored(store, (db, now) =>
    writeProviderWait(db, now + PROVIDER_WAIT_MS),
  );
}

function mustWait(store: Store): boolean {
  const remaining = readStored(store, (db, now) => readProviderWait(db) - now);
  // The clock was set back. Left alone, the wait would grow by as much.
  if (remaining > PROVIDER_WAIT_MS) startWait(store);
  return remaining > 0;
}
