import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { ActionButton } from "../../../components/ActionButton";
import { useAction } from "../../../hooks/useAction";
import { unlockChoiceAtom } from "../../unlock/atoms/choiceAtoms";
import type { Sitting } from "../atoms/puzzleAtoms";
import { leavePuzzle, openPuzzleAfter } from "../services/sitting";

export function PuzzleActions({ app, attempt }: Sitting) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const leave = useAction(leavePuzzle);
  const openNext = useAction(openPuzzleAfter);
  const changeChoice = useSetAtom(unlockChoiceAtom);
  const phase = attempt?.phase.name;

  const onward = (label: string, onPress: () => void, testID: string) => (
    <ActionButton
      mode="contained"
      label={label}
      onPress={onPress}
      style={styles.onward}
      testID={testID}
    />
  );

  // The way out stays at the left, so a double tap on the other button is harmless.
  return (
    <View style={styles.row}>
      <ActionButton
        mode="outlined"
        textColor={colors.onSurface}
        label={t(phase === "solved" ? "puzzle.done" : "puzzle.giveUp")}
        onPress={leave}
        testID="puzzle-leave"
      />
      {phase === "failed" &&
        onward(t("puzzle.tryAnother"), () => openNext(attempt), "puzzle-next")}
      {phase === "solved" &&
        (app
          ? onward(
              t("puzzle.chooseUnlock"),
              () => changeChoice({ raised: true }),
              "puzzle-choose",
            )
          : onward(t("puzzle.next"), () => openNext(attempt), "puzzle-next"))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  onward: { flexGrow: 1 },
});
