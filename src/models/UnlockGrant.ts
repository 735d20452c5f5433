export const GRANT_KINDS = ["break", "day", "indefinite"] as const;

export type GrantKind = (typeof GRANT_KINDS)[number];

export interface GrantTerms {
  kind: GrantKind;
  startedAt: number;
  expiresAt: number | null;
}

export interface UnlockGrant extends GrantTerms {
  id: string;
  packageName: string;
  puzzleId: string;
  revokedAt: number | null;
}

/** A solve in unlock context that has not been turned into a grant yet. */
export interface UnclaimedSolve {
  packageName: string;
  puzzleId: string;
  solvedAt: number;
}
