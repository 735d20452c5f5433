import initSqlJs from "sql.js";
import sqliteUrl from "sql.js/dist/sql-wasm-browser.wasm";

import { loadSaved, saveOnChange } from "./browserStorage";
import { MADE_UP_APPS, makeManyApps } from "./fixtures/apps";
import { applyFontScale } from "./shell/fontScale";
import { Workbench } from "./shell/Workbench";
import { Phone } from "./standIns/phone";
import { startLocked } from "./standIns/startLocked";

declare global {
  interface Window {
    phone: Phone;
  }
}

async function download(url: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(url)).arrayBuffer());
}

/** Chromium takes a quick drag for a fling, and swallows the tap after it. */
function preventFling(event: TouchEvent): void {
  const target = event.target as Element;
  if (target.closest('[style*="touch-action: none"]')) event.preventDefault();
}

export async function bootWorkbench() {
  const query = new URLSearchParams(location.search);
  const databaseUrl = query.get("database");
  const saves = !databaseUrl && query.get("save") !== "no";
  const saved = saves ? loadSaved() : null;
  const { Database } = await initSqlJs({ locateFile: () => sqliteUrl });

  const phone = new Phone({
    sqlite: new Database(
      databaseUrl ? await download(databaseUrl) : saved?.database,
    ),
    apps: [...MADE_UP_APPS, ...makeManyApps(Number(query.get("apps")))],
    state: saved?.state,
    lichessUrl: query.get("lichess") ?? undefined,
  });
  if (!saved && query.get("start") === "locked") await startLocked(phone);
  if (saves) saveOnChange(phone);
  phone.startProcess();

  if (query.has("fontScale")) applyFontScale(Number(query.get("fontScale")));
  document.addEventListener("touchmove", preventFling, { passive: false });
  window.phone = phone;
  return function DevelopmentPhone() {
    return <Workbench phone={phone} framed={query.get("frame") !== "none"} />;
  };
}
