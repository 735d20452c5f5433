import { checkAutolinking, readLinking } from "./autolinking";
import { checkBridge } from "./bridge";
import { checkClasses } from "./classes";
import { generateSpecs } from "./codegen";
import { checkGradle } from "./gradle";
import { checkManifest } from "./manifest";
import { readKotlin } from "./project";
import { checkResources } from "./resources";

/** Finds what it can of a broken Android build without the Android SDK. */
async function checkAndroid() {
  const specs = generateSpecs();
  const kotlin = readKotlin();
  const linking = readLinking();
  const results = Object.entries({
    bridge: checkBridge(specs, kotlin),
    classes: checkClasses(specs, kotlin),
    resources: await checkResources(kotlin),
    autolinking: checkAutolinking(linking),
    manifest: checkManifest(linking),
    gradle: checkGradle(),
  });

  for (const [name, problems] of results) {
    console.log(`${problems.length > 0 ? "FAILED" : "ok"} ${name}`);
    for (const problem of problems) console.log(`  ${problem}`);
  }
  const failed = results.filter(([, problems]) => problems.length > 0).length;
  console.log(`${results.length - failed} passed, ${failed} failed`);
  if (failed > 0) process.exitCode = 1;
}

void checkAndroid();
