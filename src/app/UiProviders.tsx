import { useFonts } from "expo-font";
import type { PropsWithChildren } from "react";
import { I18nextProvider } from "react-i18next";
import { StatusBar, StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { i18n } from "../core/i18n";
import { BoardArtProvider } from "../features/board/components/BoardArtProvider";
import { fontAssets } from "./fonts";
import { dayTheme, nightTheme } from "./theme";

export function UiProviders({ children }: PropsWithChildren) {
  const theme = useColorScheme() === "dark" ? nightTheme : dayTheme;
  const [fontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: theme.colors.background }]}
    >
      <StatusBar barStyle={theme.dark ? "light-content" : "dark-content"} />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <PaperProvider theme={theme}>
            <BoardArtProvider>
              {fontsLoaded || fontError ? children : null}
            </BoardArtProvider>
          </PaperProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
