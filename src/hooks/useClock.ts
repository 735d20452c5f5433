import { useIsFocused } from "@react-navigation/native";
import { startOfDay } from "date-fns/startOfDay";
import { useAtomValue } from "jotai";
import { useCallback, useEffect, useSyncExternalStore } from "react";

import { foregroundAtom, servicesAtom } from "../atoms/deviceAtoms";

// Shorter than a second, so that a countdown never skips one.
const LOOK_EVERY_MS = 250;

/**
 * Follows the clock while the screen is visible. `select` rounds the time, and
 * the caller renders again only when the rounded value changes.
 */
export function useClock(select: (now: number) => number): number {
  const { clock } = useAtomValue(servicesAtom);
  const foreground = useAtomValue(foregroundAtom);
  const visible = useIsFocused() && foreground;

  const subscribe = useCallback(
    (look: () => void) => {
      const timer = visible ? setInterval(look, LOOK_EVERY_MS) : undefined;
      return () => clearInterval(timer);
    },
    [visible],
  );
  return useSyncExternalStore(subscribe, () => select(clock.now()));
}

export function useSecondsUntil(deadline: number, onOver?: () => void): number {
  const seconds = useClock((now) =>
    Math.max(0, Math.ceil((deadline - now) / 1000)),
  );
  useEffect(() => {
    if (seconds === 0) onOver?.();
  }, [seconds, onOver]);
  return seconds;
}

/** The start of the local day. */
export function useToday(): number {
  return useClock((now) => startOfDay(now).getTime());
}
