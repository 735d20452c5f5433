import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent } from "react";

import { servicesAtom } from "../atoms/deviceAtoms";

/** Takes the back gesture while enabled. The last one to be enabled wins. */
export function useBackPress(onBack: () => void, enabled = true): void {
  const { device } = useAtomValue(servicesAtom);
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!enabled) return;
    return device.onBack(() => {
      handleBack();
      return true;
    });
  }, [device, enabled]);
}
