import { useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  corner,
  spacing,
  TIGHT_FONT_SCALE,
  TOUCH_TARGET,
} from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { ActionButton } from "../../../components/ActionButton";
import { BottomSheet, type SheetFrame } from "../../../components/BottomSheet";
import { Glyph } from "../../../components/Glyph";
import { useAction } from "../../../hooks/useAction";
import { GRANT_KINDS, type GrantKind } from "../../../models/UnlockGrant";
import { type UnlockChoice, unlockChoiceAtom } from "../atoms/choiceAtoms";
import { confirmUnlock } from "../services/confirmUnlock";
import { UnlockOption } from "./UnlockOption";

const HEIGHT_FOR_ROWS = 300;
const MAX_TILE_FONT_SCALE = 1.15;

interface UnlockSheetProps {
  choice: UnlockChoice;
  frame: SheetFrame;
}

/** Stays mounted while lowered, so that it comes back as it was left. */
export function UnlockSheet({ choice, frame }: UnlockSheetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const changeChoice = useSetAtom(unlockChoiceAtom);
  const confirm = useAction(confirmUnlock);
  const [kind, setKind] = useState<GrantKind>("break");
  const [keepSolving, setKeepSolving] = useState(false);
  if (!choice.raised) return null;

  const { status } = choice;
  const failed = status === "saveFailed" || status === "publishFailed";
  const asTiles =
    frame.maxHeight - insets.bottom < HEIGHT_FOR_ROWS &&
    fontScale <= MAX_TILE_FONT_SCALE;

  return (
    <BottomSheet
      title={t(failed ? "unlock.failedTitle" : "unlock.title", {
        app: choice.app.label,
      })}
      frame={frame}
      onDismiss={() => changeChoice({ raised: false })}
      testID="unlock-sheet"
    >
      <ScrollView persistentScrollbar contentContainerStyle={styles.stack}>
        {failed && (
          <Text
            variant="labelLarge"
            role="alert"
            accessibilityLiveRegion="polite"
            style={[styles.error, { color: colors.error }]}
            testID="unlock-error"
          >
            {t(`unlock.${status}`)}
          </Text>
        )}
        <View role="radiogroup" style={[styles.stack, asTiles && styles.tiles]}>
          {GRANT_KINDS.map((option) => (
            <UnlockOption
              key={option}
              kind={option}
              selected={option === kind}
              asTile={asTiles}
              onSelect={setKind}
            />
          ))}
        </View>
      </ScrollView>
      <View style={styles.foot} testID="unlock-foot">
        <TouchableRipple
          borderless
          role="checkbox"
          aria-checked={keepSolving}
          aria-label={t("unlock.keepSolving")}
          onPress={() => setKeepSolving(!keepSolving)}
          style={styles.keepSolving}
          testID="unlock-keep-solving"
        >
          <>
            <Glyph
              name={keepSolving ? "checkbox-marked" : "checkbox-blank-outline"}
              color={keepSolving ? colors.primary : undefined}
            />
            <Text
              variant="bodyMedium"
              maxFontSizeMultiplier={TIGHT_FONT_SCALE}
              style={styles.keepSolvingText}
            >
              {t("unlock.keepSolving")}
            </Text>
          </>
        </TouchableRipple>
        <ActionButton
          mode="contained"
          label={t(failed ? "common.retry" : "unlock.confirm")}
          icon="lock-open-variant"
          loading={status === "working"}
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          onPress={() => confirm({ kind, keepSolving })}
          testID="unlock-confirm"
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  error: { paddingLeft: spacing.xs },
  tiles: { flexDirection: "row" },
  foot: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  keepSolving: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.xs,
    borderRadius: corner.card,
  },
  keepSolvingText: { flex: 1 },
});
