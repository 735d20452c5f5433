import { useAtomValue } from "jotai";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { queryAtom } from "../../../atoms/storedAtoms";
import { Section } from "../../../components/Section";
import { SpreadRow } from "../../../components/SpreadRow";
import { useToday } from "../../../hooks/useClock";
import { ExtraPuzzlesButton } from "../../puzzle/components/ExtraPuzzlesButton";
import { Figure } from "../../stats/components/Figure";
import { readDay } from "../../stats/services/readStats";

export function TodayCard() {
  const { t } = useTranslation();
  const today = useToday();
  const { solved } = useAtomValue(
    useMemo(() => queryAtom((db) => readDay(db, today)), [today]),
  );

  return (
    <Section>
      <SpreadRow>
        <Figure
          label={t("home.solvedToday")}
          value={solved}
          testID="solved-today"
        />
        <ExtraPuzzlesButton testID="extra-puzzles" />
      </SpreadRow>
    </Section>
  );
}
