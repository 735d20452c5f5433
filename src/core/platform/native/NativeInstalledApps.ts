import type { TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

type NativeInstalledApp = {
  packageName: string;
  label: string;
  /** A file:// address, or null when the icon could not be written. */
  iconUri: string | null;
};

export interface Spec extends TurboModule {
  /** Every app that can be locked, once each, in no order. Never partial. */
  list(): Promise<NativeInstalledApp[]>;
  /** Rejects when the app cannot be started. */
  launch(packageName: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RookgateInstalledApps");
