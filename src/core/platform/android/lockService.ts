import NativeLock from "../native/NativeLock";
import type { LockService } from "../types";

export function createLockService(): LockService {
  return {
    publishPlan: (plan) => NativeLock.publishPlan(JSON.stringify(plan)),
    async takeRequest() {
      const request = await NativeLock.takeRequest();
      if (!request) return null;
      return request.kind === "unlock"
        ? { kind: "unlock", packageName: request.packageName }
        : { kind: "permissions" };
    },
    onRequest(listener) {
      const subscription = NativeLock.onRequest(listener);
      return () => subscription.remove();
    },
    goHome: () => NativeLock.goHome(),
  };
}
