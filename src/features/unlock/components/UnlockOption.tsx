import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { startOfMinute } from "date-fns/startOfMinute";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { corner, spacing, TOUCH_TARGET } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { settingsAtom } from "../../../atoms/storedAtoms";
import { QuietText } from "../../../components/QuietText";
import { RadioMark } from "../../../components/RadioMark";
import { useClock } from "../../../hooks/useClock";
import type { GrantKind } from "../../../models/UnlockGrant";
import { grantTerms } from "../logic/grantRules";

interface UnlockOptionProps {
  kind: GrantKind;
  selected: boolean;
  /** Side by side with the others, where there is no room for rows. */
  asTile: boolean;
  onSelect: (kind: GrantKind) => void;
}

function useEndText(kind: GrantKind, breakMinutes: number): string {
  const { t } = useTranslation();
  const now = useClock((time) => startOfMinute(time).getTime());
  const { expiresAt } = grantTerms(kind, now, breakMinutes);
  if (expiresAt === null) return t("unlock.until.relock");

  const time = format(expiresAt, "HH:mm");
  const days = differenceInCalendarDays(expiresAt, now);
  if (days === 0) return t("unlock.until.today", { time });
  if (days === 1) return t("unlock.until.tomorrow", { time });
  // When the clocks go forward, 24 hours can reach past tomorrow.
  return t("unlock.until.later", { day: format(expiresAt, "EEEE"), time });
}

export function UnlockOption({
  kind,
  selected,
  asTile,
  onSelect,
}: UnlockOptionProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const minutes = useAtomValue(settingsAtom).breakMinutes;
  const name = t(`unlock.option.${kind}`, { minutes });
  const end = useEndText(kind, minutes);
  const tint = selected
    ? { borderColor: colors.primary, backgroundColor: colors.primaryContainer }
    : { borderColor: colors.outlineVariant };

  return (
    <TouchableRipple
      borderless
      role="radio"
      aria-checked={selected}
      aria-label={`${name}, ${end}`}
      onPress={() => onSelect(kind)}
      style={[styles.option, asTile ? styles.tile : styles.row, tint]}
      testID={`unlock-${kind}`}
    >
      <>
        <RadioMark selected={selected} size={asTile ? 16 : 24} />
        <View style={asTile ? styles.tileText : styles.rowText}>
          <Text variant={asTile ? "labelMedium" : "titleMedium"}>{name}</Text>
          <QuietText
            variant={asTile ? "bodySmall" : "bodyMedium"}
            style={styles.end}
          >
            {end}
          </QuietText>
        </View>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  option: { alignItems: "center", borderWidth: 1, borderRadius: corner.card },
  row: {
    flexDirection: "row",
    gap: spacing.md,
    minHeight: TOUCH_TARGET + spacing.xs,
    paddingHorizontal: spacing.md,
  },
  rowText: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  tile: { flex: 1, padding: spacing.xs },
  tileText: { alignItems: "center" },
  end: { textAlign: "center" },
});
