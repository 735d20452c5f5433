import { useAtomValue } from "jotai";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { servicesAtom } from "../../../atoms/deviceAtoms";
import { faultsAtom, retryFaults } from "../../../atoms/troubleAtoms";
import { dialogOpenAtom } from "../../../components/ConfirmDialog";
import { useAction } from "../../../hooks/useAction";
import { useBackPress } from "../../../hooks/useBackPress";
import { RecoveryScreen } from "../screens/RecoveryScreen";

/** Covers the app without unmounting it, so that Retry resumes in place. */
export function FaultGate({ children }: PropsWithChildren) {
  const [fault] = useAtomValue(faultsAtom);
  const retry = useAction(retryFaults);
  const dialogOpen = useAtomValue(dialogOpenAtom);
  const { lock } = useAtomValue(servicesAtom);
  useBackPress(() => void lock.goHome(), fault !== undefined);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={fault !== undefined || dialogOpen}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
      {fault && <RecoveryScreen error={fault.error} onRetry={retry} />}
    </>
  );
}
