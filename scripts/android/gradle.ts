import { existsSync } from "node:fs";
import path from "node:path";

import { main } from "../../package.json";
import { captures, readSource } from "./project";

const APP_SCRIPT = "android/app/build.gradle";

/** Gradle's paths into the npm project exist, and both builds share an entry. */
export function checkGradle(): string[] {
  const problems = ["android/settings.gradle", APP_SCRIPT].flatMap((script) =>
    captures(readSource(script).text, /"(\.\.\/[^"]+)"/g)
      .filter((target) => !existsSync(path.join(path.dirname(script), target)))
      .map((target) => `${script} names ${target}, which does not exist`),
  );
  // A debug build asks Metro for package.json's main.
  if (
    !readSource(APP_SCRIPT).text.includes(`entryFile = file("../../${main}")`)
  ) {
    problems.push(`Debug builds load ${main}, but release builds do not`);
  }
  return problems;
}
