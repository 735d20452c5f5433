import type { InstalledApp } from "../../../models/App";

export interface ListedApp extends InstalledApp {
  searchKey: string;
  /** Another app has the same label, so the package name tells them apart. */
  hasNamesake: boolean;
}

// Accents, Hebrew and Arabic vowel marks, and invisible formatting.
const IGNORED =
  /[\u0300-\u036f\u0591-\u05c7\u064b-\u0655]|[\u00ad\u200b-\u200f\u202a-\u202e]/g;

// Letters and marks that Unicode does not split into a base and an accent.
const PLAIN_FORMS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "’": "'",
  "‘": "'",
};
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");

function toSearchKey(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED, "")
    .replace(UNSPLIT, (letter) => PLAIN_FORMS[letter] ?? letter)
    .replace(/\s+/g, " ")
    .trim();
}

/** Ordered by label alone, so that a row stays put when it is toggled. */
export function indexApps(apps: InstalledApp[]): ListedApp[] {
  const labelCounts = new Map<string, number>();
  for (const { label } of apps) {
    labelCounts.set(label, (labelCounts.get(label) ?? 0) + 1);
  }
  const sortKey = (app: ListedApp) => `${app.searchKey}\0${app.packageName}`;
  return apps
    .map((app) => ({
      ...app,
      searchKey: toSearchKey(app.label),
      hasNamesake: labelCounts.get(app.label) !== 1,
    }))
    .sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
}

export function searchApps(apps: ListedApp[], query: string): ListedApp[] {
  const key = toSearchKey(query);
  return apps.filter(({ searchKey }) => searchKey.includes(key));
}
