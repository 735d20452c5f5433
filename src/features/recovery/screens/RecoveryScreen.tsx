import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { useAppTheme } from "../../../app/theme";
import { ActionButton } from "../../../components/ActionButton";
import { PageColumn } from "../../../components/Page";
import { QuietText } from "../../../components/QuietText";
import { Section } from "../../../components/Section";
import { StateMessage } from "../../../components/StateMessage";
import { StorageError } from "../../../core/storage/database";

interface RecoveryScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function RecoveryScreen({ error, onRetry }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const cause = error instanceof StorageError ? "storage" : "error";

  return (
    <SafeAreaView
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
      testID="recovery"
    >
      <PageColumn>
        <StateMessage
          icon={cause === "storage" ? "database-alert" : "alert-circle"}
          title={t(`recovery.${cause}Title`)}
          detail={t(`recovery.${cause}Detail`)}
        >
          <ActionButton
            mode="contained"
            label={t("common.retry")}
            onPress={onRetry}
            testID="recovery-retry"
          />
          <Section title={t("recovery.escapeTitle")}>
            <QuietText>{t("recovery.escapeDetail")}</QuietText>
          </Section>
        </StateMessage>
      </PageColumn>
    </SafeAreaView>
  );
}
