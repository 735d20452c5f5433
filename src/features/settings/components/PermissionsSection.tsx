import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { spacing } from "../../../app/spacing";
import { permissionsAtom } from "../../../atoms/deviceAtoms";
import { Section } from "../../../components/Section";
import { SpreadRow } from "../../../components/SpreadRow";
import { PERMISSIONS } from "../../../models/Permissions";
import { PermissionStatus } from "../../onboarding/components/PermissionStatus";

export function PermissionsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useAtomValue(permissionsAtom);
  if (!state) return null;

  return (
    <Section flush title={t("permissions.title")}>
      {PERMISSIONS.map((permission) => {
        const name = t(`permissions.name.${permission}`);
        const status = t(
          `permissions.${state[permission] ? "granted" : "missing"}`,
        );
        return (
          <TouchableRipple
            key={permission}
            role="button"
            aria-label={`${name}, ${status}`}
            onPress={() => navigation.navigate("permissions")}
            testID={`settings-permission-${permission}`}
          >
            <SpreadRow style={styles.row}>
              <Text variant="bodyLarge">{name}</Text>
              <PermissionStatus granted={state[permission]} />
            </SpreadRow>
          </TouchableRipple>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
