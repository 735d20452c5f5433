import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { Surface } from "react-native-paper";

import { corner, spacing } from "../app/spacing";
import { QuietText } from "./QuietText";

interface SectionProps extends PropsWithChildren {
  title?: string;
  /** For rows that bring their own padding. */
  flush?: boolean;
  testID?: string;
}

/** A flat card, under a heading if it has one. */
export function Section({ title, flush, testID, children }: SectionProps) {
  return (
    <View testID={testID}>
      {title !== undefined && (
        <QuietText variant="titleSmall" role="heading" style={styles.title}>
          {title}
        </QuietText>
      )}
      <Surface mode="flat" style={[styles.card, !flush && styles.padded]}>
        {children}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginVertical: spacing.sm },
  card: { borderRadius: corner.card, overflow: "hidden" },
  padded: { padding: spacing.lg, gap: spacing.md },
});
