import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { corner, spacing, TIGHT_FONT_SCALE } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { BottomSheet, type SheetFrame } from "../../../components/BottomSheet";
import { useAction } from "../../../hooks/useAction";
import { type Color, PROMOTIONS } from "../../../models/Chess";
import { PieceImage } from "../../board/components/PieceImage";
import { playOnAttempt } from "../services/sitting";

interface PromotionSheetProps {
  color: Color;
  frame: SheetFrame;
}

export function PromotionSheet({ color, frame }: PromotionSheetProps) {
  const { t } = useTranslation();
  const { board } = useAppTheme();
  const send = useAction(playOnAttempt);

  return (
    <BottomSheet
      title={t("puzzle.promotion.title")}
      frame={frame}
      onDismiss={() => send({ type: "takeBack" })}
      testID="promotion-sheet"
    >
      <View style={styles.row}>
        {PROMOTIONS.map((promotion) => (
          <TouchableRipple
            key={promotion}
            borderless
            onPress={() => send({ type: "promote", promotion })}
            style={[styles.choice, { backgroundColor: board.light }]}
            role="button"
            aria-label={t(`puzzle.promotion.${promotion}`)}
            testID={`promote-${promotion}`}
          >
            <>
              <PieceImage piece={`${color}${promotion}`} size={56} />
              <Text
                variant="labelLarge"
                maxFontSizeMultiplier={TIGHT_FONT_SCALE}
                style={{ color: board.coordinate }}
              >
                {t(`puzzle.promotion.${promotion}`)}
              </Text>
            </>
          </TouchableRipple>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.sm },
  choice: {
    flex: 1,
    alignItems: "center",
    paddingVertical: spacing.sm,
    borderRadius: corner.card,
  },
});
