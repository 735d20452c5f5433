import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useAtom } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { permissionsWantedAtom } from "../atoms/deviceAtoms";
import { ScreenHeader } from "../components/ScreenHeader";
import { AppPickerScreen } from "../features/apps/screens/AppPickerScreen";
import { HomeScreen } from "../features/home/screens/HomeScreen";
import { SettingsScreen } from "../features/settings/screens/SettingsScreen";
import { StatsScreen } from "../features/stats/screens/StatsScreen";
import { StalePlanBanner } from "../features/unlock/components/StalePlanBanner";
import { MainTabBar } from "./MainTabBar";
import type { TabRoutes } from "./routes";

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [permissionsWanted, setPermissionsWanted] = useAtom(
    permissionsWantedAtom,
  );

  useEffect(() => {
    if (!permissionsWanted) return;
    setPermissionsWanted(false);
    navigation.navigate("permissions");
  }, [permissionsWanted, setPermissionsWanted, navigation]);

  return (
    <Tabs.Navigator
      tabBar={(props) => <MainTabBar {...props} />}
      screenOptions={({ route: { name } }) => ({
        header: () => (
          <>
            <ScreenHeader
              title={t(name === "home" ? "common.appName" : `tabs.${name}`)}
            />
            <StalePlanBanner />
          </>
        ),
      })}
    >
      <Tabs.Screen name="home" component={HomeScreen} />
      <Tabs.Screen name="apps" component={AppPickerScreen} />
      <Tabs.Screen name="stats" component={StatsScreen} />
      <Tabs.Screen name="settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
