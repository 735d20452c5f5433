import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { spacing } from "../../../app/spacing";
import { useAppTheme } from "../../../app/theme";
import { Glyph } from "../../../components/Glyph";

interface PermissionStatusProps {
  granted: boolean;
}

export function PermissionStatus({ granted }: PermissionStatusProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const color = granted ? colors.tertiary : colors.error;
  return (
    <View style={styles.row}>
      <Glyph
        name={granted ? "check-circle" : "alert-circle-outline"}
        size={18}
        color={color}
      />
      <Text variant="labelLarge" style={{ color }}>
        {t(granted ? "permissions.granted" : "permissions.missing")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
});
