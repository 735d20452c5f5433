import { atom, useAtomValue, useSetAtom } from "jotai";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing, TIGHT_FONT_SCALE } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { ActionButton } from "../../../components/ActionButton";
import { useAction } from "../../../hooks/useAction";
import type { NamedApp } from "../../../models/App";
import { unlockChoiceAtom } from "../../unlock/atoms/choiceAtoms";
import { sittingAtom, waitReasonAtom } from "../atoms/puzzleAtoms";
import type { Attempt } from "../logic/attemptMachine";
import { refillCache } from "../services/puzzleSupply";
import { leavePuzzle, openPuzzleAfter } from "../services/sitting";

const canRetryAtom = atom(
  (get) =>
    !get(sittingAtom)?.attempt &&
    ["offline", "unusable"].includes(get(waitReasonAtom)),
);

interface PuzzleActionsProps {
  app: NamedApp | null;
  /** The attempt, once it has ended. */
  ended: Attempt | null;
}

export const PuzzleActions = memo(function PuzzleActions({
  app,
  ended,
}: PuzzleActionsProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const leave = useAction(leavePuzzle);
  const openNext = useAction(openPuzzleAfter);
  const changeChoice = useSetAtom(unlockChoiceAtom);
  const refill = useAction(refillCache);
  const canRetry = useAtomValue(canRetryAtom);
  const phase = ended?.phase.name;

  const onward = (label: string, onPress: () => void, testID: string) => (
    <ActionButton
      mode="contained"
      compact
      maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      label={label}
      onPress={onPress}
      style={styles.onward}
      testID={testID}
    />
  );

  // The way out stays at the left, so a double tap on the other button is harmless.
  return (
    <View style={styles.row} testID="puzzle-actions">
      <ActionButton
        mode="outlined"
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        textColor={colors.onSurface}
        label={t(phase === "solved" ? "puzzle.done" : "puzzle.giveUp")}
        onPress={leave}
        testID="puzzle-leave"
      />
      {canRetry && onward(t("common.retry"), refill, "puzzle-retry")}
      {phase === "failed" &&
        onward(t("puzzle.tryAnother"), () => openNext(ended), "puzzle-next")}
      {phase === "solved" &&
        (app
          ? onward(
              t("puzzle.chooseUnlock"),
              () => changeChoice({ raised: true }),
              "puzzle-choose",
            )
          : onward(t("puzzle.next"), () => openNext(ended), "puzzle-next"))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  onward: { flex: 1 },
});
