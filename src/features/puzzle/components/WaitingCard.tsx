import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { corner } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { providerWaitAtom } from "../../../atoms/storedAtoms";
import { StateMessage } from "../../../components/StateMessage";
import { useAction } from "../../../hooks/useAction";
import { useSecondsUntil } from "../../../hooks/useClock";
import type { NamedApp } from "../../../models/App";
import { waitReasonAtom } from "../atoms/puzzleAtoms";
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
  const problem = useAtomValue(waitReasonAtom);

  if (problem === "loading") {
    return <StateMessage title={t("puzzle.waiting.loading")} />;
  }
  if (problem === "busy") return <BusyCountdown />;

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
    />
  );
}

function BusyCountdown() {
  const { t } = useTranslation();
  const refill = useAction(refillCache);
  const seconds = useSecondsUntil(useAtomValue(providerWaitAtom), refill);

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
