import { StyleSheet } from "react-native";
import { Button, type ButtonProps } from "react-native-paper";

import { corner, spacing, TOUCH_TARGET } from "../app/spacing";

interface ActionButtonProps extends Omit<
  ButtonProps,
  "children" | "onPress" | "ref"
> {
  label: string;
  onPress: () => void;
}

/** Paper's button, grown to a thumb's size. */
export function ActionButton({
  label,
  onPress,
  style,
  ...props
}: ActionButtonProps) {
  return (
    <Button
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={props.compact && styles.compactLabel}
      {...props}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: corner.card, maxWidth: "100%" },
  compactLabel: { marginHorizontal: spacing.md },
  content: { minHeight: TOUCH_TARGET },
});
