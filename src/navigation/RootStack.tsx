import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { atom, useAtomValue } from "jotai";

import { toNavigationTheme, useAppTheme } from "../app/theme";
import { settingsAtom } from "../atoms/storedAtoms";
import { PermissionsScreen } from "../features/onboarding/screens/PermissionsScreen";
import { isSittingAtom } from "../features/puzzle/atoms/puzzleAtoms";
import { PuzzleScreen } from "../features/puzzle/screens/PuzzleScreen";
import { MainTabs } from "./MainTabs";
import type { StackRoutes } from "./routes";

const Stack = createNativeStackNavigator<StackRoutes>();

const onboardedAtom = atom((get) => get(settingsAtom).onboardingDone);

/** State picks the routes, so no screen can outlive or skip an attempt. */
export function RootStack() {
  const theme = useAppTheme();
  const isSitting = useAtomValue(isSittingAtom);
  const onboarded = useAtomValue(onboardedAtom);

  return (
    <NavigationContainer
      theme={toNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: "fade" }}
      >
        {isSitting ? (
          <Stack.Screen name="puzzle" component={PuzzleScreen} />
        ) : (
          <>
            {!onboarded && (
              <Stack.Screen name="onboarding" component={PermissionsScreen} />
            )}
            <Stack.Screen name="tabs" component={MainTabs} />
            <Stack.Screen name="permissions" component={PermissionsScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
