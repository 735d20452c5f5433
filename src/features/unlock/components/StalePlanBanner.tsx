import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../app/spacing";
import { planStaleAtom } from "../../../atoms/troubleAtoms";
import { InlineBanner } from "../../../components/InlineBanner";
import { useAction } from "../../../hooks/useAction";
import { refreshLocks } from "../services/lockChanges";

export function StalePlanBanner() {
  const { t } = useTranslation();
  const stale = useAtomValue(planStaleAtom);
  const retry = useAction(refreshLocks);
  if (!stale) return null;
  return (
    <View style={styles.margin}>
      <InlineBanner
        tone="error"
        text={t("unlock.planStale")}
        action={{ label: t("common.retry"), onPress: retry }}
        testID="plan-stale"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
