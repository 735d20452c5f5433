import type { TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

type NativePermissionState = {
  usageAccess: boolean;
  overlay: boolean;
  notifications: boolean;
};

export interface Spec extends TurboModule {
  check(): Promise<NativePermissionState>;
  /** Takes a key of the state above, and rejects if no page can be opened. */
  openSettings(permission: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RookgatePermissions");
