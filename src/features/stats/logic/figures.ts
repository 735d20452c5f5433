const DAY_MS = 86_400_000;

/** Numbers local dates, so that a day of 23 or 25 hours is still one step. */
function localDayNumber(time: number): number {
  const offsetMs = new Date(time).getTimezoneOffset() * 60_000;
  return Math.floor((time - offsetMs) / DAY_MS);
}

/** `solveTimes` is in order. Today keeps a streak alive before it has a solve. */
export function findStreaks(solveTimes: number[], now: number) {
  const today = localDayNumber(now);
  const runEndingOn = new Map<number, number>();
  let best = 0;
  for (const day of solveTimes.map(localDayNumber)) {
    const run = (runEndingOn.get(day - 1) ?? 0) + 1;
    runEndingOn.set(day, run);
    best = Math.max(best, run);
  }
  const current = runEndingOn.get(today) ?? runEndingOn.get(today - 1) ?? 0;
  return { current, best };
}

/** A whole percentage, or null before anything was solved or failed. */
export function solveRate(solved: number, failed: number): number | null {
  const judged = solved + failed;
  return judged === 0 ? null : Math.round((solved / judged) * 100);
}
