import { DefaultTheme, type Theme } from "@react-navigation/native";
import { MD3DarkTheme, MD3LightTheme, useTheme } from "react-native-paper";

import { fonts } from "./fonts";
import { darkBoard, darkPalette, lightBoard, lightPalette } from "./palettes";

const shared = { fonts, roundness: 2 };

export const dayTheme = {
  ...MD3LightTheme,
  ...shared,
  colors: lightPalette,
  board: lightBoard,
};

type AppTheme = typeof dayTheme;

export const nightTheme: AppTheme = {
  ...MD3DarkTheme,
  ...shared,
  colors: darkPalette,
  board: darkBoard,
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function toNavigationTheme({ dark, colors }: AppTheme): Theme {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}
