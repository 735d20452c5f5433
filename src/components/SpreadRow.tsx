import { StyleSheet, View, type ViewProps } from "react-native";

import { spacing } from "../app/spacing";

/** Two things at opposite ends, which stack when large text needs the room. */
export function SpreadRow({ style, ...props }: ViewProps) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
});
