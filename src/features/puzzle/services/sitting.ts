import { servicesAtom } from "../../../atoms/deviceAtoms";
import type { Store } from "../../../atoms/store";
import { writeStored } from "../../../atoms/storedAtoms";
import { runGuarded } from "../../../atoms/troubleAtoms";
import type { Haptic } from "../../../core/platform/types";
import {
  abandonOpenAttempts,
  openAttempt,
  saveProgress,
} from "../../../core/storage/attempts";
import { findOldestCachedPuzzle } from "../../../core/storage/puzzles";
import { readSettings } from "../../../core/storage/settings";
import type { NamedApp } from "../../../models/App";
import type { AttemptProgress } from "../../../models/Attempt";
import { sittingAtom } from "../atoms/puzzleAtoms";
import {
  advance,
  type Attempt,
  type AttemptEvent,
  progressOf,
  startAttempt,
} from "../logic/attemptMachine";
import { refillCache } from "./puzzleSupply";

const REPLY_DELAY_MS = 400;

const HAPTICS: Partial<Record<AttemptProgress["result"], Haptic>> = {
  inProgress: "move",
  solved: "solve",
  failed: "wrong",
};

/** Shows a new puzzle for the app, or an extra one. Abandons an open attempt. */
export function openPuzzle(store: Store, app: NamedApp | null): void {
  sendToAttempt(store, { type: "giveUp" });
  store.set(sittingAtom, { app, attempt: takePuzzle(store, app) });
  void runGuarded(store, () => refillCache(store));
}

/** Does nothing once a puzzle is up, so a double tap uses only one. */
export function openExtraPuzzle(store: Store): void {
  if (!store.get(sittingAtom)) openPuzzle(store, null);
}

/** Replaces `attempt`, if that is still the one on the screen. */
export function openPuzzleAfter(store: Store, attempt: Attempt | null): void {
  const sitting = store.get(sittingAtom);
  if (sitting?.attempt === attempt) openPuzzle(store, sitting.app);
}

export function closeSitting(store: Store): void {
  sendToAttempt(store, { type: "giveUp" });
  store.set(sittingAtom, null);
}

/** Closes a screen with nothing at stake: no puzzle, or a failed one. */
export function closeIdleSitting(store: Store): void {
  const attempt = store.get(sittingAtom)?.attempt;
  if (!attempt || attempt.phase.name === "failed") closeSitting(store);
}

/** With no puzzle on the screen, an open attempt is left over from a kill. */
export function abandonInterrupted(store: Store): void {
  if (!store.get(sittingAtom)?.attempt) writeStored(store, abandonOpenAttempts);
}

/** To the launcher in unlock context, and to Home in extra context. */
export async function leavePuzzle(store: Store): Promise<void> {
  const app = store.get(sittingAtom)?.app;
  closeSitting(store);
  if (app) await store.get(servicesAtom).lock.goHome();
}

/** Saves before it shows, so the screen is never ahead of the database. */
export function sendToAttempt(store: Store, event: AttemptEvent): void {
  const sitting = store.get(sittingAtom);
  const before = sitting?.attempt;
  if (!before) return;
  const after = advance(before, event);
  if (after === before) return;

  const earlier = progressOf(before);
  const progress = progressOf(after);
  const progressed =
    progress.result !== earlier.result ||
    progress.movesCorrect !== earlier.movesCorrect;

  if (progressed) {
    writeStored(store, (db, now) =>
      saveProgress(db, after.puzzle.id, progress, now),
    );
    const haptic = HAPTICS[progress.result];
    if (haptic) store.get(servicesAtom).device.vibrate(haptic);
    if (after.phase.name === "replying") scheduleReply(store, after);
  }
  store.set(sittingAtom, { ...sitting, attempt: after });
}

/** For a move. One that cannot be saved is kept until it can. */
export function playOnAttempt(store: Store, event: AttemptEvent): void {
  playOnLine(store, store.get(sittingAtom)?.attempt?.line, event);
}

function playOnLine(
  store: Store,
  line: Attempt["line"] | undefined,
  event: AttemptEvent,
): void {
  const play = () => {
    // Any other puzzle, or later position, has another line.
    if (store.get(sittingAtom)?.attempt?.line === line)
      sendToAttempt(store, event);
  };
  void runGuarded(store, play, { lasting: true });
}

function scheduleReply(store: Store, { line }: Attempt): void {
  setTimeout(() => playOnLine(store, line, { type: "reply" }), REPLY_DELAY_MS);
}

function takePuzzle(store: Store, app: NamedApp | null): Attempt | null {
  return writeStored(store, (db, now) => {
    const puzzle = findOldestCachedPuzzle(db, readSettings(db).difficulty);
    if (!puzzle) return null;
    openAttempt(db, puzzle.id, app?.packageName ?? null, now);
    return startAttempt(puzzle);
  });
}
