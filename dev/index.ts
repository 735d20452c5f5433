import "./shell/shell.css";

import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUrl from "canvaskit-wasm/bin/full/canvaskit.wasm";
import { registerRootComponent } from "expo";

async function start(): Promise<void> {
  // Skia's module reads CanvasKit as it loads, so the app is imported after it.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const { bootWorkbench } = await import("./boot");
  registerRootComponent(await bootWorkbench());
}

void start();
