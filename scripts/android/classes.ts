import { existsSync } from "node:fs";

import {
  APP_PACKAGE,
  captures,
  MANIFEST_PATH,
  readSource,
  type SourceFile,
} from "./project";

const MADE_BY_GRADLE = [
  `${APP_PACKAGE}.BuildConfig`,
  `${APP_PACKAGE}.R`,
  "com.facebook.react.PackageList",
  "com.facebook.react.ReactNativeApplicationEntryPoint",
];

const LIBRARY_SOURCES = [
  "node_modules/react-native/ReactAndroid/src/main/java",
  "node_modules/expo/android/src/main/java",
];

const HAS_SOURCE_HERE = /^(app\.rookgate|com\.facebook\.react|expo)\./;

const NEEDS_NO_IMPORT =
  /^(T|Any|Boolean|Class|Double|Int|Long|Regex|Runnable|String|Suppress|Synchronized|System|Unit|Volatile|(Mutable)?(List|Map|Set)|(Illegal(Argument|State))?Exception)$/;

const TOP_LEVEL_DECLARATION =
  /^(?:\w+ )*(?:class|interface|object|fun|val) (?:<\w+> )?(?:\w+\.)?(\w+)/gm;

/** Capitalised, but neither a member nor a constant. */
const CLASS_NAME = /(?<![\w.])([A-Z](?:\w*[a-z]\w*)?)\b/g;

function packageOf({ text }: SourceFile): string {
  return captures(text, /^package ([\w.]+)/gm).join();
}

function isInLibrary(name: string): boolean {
  const file = name.replaceAll(".", "/");
  return LIBRARY_SOURCES.some(
    (folder) =>
      existsSync(`${folder}/${file}.kt`) ||
      existsSync(`${folder}/${file}.java`),
  );
}

/** The full names of all that a Kotlin file takes from other files. */
function namesUsedBy(file: SourceFile): string[] {
  const imports = captures(file.text, /^import ([\w.]+)/gm);
  const inScope = [
    ...imports.map((name) => name.split(".").at(-1)),
    ...captures(file.text, /(?:class|interface|object) (\w+)/g),
  ];
  const neighbours = captures(file.text, CLASS_NAME)
    .filter((name) => !inScope.includes(name) && !NEEDS_NO_IMPORT.test(name))
    .map((name) => `${packageOf(file)}.${name}`);
  return [...imports, ...neighbours];
}

function componentsOf(manifest: SourceFile): string[] {
  return captures(
    manifest.text,
    /<(?:application|activity|service|receiver|provider)\s[^>]*?android:name="([^"]+)"/g,
  ).map((name) => name.replace(/^\.|^(?=\w+$)/, `${APP_PACKAGE}.`));
}

/** Every class of the app, React Native or Expo that is named also exists. */
export function checkClasses(
  specs: SourceFile[],
  kotlin: SourceFile[],
): string[] {
  const declared = [...specs, ...kotlin]
    .flatMap((file) =>
      captures(file.text, TOP_LEVEL_DECLARATION).map(
        (name) => `${packageOf(file)}.${name}`,
      ),
    )
    .concat(MADE_BY_GRADLE);
  const missing = (file: SourceFile, names: string[]) =>
    names
      .filter((name) => HAS_SOURCE_HERE.test(name))
      .filter((name) => !declared.includes(name) && !isInLibrary(name))
      .map((name) => `${file.path} names ${name}, which does not exist`);

  const manifest = readSource(MANIFEST_PATH);
  return [
    ...missing(manifest, componentsOf(manifest)),
    ...kotlin.flatMap((file) => missing(file, namesUsedBy(file))),
  ];
}
