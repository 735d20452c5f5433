import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../../app/spacing";
import { QuietText } from "../../../components/QuietText";
import type { Sitting } from "../atoms/puzzleAtoms";
import type { Review } from "../logic/boardView";
import { LowCacheBanner } from "./LowCacheBanner";
import { MoveStatus } from "./MoveStatus";
import { SolutionStepper } from "./SolutionStepper";

interface PuzzleNotesProps extends Sitting {
  review: Review | null;
  onStep: (step: number) => void;
}

/** Lichess's keys, such as "mateIn2", read well once they are split. */
function spellTheme(key: string): string {
  const words = key.replace(/[A-Z]|\d+/g, " $&").toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** The length of the line and the themes give it away, so they come last. */
export function PuzzleNotes({
  app,
  attempt,
  review,
  onStep,
}: PuzzleNotesProps) {
  return (
    <ScrollView persistentScrollbar contentContainerStyle={styles.notes}>
      {attempt && <MoveStatus attempt={attempt} />}
      {attempt && !app && <LowCacheBanner />}
      {attempt && review && (
        <>
          <SolutionStepper
            solution={review.solution}
            step={review.step ?? attempt.line.length}
            onStep={onStep}
          />
          <QuietText variant="bodySmall" style={styles.themes} testID="themes">
            {attempt.puzzle.themes.map(spellTheme).join(" · ")}
          </QuietText>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notes: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  themes: { textAlign: "center" },
});
