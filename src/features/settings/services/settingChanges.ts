import type { Store } from "../../../atoms/store";
import { writeStored } from "../../../atoms/storedAtoms";
import { noticeAtom } from "../../../atoms/troubleAtoms";
import { i18n } from "../../../core/i18n";
import { clearHistory } from "../../../core/storage/history";
import { writeSettings } from "../../../core/storage/settings";
import type { Difficulty } from "../../../models/Puzzle";
import { refillCache } from "../../puzzle/services/puzzleSupply";

export function setDifficulty(store: Store, difficulty: Difficulty) {
  writeStored(store, (db) => writeSettings(db, { difficulty }));
  return refillCache(store);
}

export function setBreakMinutes(store: Store, breakMinutes: number): void {
  writeStored(store, (db) => writeSettings(db, { breakMinutes }));
}

export function finishOnboarding(store: Store): void {
  writeStored(store, (db) => writeSettings(db, { onboardingDone: true }));
}

export function resetStatistics(store: Store): void {
  writeStored(store, clearHistory);
  store.set(noticeAtom, i18n.t("settings.reset.done"));
}
