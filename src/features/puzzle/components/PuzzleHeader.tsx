import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { spacing, TIGHT_FONT_SCALE } from "../../../app/spacing";
import { AppIcon } from "../../../components/AppIcon";
import { QuietText } from "../../../components/QuietText";
import type { NamedApp } from "../../../models/App";
import type { Puzzle } from "../../../models/Puzzle";
import { sideToMove } from "../logic/notation";

const ONE_LINE = {
  numberOfLines: 1,
  maxFontSizeMultiplier: TIGHT_FONT_SCALE,
};

interface PuzzleHeaderProps {
  app: NamedApp | null;
  puzzle: Puzzle | undefined;
}

export const PuzzleHeader = memo(function PuzzleHeader({
  app,
  puzzle,
}: PuzzleHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row} testID="puzzle-header">
      {app && <AppIcon packageName={app.packageName} />}
      <View style={styles.text}>
        <Text variant="titleLarge" role="heading" {...ONE_LINE}>
          {app
            ? t("puzzle.unlockTitle", { app: app.label })
            : t("puzzle.extraTitle")}
        </Text>
        {puzzle && (
          <QuietText {...ONE_LINE}>
            {t("puzzle.facts", {
              side: t(`chess.side.${sideToMove(puzzle.fen)}`),
              rating: puzzle.rating,
            })}
          </QuietText>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
});
