import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { queryAtom } from "../../../atoms/storedAtoms";
import { Page } from "../../../components/Page";
import { Section } from "../../../components/Section";
import { SpreadRow } from "../../../components/SpreadRow";
import { StateMessage } from "../../../components/StateMessage";
import { useToday } from "../../../hooks/useClock";
import { ATTEMPT_ENDINGS } from "../../../models/Attempt";
import { ExtraPuzzlesButton } from "../../puzzle/components/ExtraPuzzlesButton";
import { Figure } from "../components/Figure";
import { RecentDays } from "../components/RecentDays";
import { readStats } from "../services/readStats";

/** Mounted only while in view, so that other tabs' writes do not recount it. */
export function StatsScreen() {
  return useIsFocused() ? <Stats /> : null;
}

function Stats() {
  const { t } = useTranslation();
  const today = useToday();
  const { totals, solveRate, streaks, unlocks, recentDays } = useAtomValue(
    useMemo(() => queryAtom((db) => readStats(db, today)), [today]),
  );

  const counts = [
    ...Object.values(totals),
    ...unlocks.map(({ count }) => count),
  ];
  if (counts.every((count) => count === 0)) {
    return (
      <StateMessage icon="chart-box-outline" title={t("stats.empty")}>
        <ExtraPuzzlesButton testID="stats-first-puzzle" />
      </StateMessage>
    );
  }

  return (
    <Page>
      <Section>
        <SpreadRow>
          {ATTEMPT_ENDINGS.map((ending) => (
            <Figure
              key={ending}
              label={t(`stats.total.${ending}`)}
              value={totals[ending]}
              testID={`stat-${ending}`}
            />
          ))}
        </SpreadRow>
        <Divider />
        <SpreadRow>
          <Figure
            label={t("stats.solveRate")}
            value={
              solveRate === null
                ? t("stats.none")
                : t("stats.percent", { value: solveRate })
            }
            testID="stat-rate"
          />
          {(["current", "best"] as const).map((streak) => (
            <Figure
              key={streak}
              label={t(`stats.${streak}Streak`)}
              value={t("stats.days", { count: streaks[streak] })}
              testID={`stat-streak-${streak}`}
            />
          ))}
        </SpreadRow>
      </Section>
      <Section title={t("stats.unlocks")}>
        <SpreadRow>
          {unlocks.map(({ kind, count }) => (
            <Figure
              key={kind}
              label={t(`unlock.kind.${kind}`)}
              value={count}
              testID={`stat-unlocks-${kind}`}
            />
          ))}
        </SpreadRow>
      </Section>
      <Section title={t("stats.recent")}>
        <RecentDays days={recentDays} />
      </Section>
    </Page>
  );
}
