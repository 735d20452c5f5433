import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { corner } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { providerWaitAtom } from "../../../atoms/storedAtoms";
import { ActionButton } from "../../../components/ActionButton";
import { StateMessage } from "../../../components/StateMessage";
import { useAction } from "../../../hooks/useAction";
import { useSecondsUntil } from "../../../hooks/useClock";
import type { NamedApp } from "../../../models/App";
import { refillingAtom, refillProblemAtom } from "../atoms/puzzleAtoms";
import { refillCache } from "../services/puzzleSupply";

interface WaitingCardProps {
  app: NamedApp | null;
}

/** Lies on the bare board while there is no puzzle to put on it. */
export function WaitingCard({ app }: WaitingCardProps) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface }]}
      testID="puzzle-waiting"
    >
      <WaitingMessage app={app} />
    </View>
  );
}

function WaitingMessage({ app }: WaitingCardProps) {
  const { t } = useTranslation();
  const refilling = useAtomValue(refillingAtom);
  const problem = useAtomValue(refillProblemAtom);
  const refill = useAction(refillCache);

  if (refilling || !problem) {
    return <StateMessage title={t("puzzle.waiting.loading")} />;
  }
  if (problem === "busy") return <BusyCountdown onOver={refill} />;

  const staysLocked = app
    ? t("puzzle.waiting.staysLocked", { app: app.label })
    : undefined;
  return (
    <StateMessage
      icon={problem === "offline" ? "wifi-off" : "cloud-question"}
      title={t(`puzzle.waiting.${problem}`)}
      detail={
        problem === "offline" ? staysLocked : t("puzzle.waiting.unusableDetail")
      }
    >
      <ActionButton
        mode="contained"
        label={t("common.retry")}
        onPress={refill}
        testID="puzzle-retry"
      />
    </StateMessage>
  );
}

function BusyCountdown({ onOver }: { onOver: () => void }) {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(useAtomValue(providerWaitAtom));

  useEffect(() => {
    if (seconds === 0) onOver();
  }, [seconds, onOver]);

  return (
    <StateMessage
      icon="timer-sand"
      title={t("puzzle.waiting.busy")}
      detail={t("puzzle.waiting.busyDetail", { seconds })}
    />
  );
}

const styles = StyleSheet.create({
  card: { position: "absolute", inset: "6.25%", borderRadius: corner.card },
});
