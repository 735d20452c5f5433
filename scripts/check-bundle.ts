import assert from "node:assert/strict";

import { buildAndroidBundle } from "./androidBundle";

const sources = buildAndroidBundle().sources.map((source) =>
  source.replace(process.cwd(), ""),
);

assert.ok(
  sources.includes("/src/core/platform/android/index.ts"),
  "The bundle lacks the Android services",
);
assert.deepEqual(
  sources.filter((source) =>
    /^\/(dev|scripts|__tests__|node_modules\/sql\.js)\//.test(source),
  ),
  [],
  "Stand-ins reached the Android bundle",
);
console.log(`The Android bundle has ${sources.length} modules, none from dev/`);
