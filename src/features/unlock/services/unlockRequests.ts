import type { Store } from "../../../atoms/store";
import { readStored, writeStored } from "../../../atoms/storedAtoms";
import { noticeAtom } from "../../../atoms/troubleAtoms";
import { i18n } from "../../../core/i18n";
import {
  discardUnclaimedSolve,
  findUnclaimedSolve,
} from "../../../core/storage/grants";
import { findPuzzle } from "../../../core/storage/puzzles";
import type { NamedApp } from "../../../models/App";
import type { Puzzle } from "../../../models/Puzzle";
import { sittingAtom } from "../../puzzle/atoms/puzzleAtoms";
import {
  hasEnded,
  restoreSolvedAttempt,
} from "../../puzzle/logic/attemptMachine";
import {
  closeSitting,
  openPuzzle,
  sendToAttempt,
} from "../../puzzle/services/sitting";
import { unlockChoiceAtom } from "../atoms/choiceAtoms";
import { canReclaim } from "../logic/grantRules";
import { launchApp } from "./launchApp";
import { publishPlan, readLockPlan } from "./planPublisher";

/** Answers the overlay's "Solve to unlock". */
export async function answerUnlockRequest(
  store: Store,
  packageName: string,
): Promise<void> {
  const entry = readStored(store, readLockPlan).apps.find(
    (app) => app.packageName === packageName,
  );
  const app = { packageName, label: entry?.label ?? packageName };

  if (entry?.blocked === "always") {
    showChallenge(store, app);
  } else {
    // The service was holding a stale plan.
    closeSitting(store);
    if (await publishPlan(store)) await launchApp(store, app);
  }
}

function showChallenge(store: Store, app: NamedApp): void {
  const sitting = store.get(sittingAtom);
  const attempt =
    sitting?.app?.packageName === app.packageName ? sitting.attempt : null;
  if (attempt && !hasEnded(attempt)) return;

  const solved = reclaimSolve(store, app);
  if (!solved) {
    openPuzzle(store, app);
  } else if (solved.id === attempt?.puzzle.id) {
    store.set(unlockChoiceAtom, { raised: true });
  } else {
    sendToAttempt(store, { type: "giveUp" });
    store.set(sittingAtom, { app, attempt: restoreSolvedAttempt(solved) });
  }
}

/** For a user who comes back to a choice by any way other than the overlay. */
export function withdrawLapsedChoice(store: Store): void {
  const choice = store.get(unlockChoiceAtom);
  if (!choice || reclaimSolve(store, choice.app)) return;
  closeSitting(store);
  if (choice.status !== "working") {
    store.set(noticeAtom, i18n.t("unlock.lapsed", { app: choice.app.label }));
  }
}

function reclaimSolve(store: Store, app: NamedApp): Puzzle | undefined {
  return writeStored(store, (db, now) => {
    const solve = findUnclaimedSolve(db, app.packageName);
    if (solve && canReclaim(solve, now)) return findPuzzle(db, solve.puzzleId);
    // Or a clock set back would revive it.
    if (solve) discardUnclaimedSolve(db, app.packageName);
    return undefined;
  });
}
