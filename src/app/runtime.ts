import { createStore } from "jotai";

import {
  foregroundAtom,
  permissionsWantedAtom,
  servicesAtom,
} from "../atoms/deviceAtoms";
import type { Store } from "../atoms/store";
import { storageAtom, writeCountAtom } from "../atoms/storedAtoms";
import { retryLastingFaults, runGuarded } from "../atoms/troubleAtoms";
import type { Services } from "../core/platform/types";
import { openStorage } from "../core/storage/database";
import { refreshInstalledApps } from "../features/apps/services/appListing";
import { recheckPermissions } from "../features/onboarding/services/permissions";
import {
  arrivalCountAtom,
  sittingAtom,
} from "../features/puzzle/atoms/puzzleAtoms";
import { refillCache } from "../features/puzzle/services/puzzleSupply";
import {
  abandonInterrupted,
  closeIdleSitting,
  closeSitting,
  openPuzzleAfter,
  sendToAttempt,
} from "../features/puzzle/services/sitting";
import { refreshLocks } from "../features/unlock/services/lockChanges";
import {
  answerUnlockRequest,
  withdrawLapsedChoice,
} from "../features/unlock/services/unlockRequests";

const LONG_ABSENCE_MS = 5 * 60_000;

/** The whole app without its screens. */
export interface Runtime {
  store: Store;
  stop(): void;
}

/** Resolves once a waiting request is answered, so the first screen is right. */
export async function startRuntime(services: Services): Promise<Runtime> {
  const store = createStore();
  const storage = await openStorage(services.openDatabase, () =>
    store.set(writeCountAtom, (count) => count + 1),
  );
  store.set(servicesAtom, services);
  store.set(storageAtom, storage);
  store.set(foregroundAtom, services.device.isForeground());

  let leftAt = services.clock.now();
  const subscriptions = [
    services.lock.onRequest(
      () => void runGuarded(store, () => answerRequest(store)),
    ),
    services.device.onForegroundChange((foreground) => {
      store.set(foregroundAtom, foreground);
      if (foreground) {
        if (services.clock.now() - leftAt > LONG_ABSENCE_MS)
          closeIdleSitting(store);
        void catchUp(store);
      } else {
        leftAt = services.clock.now();
        sendToAttempt(store, { type: "takeBack" });
      }
    }),
    store.sub(
      arrivalCountAtom,
      () => void runGuarded(store, () => openPuzzleAfter(store, null)),
    ),
  ];
  await catchUp(store);

  return {
    store,
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      store.set(sittingAtom, null);
    },
  };
}

/** Looks at all that can change while the app is away. */
async function catchUp(store: Store): Promise<void> {
  const run = (step: (store: Store) => unknown) =>
    runGuarded(store, () => step(store));

  retryLastingFaults(store);
  void run(abandonInterrupted);
  void run(recheckPermissions);
  await run(answerRequest);
  void run(withdrawLapsedChoice);
  void run(refreshLocks);
  void run(refillCache);
  void run(refreshInstalledApps);
}

async function answerRequest(store: Store): Promise<void> {
  const request = await store.get(servicesAtom).lock.takeRequest();
  if (!request) return;
  // Guarded on its own: a request cannot be taken a second time.
  await runGuarded(store, () => {
    if (request.kind === "unlock") {
      return answerUnlockRequest(store, request.packageName);
    }
    closeSitting(store);
    store.set(permissionsWantedAtom, true);
  });
}
