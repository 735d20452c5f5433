import { existsSync } from "node:fs";

import type { Linking } from "./autolinking";
import { captures, MANIFEST_PATH, readSource } from "./project";

const REQUIRED_ATTRIBUTES = [
  'android:allowBackup="false"',
  'android:dataExtractionRules="@xml/data_extraction_rules"',
  'android:supportsRtl="false"',
  'android:usesCleartextTraffic="${usesCleartextTraffic}"',
];

const ALLOWED_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_SPECIAL_USE",
  "INTERNET",
  "PACKAGE_USAGE_STATS",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "SYSTEM_ALERT_WINDOW",
  "VIBRATE",
].map((name) => `android.permission.${name}`);

const PERMISSION = /<uses-permission\s[^>]*?android:name="([^"]+)"/g;
const REMOVED = /android:name="([^"]+)"\s+tools:node="remove"/g;
const EXPORTED =
  /<(?=[^>]*android:exported="true")[^>]*?android:name="([^"]+)"/g;

/** With its libraries' manifests, the app asks for and exposes nothing more. */
export function checkManifest({ libraries }: Linking): string[] {
  const app = readSource(MANIFEST_PATH);
  const accepted = [...ALLOWED_PERMISSIONS, ...captures(app.text, REMOVED)];
  const libraryManifests = libraries
    .map(({ sourceDir }) => `${sourceDir}/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map(readSource);

  return [
    ...REQUIRED_ATTRIBUTES.filter((text) => !app.text.includes(text)).map(
      (text) => `${app.path} lacks ${text}`,
    ),
    ...[app, ...libraryManifests].flatMap(({ path, text }) => [
      ...captures(text, PERMISSION)
        .filter((name) => !accepted.includes(name))
        .map((name) => `${path} asks for ${name}`),
      ...captures(text, EXPORTED)
        .filter((name) => name !== ".MainActivity")
        .map((name) => `${path} exports ${name}`),
    ]),
  ];
}
