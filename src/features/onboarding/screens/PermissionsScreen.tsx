import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { spacing } from "../../../app/spacing";
import { permissionsAtom } from "../../../atoms/deviceAtoms";
import { ActionButton } from "../../../components/ActionButton";
import { Page } from "../../../components/Page";
import { QuietText } from "../../../components/QuietText";
import { ScreenHeader } from "../../../components/ScreenHeader";
import { useAction } from "../../../hooks/useAction";
import { useBackPress } from "../../../hooks/useBackPress";
import { canEnforceLocks, PERMISSIONS } from "../../../models/Permissions";
import type { StackRoutes } from "../../../navigation/routes";
import { finishOnboarding } from "../../settings/services/settingChanges";
import { PermissionCard } from "../components/PermissionCard";

export function PermissionsScreen({
  navigation,
  route,
}: NativeStackScreenProps<StackRoutes, "onboarding" | "permissions">) {
  const { t } = useTranslation();
  const state = useAtomValue(permissionsAtom);
  const finish = useAction(finishOnboarding);
  const firstRun = route.name === "onboarding";
  useBackPress(navigation.goBack, !firstRun);

  const continueToPicker = () => {
    navigation.reset({
      routes: [{ name: "tabs", params: { screen: "apps" } }],
    });
    finish();
  };

  return (
    <SafeAreaView edges={["bottom"]} style={styles.screen}>
      <ScreenHeader
        title={t(firstRun ? "permissions.welcome" : "permissions.title")}
        onBack={firstRun ? undefined : navigation.goBack}
      />
      <Page
        foot={
          <View style={styles.foot}>
            <QuietText variant="bodySmall" style={styles.privacy}>
              {t("permissions.privacy")}
            </QuietText>
            <ActionButton
              mode="contained"
              label={t("permissions.continue")}
              disabled={!state || !canEnforceLocks(state)}
              onPress={continueToPicker}
              testID="permissions-continue"
            />
          </View>
        }
      >
        {firstRun && <QuietText>{t("permissions.intro")}</QuietText>}
        {state &&
          PERMISSIONS.map((permission) => (
            <PermissionCard
              key={permission}
              permission={permission}
              state={state}
            />
          ))}
      </Page>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  foot: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
  privacy: { textAlign: "center" },
});
