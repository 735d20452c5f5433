import type { Phone } from "./standIns/phone";
import type { PhoneState } from "./standIns/phoneState";

const KEY = "rookgate-development-phone";
const SAVE_DELAY_MS = 500;

let erased = false;

export function loadSaved() {
  const text = localStorage.getItem(KEY);
  if (!text) return null;
  const saved = JSON.parse(text) as { state: PhoneState; database: string };
  return {
    state: saved.state,
    database: Uint8Array.from(atob(saved.database), (byte) =>
      byte.charCodeAt(0),
    ),
  };
}

export function saveOnChange(phone: Phone): void {
  const save = () => {
    if (erased) return;
    const bytes = Array.from(phone.sqlite.export(), (byte) =>
      String.fromCharCode(byte),
    );
    const database = btoa(bytes.join(""));
    localStorage.setItem(KEY, JSON.stringify({ state: phone.state, database }));
  };

  let timer: ReturnType<typeof setTimeout> | undefined;
  const saveSoon = () => {
    clearTimeout(timer);
    timer = setTimeout(save, SAVE_DELAY_MS);
  };
  phone.changes.add(saveSoon);
  phone.calls.add(saveSoon);
  window.addEventListener("pagehide", save);
}

export function erase(): void {
  erased = true;
  localStorage.removeItem(KEY);
  const url = new URL(location.href);
  url.searchParams.delete("start");
  location.replace(url);
}
