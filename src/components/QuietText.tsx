import { Text, type TextProps } from "react-native-paper";

import { useAppTheme } from "../app/theme";

export function QuietText({ style, ...props }: TextProps<never>) {
  const { colors } = useAppTheme();
  return (
    <Text
      variant="bodyMedium"
      style={[{ color: colors.onSurfaceVariant }, style]}
      {...props}
    />
  );
}
