import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, statSync } from "node:fs";

import { runExpo } from "./expo";

const FOLDER = "build/android";
const BUNDLE = `${FOLDER}/index.android.js`;
const BYTECODE = `${FOLDER}/index.android.hbc`;
const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === "darwin" ? "osx" : "linux64"}-bin/hermesc`;

/** Bundles and compiles the phone's JavaScript as Gradle's release build does. */
export function buildAndroidBundle() {
  mkdirSync(FOLDER, { recursive: true });
  runExpo(".", [
    "export:embed",
    ...["--platform", "android"],
    ...["--dev", "false"],
    ...["--minify", "false"],
    ...["--bundle-output", BUNDLE],
    ...["--sourcemap-output", `${BUNDLE}.map`],
  ]);
  execFileSync(HERMESC, [
    "-w",
    "-O",
    "-output-source-map",
    "-emit-binary",
    "-out",
    BYTECODE,
    BUNDLE,
  ]);

  const { sources } = JSON.parse(readFileSync(`${BUNDLE}.map`, "utf8")) as {
    sources: string[];
  };
  return { sources, bytecodeBytes: statSync(BYTECODE).size };
}
