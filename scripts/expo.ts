import { execFileSync } from "node:child_process";

/** Runs Expo's command line without its account checks and telemetry. */
export function runExpo(...args: string[]): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      // One bundle: a lazily built part can reload the page while it is in use.
      EXPO_NO_METRO_LAZY: "1",
    },
  });
}
