import { registerRootComponent } from "expo";

import { App } from "./src/app/App";
import { createAndroidServices } from "./src/core/platform/android";

const services = createAndroidServices();

registerRootComponent(() => <App services={services} />);
