import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { CONTENT_MAX_WIDTH, spacing } from "../app/spacing";

/** A centred column, clear of cutouts at the sides. */
export function PageColumn({ children }: PropsWithChildren) {
  return (
    <SafeAreaView edges={["left", "right"]} style={styles.column}>
      {children}
    </SafeAreaView>
  );
}

interface PageProps extends PropsWithChildren {
  /** Stays in view while the rest scrolls. */
  foot?: ReactNode;
}

export function Page({ children, foot }: PageProps) {
  return (
    <PageColumn>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      {foot}
    </PageColumn>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: "100%",
    maxWidth: CONTENT_MAX_WIDTH,
    alignSelf: "center",
  },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
