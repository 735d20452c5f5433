import type {
  GrantKind,
  GrantTerms,
  UnclaimedSolve,
  UnlockGrant,
} from "../../../models/UnlockGrant";

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;
const RECLAIM_WINDOW_MS = 5 * MINUTE_MS;

export function grantTerms(
  kind: GrantKind,
  startedAt: number,
  breakMinutes: number,
): GrantTerms {
  if (kind === "indefinite") return { kind, startedAt, expiresAt: null };
  const minutes = kind === "break" ? breakMinutes : DAY_MINUTES;
  return { kind, startedAt, expiresAt: startedAt + minutes * MINUTE_MS };
}

export function isActive(grant: UnlockGrant, now: number): boolean {
  const { revokedAt, expiresAt } = grant;
  return revokedAt === null && (expiresAt === null || now < expiresAt);
}

/** Whether a user who left the choice may come back to it. */
export function canReclaim(solve: UnclaimedSolve, now: number): boolean {
  // Both ways, so that a clock set back does not keep a solve for later.
  return Math.abs(now - solve.solvedAt) < RECLAIM_WINDOW_MS;
}
