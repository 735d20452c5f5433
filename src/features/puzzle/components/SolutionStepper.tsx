import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "react-native-paper";

import { corner, spacing, TOUCH_TARGET } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { QuietText } from "../../../components/QuietText";
import { useSpokenMove } from "../hooks/useSpokenMove";
import type { Ply } from "../logic/rules";

interface SolutionStepperProps {
  solution: Ply[];
  step: number;
  onStep: (step: number) => void;
}

export function SolutionStepper({
  solution,
  step,
  onStep,
}: SolutionStepperProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const speak = useSpokenMove();
  const ply = solution[step - 1];
  const start = t("puzzle.review.start");
  const count = t("puzzle.review.step", { step, total: solution.length });

  const stepButton = (way: "back" | "forward", icon: string, to: number) => (
    <IconButton
      icon={icon}
      size={28}
      disabled={to < 0 || to > solution.length}
      onPress={() => onStep(to)}
      style={styles.button}
      accessibilityLabel={t(`puzzle.review.${way}`)}
      testID={`step-${way}`}
    />
  );

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      {stepButton("back", "chevron-left", step - 1)}
      <View
        accessible
        role="status"
        aria-live="polite"
        aria-label={`${ply ? speak(ply) : start}, ${count}`}
        style={styles.readout}
        testID="step-readout"
      >
        <Text variant="titleMedium">{ply?.san ?? start}</Text>
        <QuietText>{count}</QuietText>
      </View>
      {stepButton("forward", "chevron-right", step + 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: corner.card,
  },
  button: {
    width: 64,
    height: TOUCH_TARGET,
    margin: 0,
    borderRadius: corner.card,
  },
  readout: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "center",
    columnGap: spacing.sm,
  },
});
