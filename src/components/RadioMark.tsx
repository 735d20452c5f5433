import { useAppTheme } from "../app/theme";
import { Glyph } from "./Glyph";

interface RadioMarkProps {
  selected: boolean;
  size?: number;
}

export function RadioMark({ selected, size }: RadioMarkProps) {
  const { colors } = useAppTheme();
  return selected ? (
    <Glyph name="radiobox-marked" size={size} color={colors.primary} />
  ) : (
    <Glyph name="radiobox-blank" size={size} />
  );
}
