import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { TapShield } from "../../../components/TapShield";
import { useAction } from "../../../hooks/useAction";
import { useBackPress } from "../../../hooks/useBackPress";
import type { Puzzle } from "../../../models/Puzzle";
import type { Sitting } from "../atoms/puzzleAtoms";
import { hasEnded } from "../logic/attemptMachine";
import { leavePuzzle } from "../services/sitting";

/** Back asks first, because a drag from the board's edge is easily taken for it. */
export function GiveUpPrompt({ app, attempt }: Sitting) {
  const { t } = useTranslation();
  const leave = useAction(leavePuzzle);
  const [askedAbout, setAskedAbout] = useState<Puzzle>();
  const atStake = attempt && !hasEnded(attempt) ? attempt.puzzle : null;
  useBackPress(() => (atStake ? setAskedAbout(atStake) : leave()));

  const asking = askedAbout === atStake;
  return (
    <>
      {asking && (
        <ConfirmDialog
          title={t("puzzle.giveUpPrompt.title")}
          detail={
            app
              ? t("puzzle.giveUpPrompt.unlock", { app: app.label })
              : t("puzzle.giveUpPrompt.extra")
          }
          cancelLabel={t("puzzle.giveUpPrompt.stay")}
          confirmLabel={t("puzzle.giveUp")}
          onClose={() => setAskedAbout(undefined)}
          onConfirm={leave}
        />
      )}
      <TapShield armed={asking} area={StyleSheet.absoluteFill} />
    </>
  );
}
