import path from "node:path";

import { XML } from "expo/config-plugins";

import {
  captures,
  MAIN_FOLDER,
  MANIFEST_PATH,
  readSource,
  readSources,
  type SourceFile,
} from "./project";

/** As `type/name`. */
function definedBy(file: SourceFile): string[] {
  const folder = path.basename(path.dirname(file.path)).replace("-anydpi", "");
  // What only a folder such as values-night defines is missing on other phones.
  if (folder.includes("-")) return [];
  if (folder === "values")
    return captures(file.text, /<(\w+) name="([\w.]+)"/g, "/");
  return [
    `${folder}/${path.parse(file.path).name}`,
    ...captures(file.text, /@\+(id\/\w+)/g),
  ];
}

async function syntaxErrors(file: SourceFile): Promise<string[]> {
  try {
    await XML.parseXMLAsync(file.text);
    return [];
  } catch (error) {
    return [`${file.path} is not well formed: ${String(error)}`];
  }
}

/** The XML is well formed, and every resource that is named also exists. */
export async function checkResources(kotlin: SourceFile[]): Promise<string[]> {
  const resources = readSources(`${MAIN_FOLDER}/res`, ".xml");
  const defined = resources.flatMap(definedBy);
  const missing = (file: SourceFile, reference: RegExp) =>
    captures(file.text, reference, "/")
      .filter((name) => !defined.includes(name))
      .map((name) => `${file.path} names @${name}, which does not exist`);

  const xml = [readSource(MANIFEST_PATH), ...resources];
  return [
    ...(await Promise.all(xml.map(syntaxErrors))).flat(),
    ...xml.flatMap((file) => missing(file, /@(\w+)\/([\w.]+)/g)),
    ...kotlin.flatMap((file) => missing(file, /(?<![\w.])R\.(\w+)\.(\w+)/g)),
  ];
}
