import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { codegenConfig } from "../../package.json";
import { readSources, type SourceFile } from "./project";

/** Runs the two commands that React Native's Gradle plugin runs. */
export function generateSpecs(): SourceFile[] {
  const folder = mkdtempSync(path.join(tmpdir(), "rookgate-codegen-"));
  const schema = path.join(folder, "schema.json");
  try {
    execFileSync(process.execPath, [
      "node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js",
      ...["--platform", "android"],
      schema,
      codegenConfig.jsSrcsDir,
    ]);
    execFileSync(process.execPath, [
      "node_modules/react-native/scripts/generate-specs-cli.js",
      ...["--platform", "android"],
      ...["--schemaPath", schema],
      ...["--outputDir", folder],
      ...["--libraryName", codegenConfig.name],
      ...["--javaPackageName", codegenConfig.android.javaPackageName],
    ]);
    return readSources(path.join(folder, "java"), ".java");
  } finally {
    rmSync(folder, { recursive: true });
  }
}
