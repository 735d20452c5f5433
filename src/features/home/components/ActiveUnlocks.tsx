import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";

import { grantsAtom, lockedAppsAtom } from "../../../atoms/storedAtoms";
import { ActionButton } from "../../../components/ActionButton";
import { AppIcon } from "../../../components/AppIcon";
import { QuietText } from "../../../components/QuietText";
import { Section } from "../../../components/Section";
import { SpreadRow } from "../../../components/SpreadRow";
import { useAction } from "../../../hooks/useAction";
import type { UnlockGrant } from "../../../models/UnlockGrant";
import { relockApp } from "../../unlock/services/lockChanges";
import { TimeLeft } from "./TimeLeft";

const TEXT_MIN_WIDTH = 96;

export function ActiveUnlocks() {
  const { t } = useTranslation();
  const grants = useAtomValue(grantsAtom);
  const rows = useAtomValue(lockedAppsAtom).flatMap(
    ({ packageName, label }) => {
      const grant = grants.find((each) => each.packageName === packageName);
      return grant ? (
        <UnlockRow key={grant.id} label={label} grant={grant} />
      ) : (
        []
      );
    },
  );

  return (
    <Section title={t("home.unlocks")}>
      {rows.length > 0 ? rows : <QuietText>{t("home.noUnlocks")}</QuietText>}
    </Section>
  );
}

interface UnlockRowProps {
  label: string;
  grant: UnlockGrant;
}

function UnlockRow({ label, grant }: UnlockRowProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const relock = useAction(relockApp);
  const { packageName, kind, expiresAt } = grant;

  return (
    <SpreadRow testID={`active-unlock-${packageName}`}>
      <AppIcon packageName={packageName} />
      <View style={[styles.text, { minWidth: TEXT_MIN_WIDTH * fontScale }]}>
        <Text variant="titleMedium" numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        <QuietText>{t(`unlock.kind.${kind}`)}</QuietText>
        {expiresAt === null ? (
          <QuietText variant="labelLarge">{t("home.untilRelocked")}</QuietText>
        ) : (
          <TimeLeft expiresAt={expiresAt} />
        )}
      </View>
      <ActionButton
        mode="contained-tonal"
        label={t("home.relock")}
        compact
        accessibilityLabel={t("home.relockLabel", { app: label })}
        onPress={() => relock(packageName)}
        testID={`relock-${packageName}`}
      />
    </SpreadRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  label: { textAlign: "left" },
});
