import { format } from "date-fns/format";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { QuietText } from "../../../components/QuietText";
import type { DayCount } from "../services/readStats";

interface RecentDaysProps {
  /** Today first. */
  days: DayCount[];
}

export function RecentDays({ days }: RecentDaysProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const most = Math.max(1, ...days.map(({ solved }) => solved));

  return days.map(({ day, solved }, daysAgo) => {
    const name = daysAgo === 0 ? t("stats.today") : format(day, "EEE d MMM");
    return (
      <View
        key={day}
        accessible
        role="group"
        aria-label={t("stats.dayLabel", { day: name, solved })}
        style={styles.row}
        testID={`day-${daysAgo}`}
      >
        <QuietText style={styles.day}>{name}</QuietText>
        <View
          style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
        >
          <View
            style={{ flex: solved / most, backgroundColor: colors.secondary }}
          />
        </View>
        <Text variant="labelLarge" style={styles.count}>
          {solved}
        </Text>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  day: { flex: 3 },
  track: {
    flex: 5,
    flexDirection: "row",
    height: 8,
    borderRadius: 2,
    overflow: "hidden",
  },
  count: { minWidth: "12%", textAlign: "right", fontVariant: ["tabular-nums"] },
});
