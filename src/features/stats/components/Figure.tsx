import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";

import { QuietText } from "../../../components/QuietText";

const MIN_WIDTH = 76;

interface FigureProps {
  label: string;
  value: string | number;
  testID: string;
}

export function Figure({ label, value, testID }: FigureProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      style={[styles.figure, { minWidth: MIN_WIDTH * fontScale }]}
    >
      <Text variant="headlineMedium" testID={testID}>
        {value}
      </Text>
      <QuietText variant="bodySmall">{label}</QuietText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1 },
});
