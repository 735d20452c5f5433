import type { PropsWithChildren } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Switch, TouchableRipple } from "react-native-paper";

import { spacing } from "../app/spacing";

interface SwitchRowProps extends PropsWithChildren {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
  testID: string;
}

/** The whole row is the control; the switch at its end only shows the state. */
export function SwitchRow({
  label,
  value,
  onChange,
  style,
  testID,
  children,
}: SwitchRowProps) {
  return (
    <TouchableRipple
      role="switch"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
      testID={testID}
    >
      <>
        {children}
        <View aria-hidden style={styles.switch}>
          <Switch value={value} />
        </View>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  switch: { pointerEvents: "none" },
});
