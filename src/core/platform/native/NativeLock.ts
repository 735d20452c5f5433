import type { CodegenTypes, TurboModule } from "react-native";
import { TurboModuleRegistry } from "react-native";

type NativeRequest = {
  /** "unlock" from the overlay, or "permissions" from the notification. */
  kind: string;
  /** The blocked app; empty unless the kind is "unlock". */
  packageName: string;
};

export interface Spec extends TurboModule {
  /**
   * Resolves once the plan is on disk and no decision can use the old one.
   * Starts or stops the service to match, even when the plan is unchanged.
   */
  publishPlan(planJson: string): Promise<void>;
  /** Hands over the waiting request and forgets it. */
  takeRequest(): Promise<NativeRequest | null>;
  goHome(): Promise<void>;
  readonly onRequest: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("RookgateLock");
