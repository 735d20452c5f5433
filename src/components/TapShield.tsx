import { useEffect, useState } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

const DOUBLE_TAP_MS = 400;

interface TapShieldProps {
  /** True while a control is shown that a tap will replace with another. */
  armed: boolean;
  area: ViewStyle;
}

/** Swallows the second half of a double tap, once the first has changed the screen. */
export function TapShield({ armed, area }: TapShieldProps) {
  const [wasArmed, setWasArmed] = useState(false);

  useEffect(() => {
    if (armed) return setWasArmed(true);
    const timer = setTimeout(() => setWasArmed(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [armed]);

  if (armed || !wasArmed) return null;
  return <View collapsable={false} style={[styles.shield, area]} />;
}

const styles = StyleSheet.create({
  // Gesture Handler looks through a view that has no background.
  shield: { position: "absolute", backgroundColor: "#00000001" },
});
