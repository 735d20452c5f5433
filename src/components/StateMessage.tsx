import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { ActivityIndicator, Text } from "react-native-paper";

import { spacing, TIGHT_FONT_SCALE } from "../app/spacing";
import { Glyph } from "./Glyph";
import { QuietText } from "./QuietText";

interface StateMessageProps extends PropsWithChildren {
  /** Without one, a spinner shows. */
  icon?: string;
  title: string;
  detail?: string;
}

/** An empty, loading or failed state. The children say what to do next. */
export function StateMessage({
  icon,
  title,
  detail,
  children,
}: StateMessageProps) {
  return (
    <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
      {icon ? (
        <Glyph name={icon} size={40} />
      ) : (
        <ActivityIndicator size={40} accessibilityLabel={title} />
      )}
      <Text
        variant="titleLarge"
        accessibilityLiveRegion="polite"
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
        testID="state-title"
        style={styles.text}
      >
        {title}
      </Text>
      {detail !== undefined && (
        <QuietText style={styles.text}>{detail}</QuietText>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.lg,
  },
  text: { textAlign: "center" },
});
