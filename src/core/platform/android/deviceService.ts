import { AndroidHaptics, performAndroidHapticsAsync } from "expo-haptics";
import { AppState, BackHandler } from "react-native";

import type { DeviceService, Haptic } from "../types";

// Confirm and Reject would fit better, but they need Android 11.
const EFFECTS: Record<Haptic, AndroidHaptics> = {
  move: AndroidHaptics.Context_Click,
  wrong: AndroidHaptics.Long_Press,
  solve: AndroidHaptics.Virtual_Key,
};

export function createDeviceService(): DeviceService {
  return {
    isForeground: () => AppState.currentState === "active",
    onForegroundChange(listener) {
      const subscription = AppState.addEventListener("change", (state) =>
        listener(state === "active"),
      );
      return () => subscription.remove();
    },
    onBack(handler) {
      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        handler,
      );
      return () => subscription.remove();
    },
    vibrate: (haptic) => void performAndroidHapticsAsync(EFFECTS[haptic]),
  };
}
