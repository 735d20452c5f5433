import { View } from "react-native";
import { Icon } from "react-native-paper";

import { useAppTheme } from "../app/theme";

interface GlyphProps {
  name: string;
  size?: number;
  color?: string;
}

/** An icon beside words that say the same, so screen readers skip it. */
export function Glyph({ name, size = 24, color }: GlyphProps) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Icon
        source={name}
        size={size}
        color={color ?? colors.onSurfaceVariant}
      />
    </View>
  );
}
