import { atom } from "jotai";

import type { NamedApp } from "../../../models/App";
import { sittingAtom } from "../../puzzle/atoms/puzzleAtoms";
import type { Attempt } from "../../puzzle/logic/attemptMachine";

interface ChoiceProgress {
  raised: boolean;
  status: "open" | "working" | "saveFailed" | "publishFailed";
}

export interface UnlockChoice extends ChoiceProgress {
  app: NamedApp;
  attempt: Attempt;
}

const touchedChoiceAtom = atom<UnlockChoice | null>(null);

/** Exists exactly while the screen shows a solve in unlock context. */
export const unlockChoiceAtom = atom(
  (get): UnlockChoice | null => {
    const { app, attempt } = get(sittingAtom) ?? {};
    if (!app || attempt?.phase.name !== "solved") return null;
    const touched = get(touchedChoiceAtom);
    return touched?.attempt === attempt
      ? touched
      : { app, attempt, raised: true, status: "open" };
  },
  (get, set, change: Partial<ChoiceProgress>) => {
    const choice = get(unlockChoiceAtom);
    if (choice) set(touchedChoiceAtom, { ...choice, ...change });
  },
);
