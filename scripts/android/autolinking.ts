import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";

import { dependencies } from "../../package.json";
import { APP_PACKAGE } from "./project";

interface ReactNativeConfig {
  dependencies: object;
  project: { android?: { packageName?: string } };
}

function autolink<Result>(command: string): Result {
  const output = execFileSync(
    process.execPath,
    [
      "node_modules/expo/bin/autolinking",
      command,
      "--platform=android",
      "--json",
    ],
    { encoding: "utf8" },
  );
  return JSON.parse(output) as Result;
}

/** Every dependency with an Android project is linked into the build. */
export function checkAutolinking(): string[] {
  const libraries = autolink<ReactNativeConfig>("react-native-config");
  if (libraries.project.android?.packageName !== APP_PACKAGE) {
    return [`Autolinking does not find the package ${APP_PACKAGE}`];
  }
  const expo = autolink<{ modules: { packageName: string }[] }>("resolve");
  const linked = [
    ...Object.keys(libraries.dependencies),
    ...expo.modules.map(({ packageName }) => packageName),
  ];
  return Object.keys(dependencies)
    .filter((name) => existsSync(`node_modules/${name}/android/src`))
    .filter((name) => !linked.includes(name))
    .map((name) => `${name} is not autolinked`);
}
