import { atom } from "jotai";

import type { NamedApp } from "../../../models/App";
import type { Attempt } from "../logic/attemptMachine";

/** One stay on the Puzzle screen. */
export interface Sitting {
  /** The app to unlock, or null for extra puzzles. */
  app: NamedApp | null;
  /** Null while no puzzle is at hand. */
  attempt: Attempt | null;
}

/** The Puzzle screen is shown exactly while this is set. */
export const sittingAtom = atom<Sitting | null>(null);
export const isSittingAtom = atom((get) => get(sittingAtom) !== null);

export type RefillProblem = "offline" | "busy" | "unusable";

export const refillingAtom = atom(false);

/** Why the latest refill left the cache short. */
export const refillProblemAtom = atom<RefillProblem | null>(null);

/** What to tell a user who has no puzzle at hand. */
export const waitReasonAtom = atom((get) =>
  get(refillingAtom) ? "loading" : (get(refillProblemAtom) ?? "loading"),
);

/** Goes up when a puzzle may have arrived, so a waiting screen gets it at once. */
export const arrivalCountAtom = atom(0);
