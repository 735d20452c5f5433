import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Appbar } from "react-native-paper";

import { TIGHT_FONT_SCALE, TOUCH_TARGET } from "../app/spacing";
import { useAppTheme } from "../app/theme";

interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
}

export function ScreenHeader({ title, onBack }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { colors, fonts } = useAppTheme();
  return (
    <Appbar.Header style={{ backgroundColor: colors.background }}>
      {onBack && (
        <Appbar.BackAction
          onPress={onBack}
          style={styles.back}
          testID="header-back"
          accessibilityLabel={t("common.back")}
        />
      )}
      <Appbar.Content
        title={title}
        titleStyle={fonts.headlineSmall}
        titleMaxFontSizeMultiplier={TIGHT_FONT_SCALE}
        testID="screen-title"
      />
    </Appbar.Header>
  );
}

const styles = StyleSheet.create({
  back: { width: TOUCH_TARGET, height: TOUCH_TARGET },
});
