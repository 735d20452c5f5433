import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { BottomNavigation } from "react-native-paper";

import { TIGHT_FONT_SCALE } from "../app/spacing";
import { NoticeSnackbar } from "../components/NoticeSnackbar";
import type { TabRoutes } from "./routes";

const BAR_HEIGHT = 80;

const ICONS: Record<keyof TabRoutes, string> = {
  home: "home",
  apps: "view-grid",
  stats: "chart-box",
  settings: "cog",
};

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const routes = (state.routeNames as (keyof TabRoutes)[]).map((name) => ({
    key: name,
    title: t(`tabs.${name}`),
    accessibilityLabel: t(`tabs.${name}`),
    focusedIcon: ICONS[name],
    unfocusedIcon: `${ICONS[name]}-outline`,
    testID: `tab-${name}`,
  }));

  return (
    <>
      <BottomNavigation.Bar
        navigationState={{ index: state.index, routes }}
        safeAreaInsets={insets}
        labelMaxFontSizeMultiplier={TIGHT_FONT_SCALE}
        onTabPress={({ route }) => navigation.navigate(route.key)}
      />
      <NoticeSnackbar bottom={BAR_HEIGHT} />
    </>
  );
}
