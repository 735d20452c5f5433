import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { spacing } from "../../../app/spacing";
import { servicesAtom } from "../../../atoms/deviceAtoms";
import { ActionButton } from "../../../components/ActionButton";
import { InlineBanner } from "../../../components/InlineBanner";
import { QuietText } from "../../../components/QuietText";
import { Section } from "../../../components/Section";
import { SpreadRow } from "../../../components/SpreadRow";
import type { Permission, PermissionState } from "../../../models/Permissions";
import { PermissionStatus } from "./PermissionStatus";

interface PermissionCardProps {
  permission: Permission;
  state: PermissionState;
}

export function PermissionCard({ permission, state }: PermissionCardProps) {
  const { t } = useTranslation();
  const { permissions } = useAtomValue(servicesAtom);
  const [stateOnLeaving, setStateOnLeaving] = useState<PermissionState>();
  const [openFailed, setOpenFailed] = useState(false);
  const name = t(`permissions.name.${permission}`);
  const granted = state[permission];
  // Each return to the foreground brings a new state object.
  const cameBack = stateOnLeaving !== undefined && stateOnLeaving !== state;
  // Android restricts the two special permissions of a side-loaded app.
  const mayBeRestricted = cameBack && permission !== "notifications";

  const openSettings = () => {
    setStateOnLeaving(state);
    setOpenFailed(false);
    permissions.openSettings(permission).catch(() => setOpenFailed(true));
  };

  return (
    <Section flush testID={`permission-${permission}`}>
      <View style={styles.content}>
        <SpreadRow>
          <Text variant="titleMedium" role="heading">
            {name}
          </Text>
          <PermissionStatus granted={granted} />
        </SpreadRow>
        <SpreadRow>
          <QuietText style={styles.reason}>
            {t(`permissions.reason.${permission}`)}
          </QuietText>
          <ActionButton
            mode="contained-tonal"
            compact
            label={t("permissions.open")}
            accessibilityLabel={t("permissions.openLabel", {
              permission: name,
            })}
            onPress={openSettings}
            testID={`permission-open-${permission}`}
          />
        </SpreadRow>
        {!granted && (openFailed || mayBeRestricted) && (
          <InlineBanner
            tone="calm"
            text={
              openFailed
                ? t("permissions.openFailed", { permission: name })
                : t("permissions.restricted")
            }
            testID={`permission-help-${permission}`}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  reason: { flex: 1, minWidth: "40%" },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
