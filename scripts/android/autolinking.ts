import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";

import { dependencies } from "../../package.json";
import { APP_PACKAGE } from "./project";

interface ReactNativeConfig {
  dependencies: Record<
    string,
    { platforms: { android: { sourceDir: string } } }
  >;
  project: { android?: { packageName?: string } };
}

interface ExpoConfig {
  modules: { packageName: string; projects: { sourceDir: string }[] }[];
}

export interface Linking {
  appPackage: string | undefined;
  libraries: { name: string; sourceDir: string }[];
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

/** Runs the two commands that Gradle's settings run. */
export function readLinking(): Linking {
  const reactNative = autolink<ReactNativeConfig>("react-native-config");
  const expo = autolink<ExpoConfig>("resolve");
  return {
    appPackage: reactNative.project.android?.packageName,
    libraries: [
      ...Object.entries(reactNative.dependencies).map(([name, library]) => ({
        name,
        sourceDir: library.platforms.android.sourceDir,
      })),
      ...expo.modules.flatMap(({ packageName, projects }) =>
        projects.map(({ sourceDir }) => ({ name: packageName, sourceDir })),
      ),
    ],
  };
}

/** Every dependency with an Android project is linked into the build. */
export function checkAutolinking({ appPackage, libraries }: Linking): string[] {
  if (appPackage !== APP_PACKAGE) {
    return [`Autolinking does not find the package ${APP_PACKAGE}`];
  }
  return Object.keys(dependencies)
    .filter((name) => existsSync(`node_modules/${name}/android/src`))
    .filter((name) => !libraries.some((library) => library.name === name))
    .map((name) => `${name} is not autolinked`);
}
