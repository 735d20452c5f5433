import type { NavigatorScreenParams } from "@react-navigation/native";

export type TabRoutes = {
  home: undefined;
  apps: undefined;
  stats: undefined;
  settings: undefined;
};

export type StackRoutes = {
  onboarding: undefined;
  tabs: NavigatorScreenParams<TabRoutes> | undefined;
  permissions: undefined;
  puzzle: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
