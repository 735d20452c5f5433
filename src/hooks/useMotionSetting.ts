import { atom, useAtomValue } from "jotai";
import { AccessibilityInfo } from "react-native";
import { ReduceMotion } from "react-native-reanimated";

// Reanimated reads the setting once, but the lock keeps this process alive for days.
const motionAtom = atom(ReduceMotion.System);
motionAtom.onMount = (set) => {
  const follow = (reduced: boolean) =>
    set(reduced ? ReduceMotion.Always : ReduceMotion.Never);
  void AccessibilityInfo.isReduceMotionEnabled().then(follow);
  const subscription = AccessibilityInfo.addEventListener(
    "reduceMotionChanged",
    follow,
  );
  return () => subscription.remove();
};

export function useMotionSetting(): ReduceMotion {
  return useAtomValue(motionAtom);
}
