import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAppTheme } from "../../../app/theme";
import { ActionButton } from "../../../components/ActionButton";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { Section } from "../../../components/Section";
import { useAction } from "../../../hooks/useAction";
import { resetStatistics } from "../services/settingChanges";

export function ResetSection() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [asking, setAsking] = useState(false);
  const reset = useAction(resetStatistics);

  return (
    <Section flush title={t("settings.reset.section")}>
      <ActionButton
        icon="delete-outline"
        textColor={colors.error}
        label={t("settings.reset.action")}
        onPress={() => setAsking(true)}
        testID="reset-statistics"
      />
      {asking && (
        <ConfirmDialog
          title={t("settings.reset.title")}
          detail={t("settings.reset.detail")}
          cancelLabel={t("common.cancel")}
          confirmLabel={t("settings.reset.confirm")}
          onClose={() => setAsking(false)}
          onConfirm={reset}
        />
      )}
    </Section>
  );
}
