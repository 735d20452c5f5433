import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { corner, spacing } from "../app/spacing";
import { useAppTheme } from "../app/theme";
import { ActionButton } from "./ActionButton";
import { Glyph } from "./Glyph";

interface InlineBannerProps {
  tone: "error" | "calm";
  text: string;
  action?: { label: string; onPress: () => void };
  testID: string;
}

export function InlineBanner({
  tone,
  text,
  action,
  testID,
}: InlineBannerProps) {
  const { colors } = useAppTheme();
  const [icon, color, backgroundColor] =
    tone === "error"
      ? ["alert", colors.onErrorContainer, colors.errorContainer]
      : ["information", colors.onSecondaryContainer, colors.secondaryContainer];

  return (
    <View
      role="alert"
      testID={testID}
      style={[styles.row, { backgroundColor }]}
    >
      <Glyph name={icon} color={color} />
      <Text variant="bodyMedium" style={[styles.text, { color }]}>
        {text}
      </Text>
      {action && <ActionButton textColor={color} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: corner.card,
  },
  text: { flex: 1 },
});
