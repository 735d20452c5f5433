import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";

import { useAppTheme } from "../../../app/theme";
import { useAction } from "../../../hooks/useAction";
import { useSecondsUntil } from "../../../hooks/useClock";
import { refreshLocks } from "../../unlock/services/lockChanges";
import { formatCountdown } from "../logic/countdown";

interface TimeLeftProps {
  expiresAt: number;
}

/** The only part of Home that renders each second. */
export function TimeLeft({ expiresAt }: TimeLeftProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const seconds = useSecondsUntil(expiresAt, useAction(refreshLocks));

  return (
    <Text
      variant="labelLarge"
      style={[styles.digits, { color: colors.primary }]}
      testID="time-left"
    >
      {t("home.timeLeft", { time: formatCountdown(seconds) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ["tabular-nums"] },
});
