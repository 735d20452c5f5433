import type { Store } from "../../../atoms/store";
import { writeStored } from "../../../atoms/storedAtoms";
import { runGuarded } from "../../../atoms/troubleAtoms";
import { claimSolve, refundSolve } from "../../../core/storage/grants";
import { readSettings } from "../../../core/storage/settings";
import type { GrantKind, UnclaimedSolve } from "../../../models/UnlockGrant";
import { openPuzzle } from "../../puzzle/services/sitting";
import { type UnlockChoice, unlockChoiceAtom } from "../atoms/choiceAtoms";
import { grantTerms } from "../logic/grantRules";
import { launchApp } from "./launchApp";
import { publishPlan } from "./planPublisher";

interface UnlockSelection {
  kind: GrantKind;
  keepSolving: boolean;
}

/** Commit, publish, then launch: in any other order the overlay would flash. */
export async function confirmUnlock(
  store: Store,
  { kind, keepSolving }: UnlockSelection,
): Promise<void> {
  const choice = store.get(unlockChoiceAtom);
  if (!choice || choice.status === "working") return;

  let solve: UnclaimedSolve;
  try {
    solve = saveGrant(store, choice, kind);
  } catch {
    store.set(unlockChoiceAtom, { status: "saveFailed", raised: true });
    return;
  }
  store.set(unlockChoiceAtom, { status: "working" });

  const published = await publishPlan(store);
  // Guarded on its own, so that Retry does not claim the solve a second time.
  await runGuarded(store, () => {
    const movedOn = store.get(unlockChoiceAtom)?.attempt !== choice.attempt;
    if (movedOn) return;
    if (published) {
      return keepSolving
        ? openPuzzle(store, null)
        : launchApp(store, choice.app);
    }
    writeStored(store, (db) => refundSolve(db, solve));
    store.set(unlockChoiceAtom, { status: "publishFailed", raised: true });
  });
}

function saveGrant(
  store: Store,
  { app, attempt }: UnlockChoice,
  kind: GrantKind,
) {
  return writeStored(store, (db, now) => {
    const terms = grantTerms(kind, now, readSettings(db).breakMinutes);
    return claimSolve(db, app.packageName, attempt.puzzle.id, terms);
  });
}
