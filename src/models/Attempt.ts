export const ATTEMPT_CONTEXTS = ["unlock", "extra"] as const;
export const ATTEMPT_ENDINGS = ["solved", "failed", "abandoned"] as const;
export const ATTEMPT_RESULTS = ["inProgress", ...ATTEMPT_ENDINGS] as const;

export interface AttemptProgress {
  result: (typeof ATTEMPT_RESULTS)[number];
  movesCorrect: number;
}
