import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";

import { spacing, TOUCH_TARGET } from "../../../app/spacing";
import { QuietText } from "../../../components/QuietText";
import { RadioMark } from "../../../components/RadioMark";
import { Section } from "../../../components/Section";
import { SpreadRow } from "../../../components/SpreadRow";

interface RadioListProps<Value> {
  title: string;
  options: { value: Value; label: string; detail?: string }[];
  selected: Value;
  onSelect: (value: Value) => void;
  testID: string;
}

export function RadioList<Value extends string | number>({
  title,
  options,
  selected,
  onSelect,
  testID,
}: RadioListProps<Value>) {
  return (
    <Section flush title={title}>
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, label, detail }) => (
          <TouchableRipple
            key={value}
            role="radio"
            aria-checked={value === selected}
            aria-label={detail ? `${label}, ${detail}` : label}
            onPress={() => onSelect(value)}
            style={styles.option}
            testID={`${testID}-${value}`}
          >
            <>
              <RadioMark selected={value === selected} />
              <SpreadRow style={styles.text}>
                <Text variant="bodyLarge">{label}</Text>
                {detail !== undefined && <QuietText>{detail}</QuietText>}
              </SpreadRow>
            </>
          </TouchableRipple>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    flexDirection: "row",
    alignItems: "center",
  },
  text: { flex: 1, marginLeft: spacing.md },
});
