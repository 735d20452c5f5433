import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

import sirv from "sirv";
import which from "which";

import { runExpo } from "./expo";

const CHROMIUM_NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

export function findChromium(): string {
  const names = process.env.CHROMIUM ? [process.env.CHROMIUM] : CHROMIUM_NAMES;
  const path = names
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!path) throw new Error("Put Chromium on PATH, or set CHROMIUM to it.");
  return path;
}

export async function listenOnLoopback(handle: RequestListener) {
  const server = createServer(handle).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

/** Builds the development phone for production and serves it. */
export function serveProductionBuild(name: string) {
  runExpo("dev", [
    "export",
    "--platform",
    "web",
    "--output-dir",
    `dist/${name}`,
  ]);
  return listenOnLoopback(sirv(`dev/dist/${name}`));
}
