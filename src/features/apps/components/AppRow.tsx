import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { QuietText } from "../../../components/QuietText";
import { SwitchRow } from "../../../components/SwitchRow";
import type { ListedApp } from "../logic/appSearch";

interface AppRowProps {
  app: ListedApp;
  locked: boolean;
  height: number;
  onToggle: (app: ListedApp, locked: boolean) => void;
}

export const AppRow = memo(function AppRow({
  app,
  locked,
  height,
  onToggle,
}: AppRowProps) {
  const { t } = useTranslation();
  const { label, packageName, hasNamesake } = app;
  const name = hasNamesake ? `${label}, ${packageName}` : label;

  return (
    <SwitchRow
      label={t("apps.lockLabel", { app: name })}
      value={locked}
      onChange={(value) => onToggle(app, value)}
      style={{ height }}
      testID={`app-${packageName}`}
    >
      <AppIcon packageName={packageName} />
      <View style={styles.text}>
        <Text
          variant="bodyLarge"
          numberOfLines={hasNamesake ? 1 : 2}
          style={styles.label}
        >
          {label}
        </Text>
        {hasNamesake && (
          <QuietText
            variant="bodySmall"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {packageName}
          </QuietText>
        )}
      </View>
    </SwitchRow>
  );
});

const styles = StyleSheet.create({
  text: { flex: 1, alignItems: "flex-start" },
  label: { maxWidth: "100%", writingDirection: "auto" },
});
