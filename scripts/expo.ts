import { execFileSync } from "node:child_process";

const SETTINGS = {
  // No account checks, telemetry or announcements on the local network.
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_BONJOUR: "0",
  // One bundle, so that nothing more is built while the page is in use.
  EXPO_NO_METRO_LAZY: "1",
};

/** "." is the phone's project, and "dev" the development phone's. */
export function runExpo(project: "." | "dev", args: string[]): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: project,
    stdio: "inherit",
    env: { ...process.env, ...SETTINGS },
  });
}
