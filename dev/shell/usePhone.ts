import { useCallback, useSyncExternalStore } from "react";

import type { Phone } from "../standIns/phone";

const POLL_MS = 250;

export interface PhoneProps {
  phone: Phone;
}

/** Renders again when `read` gives another value, by a change or by time. */
export function usePhone<T>(phone: Phone, read: () => T): T {
  const subscribe = useCallback(
    (look: () => void) => {
      const timer = setInterval(look, POLL_MS);
      const remove = phone.changes.add(look);
      return () => {
        clearInterval(timer);
        remove();
      };
    },
    [phone],
  );
  return useSyncExternalStore(subscribe, read);
}
