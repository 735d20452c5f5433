import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { spacing } from "../../../app/spacing";
import { lockedAppsAtom, settingsAtom } from "../../../atoms/storedAtoms";
import { ActionButton } from "../../../components/ActionButton";
import { Glyph } from "../../../components/Glyph";
import { QuietText } from "../../../components/QuietText";
import { Section } from "../../../components/Section";
import { SwitchRow } from "../../../components/SwitchRow";
import { useAction } from "../../../hooks/useAction";
import { setLockingEnabled } from "../../unlock/services/lockChanges";

export function MasterSwitch() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lockingEnabled } = useAtomValue(settingsAtom);
  const count = useAtomValue(lockedAppsAtom).length;
  const setEnabled = useAction(setLockingEnabled);
  const summary =
    count === 0
      ? t("home.noApps")
      : t(lockingEnabled ? "home.lockedCount" : "home.pausedCount", { count });

  return (
    <Section flush>
      <SwitchRow
        label={`${t("home.locking")}, ${summary}`}
        value={lockingEnabled}
        onChange={setEnabled}
        testID="master-switch"
      >
        <Glyph name={lockingEnabled ? "lock" : "lock-open-variant"} size={32} />
        <View style={styles.text}>
          <Text variant="titleLarge">{t("home.locking")}</Text>
          <QuietText testID="locked-count">{summary}</QuietText>
        </View>
      </SwitchRow>
      {count === 0 && (
        <ActionButton
          mode="contained"
          label={t("home.chooseApps")}
          onPress={() => navigation.navigate("tabs", { screen: "apps" })}
          style={styles.choose}
          testID="choose-apps"
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.lg },
  choose: { margin: spacing.lg, marginTop: 0 },
});
