import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { settingsAtom } from "../../../atoms/storedAtoms";
import { Page } from "../../../components/Page";
import { QuietText } from "../../../components/QuietText";
import { Section } from "../../../components/Section";
import { APP_VERSION } from "../../../core/appVersion";
import { useAction } from "../../../hooks/useAction";
import { DIFFICULTIES, ratingBand } from "../../../models/Puzzle";
import { BREAK_LENGTHS } from "../../../models/Settings";
import { CacheSection } from "../components/CacheSection";
import { PermissionsSection } from "../components/PermissionsSection";
import { RadioList } from "../components/RadioList";
import { ResetSection } from "../components/ResetSection";
import { setBreakMinutes, setDifficulty } from "../services/settingChanges";

const CREDITS = ["puzzles", "pieces", "fonts"] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const settings = useAtomValue(settingsAtom);
  const selectDifficulty = useAction(setDifficulty);
  const selectBreakLength = useAction(setBreakMinutes);

  return (
    <Page>
      <RadioList
        title={t("settings.difficulty")}
        options={DIFFICULTIES.map((value) => ({
          value,
          label: t(`settings.level.${value}`),
          detail: t("settings.band", ratingBand(value)),
        }))}
        selected={settings.difficulty}
        onSelect={selectDifficulty}
        testID="difficulty"
      />
      <RadioList
        title={t("settings.breakLength")}
        options={BREAK_LENGTHS.map((minutes) => ({
          value: minutes,
          label: t("settings.minutes", { minutes }),
        }))}
        selected={settings.breakMinutes}
        onSelect={selectBreakLength}
        testID="break"
      />
      <CacheSection />
      <PermissionsSection />
      <ResetSection />
      <Section
        title={t("settings.about.version", { version: APP_VERSION })}
        testID="about"
      >
        {CREDITS.map((credit) => (
          <QuietText key={credit} variant="bodySmall">
            {t(`settings.about.${credit}`)}
          </QuietText>
        ))}
      </Section>
    </Page>
  );
}
