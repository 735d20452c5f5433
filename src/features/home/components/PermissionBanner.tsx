import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { permissionsAtom } from "../../../atoms/deviceAtoms";
import { InlineBanner } from "../../../components/InlineBanner";
import { canEnforceLocks } from "../../../models/Permissions";

export function PermissionBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useAtomValue(permissionsAtom);
  if (!state) return null;

  const locksWork = canEnforceLocks(state);
  if (locksWork && state.notifications) return null;
  return (
    <InlineBanner
      tone={locksWork ? "calm" : "error"}
      text={t(locksWork ? "home.notificationsOff" : "home.permissionLost")}
      action={{
        label: t("home.fix"),
        onPress: () => navigation.navigate("permissions"),
      }}
      testID={locksWork ? "notification-banner" : "permission-banner"}
    />
  );
}
