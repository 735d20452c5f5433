import type { Difficulty } from "./Puzzle";

export const BREAK_LENGTHS = [5, 10, 15, 30, 60] as const;

export interface Settings {
  lockingEnabled: boolean;
  difficulty: Difficulty;
  breakMinutes: number;
  onboardingDone: boolean;
}

export const INITIAL_SETTINGS: Settings = {
  lockingEnabled: true,
  difficulty: "normal",
  breakMinutes: 15,
  onboardingDone: false,
};
