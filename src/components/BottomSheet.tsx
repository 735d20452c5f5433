import { type PropsWithChildren, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Text } from "react-native-paper";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { corner, spacing, TIGHT_FONT_SCALE } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { useBackPress } from "../hooks/useBackPress";
import { useMotionSetting } from "../hooks/useMotionSetting";

const SLIDE_MS = 200;
const DISMISS_DISTANCE = 56;

/** The part of the screen's lower edge that a sheet may cover. */
export interface SheetFrame {
  left: number;
  width: number;
  maxHeight: number;
}

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  frame: SheetFrame;
  onDismiss: () => void;
  testID: string;
}

/** Dims nothing, so that the board above it stays readable. */
export function BottomSheet({
  title,
  frame,
  onDismiss,
  testID,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const reduceMotion = useMotionSetting();
  const drop = useSharedValue(frame.maxHeight);
  useBackPress(onDismiss);

  useEffect(() => {
    drop.set(withTiming(0, { duration: SLIDE_MS, reduceMotion }));
  }, [drop, reduceMotion]);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  const pullDown = Gesture.Pan()
    .onUpdate((event) => drop.set(Math.max(0, event.translationY)))
    .onEnd((event, completed) => {
      if (completed && event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        drop.set(withTiming(0, { duration: SLIDE_MS, reduceMotion }));
      }
    });
  // Not a press: a browser would count the touch that raised the sheet as one.
  const tapOutside = Gesture.Tap().onStart(() => scheduleOnRN(onDismiss));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: drop.get() }],
  }));
  const surface = {
    backgroundColor: colors.elevation.level3,
    paddingBottom: insets.bottom + spacing.md,
  };

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={tapOutside}>
        <View
          accessible
          role="button"
          aria-label={t("common.close")}
          accessibilityActions={[{ name: "activate" }]}
          onAccessibilityAction={() => onDismiss()}
          style={StyleSheet.absoluteFill}
          testID="sheet-backdrop"
        />
      </GestureDetector>
      <Animated.View
        testID={testID}
        style={[styles.sheet, frame, surface, slide]}
      >
        <GestureDetector gesture={pullDown}>
          <View collapsable={false} style={styles.grip} testID="sheet-grip">
            <View
              style={[styles.handle, { backgroundColor: colors.outline }]}
            />
            <Text
              variant="titleLarge"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={TIGHT_FONT_SCALE}
            >
              {title}
            </Text>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: "absolute",
    bottom: 0,
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
    boxShadow: "0 -2px 10px rgba(0, 0, 0, 0.2)",
  },
  grip: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
  },
  handle: { alignSelf: "center", width: 32, height: 4, borderRadius: 2 },
});
