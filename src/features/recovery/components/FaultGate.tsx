import { useAtomValue } from "jotai";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { faultsAtom, retryFaults } from "../../../atoms/troubleAtoms";
import { useAction } from "../../../hooks/useAction";
import { RecoveryScreen } from "../screens/RecoveryScreen";

/** Covers the app without unmounting it, so that Retry resumes in place. */
export function FaultGate({ children }: PropsWithChildren) {
  const [fault] = useAtomValue(faultsAtom);
  const retry = useAction(retryFaults);
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={fault !== undefined}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
      {fault && <RecoveryScreen error={fault.error} onRetry={retry} />}
    </>
  );
}
