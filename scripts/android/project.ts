import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

export const APP_PACKAGE = "app.rookgate";
export const MAIN_FOLDER = "android/app/src/main";
export const MANIFEST_PATH = `${MAIN_FOLDER}/AndroidManifest.xml`;

export interface SourceFile {
  path: string;
  text: string;
}

export function readSource(file: string): SourceFile {
  return { path: file, text: readFileSync(file, "utf8") };
}

export function readSources(folder: string, extension: string): SourceFile[] {
  return readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(extension))
    .map((file) => readSource(path.join(folder, file)));
}

/** The app's Kotlin, less its strings and comments. */
export function readKotlin(): SourceFile[] {
  const stringOrComment = /"(?:\\.|[^"\\])*"|\/\/.*|\/\*[\s\S]*?\*\//g;
  return readSources(`${MAIN_FOLDER}/java`, ".kt").map((file) => ({
    ...file,
    text: file.text.replace(stringOrComment, ""),
  }));
}

/** Each distinct match, as its groups joined by the separator. */
export function captures(text: string, pattern: RegExp, separator = "") {
  const matches = [...text.matchAll(pattern)];
  return [...new Set(matches.map((match) => match.slice(1).join(separator)))];
}
