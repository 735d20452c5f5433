import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProgressBar, Text } from "react-native-paper";

import { useAppTheme } from "../../../app/theme";
import { cachedCountAtom, providerWaitAtom } from "../../../atoms/storedAtoms";
import { ActionButton } from "../../../components/ActionButton";
import { QuietText } from "../../../components/QuietText";
import { Section } from "../../../components/Section";
import { useAction } from "../../../hooks/useAction";
import { useSecondsUntil } from "../../../hooks/useClock";
import { CACHE_SIZE } from "../../../models/Puzzle";
import {
  refillingAtom,
  refillProblemAtom,
} from "../../puzzle/atoms/puzzleAtoms";
import { refillCache } from "../../puzzle/services/puzzleSupply";

function useRefillReport(): string {
  const { t } = useTranslation();
  const refilling = useAtomValue(refillingAtom);
  const problem = useAtomValue(refillProblemAtom);
  const seconds = useSecondsUntil(useAtomValue(providerWaitAtom));

  if (refilling) return t("settings.cache.refilling");
  if (problem === "busy" && seconds === 0) return t("settings.cache.waitOver");
  return t(`settings.cache.${problem ?? "full"}`, { seconds });
}

export function CacheSection() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const cached = useAtomValue(cachedCountAtom);
  const refilling = useAtomValue(refillingAtom);
  const refill = useAction(refillCache);
  const report = useRefillReport();
  const count = t("settings.cache.count", { cached, size: CACHE_SIZE });

  return (
    <Section title={t("settings.cache.title")}>
      <Text variant="bodyLarge" testID="cache-count">
        {count}
      </Text>
      <View aria-hidden>
        <ProgressBar progress={cached / CACHE_SIZE} color={colors.secondary} />
      </View>
      <QuietText testID="cache-report">{report}</QuietText>
      <ActionButton
        mode="contained-tonal"
        label={t("settings.cache.refill")}
        loading={refilling}
        onPress={refill}
        testID="cache-refill"
      />
    </Section>
  );
}
