import { drizzle } from "drizzle-orm/sql-js";

import type { Services } from "../../src/core/platform/types";
import { createListeners } from "./listeners";
import type { Phone } from "./phone";
import { type PhoneState, ROOKGATE } from "./phoneState";
import { createPuzzleSource } from "./puzzleSource";

export interface AppProcess {
  id: number;
  services: Services;
  foreground: ReturnType<typeof createListeners<[boolean]>>;
  requests: ReturnType<typeof createListeners<[]>>;
  back: ReturnType<typeof createListeners<[]>>;
}

let processCount = 0;

/** One life of the app. Once it is killed, its services reach nothing. */
export function createAppProcess(phone: Phone): AppProcess {
  const id = ++processCount;
  const foreground = createListeners<[boolean]>();
  const requests = createListeners();
  const back = createListeners();

  const enter = (call: string, part?: PhoneState["broken"][number]) => {
    if (phone.process?.id === id) phone.calls.call(call);
    if (phone.process?.id !== id) throw new Error("The process was killed");
    if (part && phone.state.broken.includes(part)) {
      throw new Error(`The development phone's ${part} is set to fail`);
    }
  };
  const bridge = async <T>(
    call: string,
    work: () => T,
    part?: PhoneState["broken"][number],
  ) => {
    await Promise.resolve();
    enter(call, part);
    return work();
  };
  const logQuery = (query: string) => {
    // SQLite rolls back for a dead process too, and full storage can be read.
    if (/^rollback/i.test(query)) return;
    enter(query, /^\s*(select|with)/i.test(query) ? undefined : "storage");
  };

  const services: Services = {
    openDatabase: () => drizzle(phone.sqlite, { logger: { logQuery } }),
    puzzleSource: createPuzzleSource(phone),
    clock: { now: () => phone.now() },
    permissions: {
      check: () => bridge("check", () => ({ ...phone.state.permissions })),
      openSettings: (permission) =>
        bridge("openSettings", () => phone.open(permission)),
    },
    installedApps: {
      list: () => bridge("list", () => phone.installedApps(), "listing"),
      launch: (packageName) =>
        bridge(
          "launch",
          () => {
            if (phone.state.uninstalled.includes(packageName)) {
              throw new Error(`${packageName} is not installed`);
            }
            phone.open(packageName);
          },
          "launch",
        ),
    },
    lock: {
      publishPlan: (plan) =>
        bridge("publishPlan", () => phone.update({ plan }), "publish"),
      takeRequest: () =>
        bridge("takeRequest", () => {
          const { request } = phone.state;
          if (request) phone.update({ request: null });
          return request;
        }),
      onRequest: requests.add,
      goHome: () => bridge("goHome", () => phone.goHome()),
    },
    device: {
      isForeground: () => phone.state.front === ROOKGATE,
      onForegroundChange: foreground.add,
      onBack: back.add,
      vibrate: (haptic) => void phone.haptics.push(haptic),
    },
  };
  return { id, services, foreground, requests, back };
}
