import regular from "@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf";
import semiBold from "@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf";
import narrow from "@expo-google-fonts/barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold.ttf";
import { configureFonts, MD3LightTheme } from "react-native-paper";

export const fontAssets = {
  BarlowRegular: regular,
  BarlowSemiBold: semiBold,
  BarlowNarrow: narrow,
};

function familyOf(variant: string): keyof typeof fontAssets {
  if (/^(display|headline|titleLarge)/.test(variant)) return "BarlowNarrow";
  return /^(title|label)/.test(variant) ? "BarlowSemiBold" : "BarlowRegular";
}

// Each weight is a family of its own, so Android must not embolden it again.
export const fonts = configureFonts({
  config: Object.fromEntries(
    Object.keys(MD3LightTheme.fonts).map((variant) => [
      variant,
      { fontFamily: familyOf(variant), fontWeight: "400", letterSpacing: 0.1 },
    ]),
  ),
});
