import { Provider } from "jotai";
import { useEffect, useState } from "react";
import { ErrorBoundary, useErrorBoundary } from "react-error-boundary";

import type { Services } from "../core/platform/types";
import { FaultGate } from "../features/recovery/components/FaultGate";
import { RecoveryScreen } from "../features/recovery/screens/RecoveryScreen";
import { RootStack } from "../navigation/RootStack";
import { type Runtime, startRuntime } from "./runtime";
import { UiProviders } from "./UiProviders";

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  return (
    <UiProviders>
      <ErrorBoundary
        fallbackRender={({ error, resetErrorBoundary }) => (
          <RecoveryScreen error={error} onRetry={resetErrorBoundary} />
        )}
      >
        <RunningApp services={services} />
      </ErrorBoundary>
    </UiProviders>
  );
}

function RunningApp({ services }: AppProps) {
  const [runtime, setRuntime] = useState<Runtime>();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const starting = startRuntime(services).catch(showBoundary);
    void starting.then((started) => started && setRuntime(started));
    return () => void starting.then((started) => started?.stop());
  }, [services, showBoundary]);

  if (!runtime) return null;
  return (
    <Provider store={runtime.store}>
      <FaultGate>
        <RootStack />
      </FaultGate>
    </Provider>
  );
}
