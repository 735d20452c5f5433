import type { Store } from "../../../atoms/store";
import { writeStored } from "../../../atoms/storedAtoms";
import { claimSolve, restartGrant } from "../../../core/storage/grants";
import { readSettings } from "../../../core/storage/settings";
import type { GrantKind } from "../../../models/UnlockGrant";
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

  try {
    saveGrant(store, choice, kind);
  } catch {
    store.set(unlockChoiceAtom, { status: "saveFailed", raised: true });
    return;
  }
  store.set(unlockChoiceAtom, { status: "working", granted: true });

  const published = await publishPlan(store);
  const movedOn = store.get(unlockChoiceAtom)?.attempt !== choice.attempt;
  if (movedOn) return;
  if (!published) {
    store.set(unlockChoiceAtom, { status: "publishFailed", raised: true });
    return;
  }

  store.set(unlockChoiceAtom, { status: "open" });
  if (keepSolving) openPuzzle(store, null);
  else await launchApp(store, choice.app);
}

function saveGrant(store: Store, choice: UnlockChoice, kind: GrantKind): void {
  const puzzleId = choice.attempt.puzzle.id;
  writeStored(store, (db, now) => {
    const terms = grantTerms(kind, now, readSettings(db).breakMinutes);
    if (choice.granted) restartGrant(db, puzzleId, terms);
    else claimSolve(db, choice.app.packageName, puzzleId, terms);
  });
}
