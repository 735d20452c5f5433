import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { corner, spacing, TIGHT_FONT_SCALE } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { Glyph } from "../../../components/Glyph";
import { QuietText } from "../../../components/QuietText";
import { PieceImage } from "../../board/components/PieceImage";
import { useSpokenMove } from "../hooks/useSpokenMove";
import { type Attempt, latestPly } from "../logic/attemptMachine";
import { sideToMove } from "../logic/notation";
import type { Ply } from "../logic/rules";

const BADGE_SIZE = 44;

const HINTS = {
  solving: "yourMove",
  promoting: "yourMove",
  abandoned: "yourMove",
  replying: "correct",
  solved: "correct",
  failed: "wrong",
} as const;

interface MoveStatusProps {
  attempt: Attempt;
}

/** The hint line. As a live region it also announces replies and verdicts. */
export const MoveStatus = memo(function MoveStatus({
  attempt,
}: MoveStatusProps) {
  const { t } = useTranslation();
  const { colors, board } = useAppTheme();
  const speak = useSpokenMove();
  const { phase, puzzle } = attempt;
  const solver = sideToMove(puzzle.fen);
  const hint = HINTS[phase.name];
  const hintText = t(`puzzle.hint.${hint}`);
  const verdict = {
    yourMove: null,
    correct: {
      icon: "check-bold",
      color: colors.tertiary,
      on: colors.onTertiary,
    },
    wrong: { icon: "close-thick", color: colors.error, on: colors.onError },
  }[hint];

  const detail = (name: (ply: Ply) => string) => {
    const move = name(latestPly(attempt));
    if (phase.name === "failed") {
      return t("puzzle.detail.missed", {
        move: name(phase.wrong),
        best: name(phase.best),
      });
    }
    if (phase.name === "solved") return t("puzzle.detail.solved", { move });
    if (phase.name === "replying")
      return t("puzzle.detail.youPlayed", { move });
    const side = t(`chess.side.${solver === "w" ? "b" : "w"}`);
    return t("puzzle.detail.opponentPlayed", { side, move });
  };

  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={`${hintText}. ${detail(speak)}`}
      style={styles.row}
      testID="move-status"
    >
      <View
        style={[
          styles.badge,
          { backgroundColor: verdict?.color ?? board.light },
        ]}
      >
        {verdict ? (
          <Glyph name={verdict.icon} color={verdict.on} />
        ) : (
          <PieceImage piece={`${solver}k`} size={BADGE_SIZE - spacing.sm} />
        )}
      </View>
      <View style={styles.text}>
        <Text
          variant="titleLarge"
          style={verdict && { color: verdict.color }}
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          testID="move-hint"
        >
          {hintText}
        </Text>
        <QuietText testID="move-detail">{detail((ply) => ply.san)}</QuietText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: corner.card,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { flex: 1 },
});
