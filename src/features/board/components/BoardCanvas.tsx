import { Canvas, Picture } from "@shopify/react-native-skia";
import { memo, useContext } from "react";
import { StyleSheet, View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";

import { useAppTheme } from "../../../app/theme";
import type { Color } from "../../../models/Chess";
import { recordFrame } from "../drawing/frame";
import { BLEED } from "../drawing/pieces";
import type { BoardMotion } from "../hooks/useBoardMotion";
import { BoardArtContext } from "./BoardArtProvider";

interface BoardCanvasProps extends BoardMotion {
  squareSize: number;
  orientation: Color;
}

/** Redraws from shared values on the UI thread; a move does not render it. */
export const BoardCanvas = memo(function BoardCanvas({
  squareSize,
  orientation,
  scene,
  slide,
  shake,
  held,
}: BoardCanvasProps) {
  const { pieces, font } = useContext(BoardArtContext);
  const palette = useAppTheme().board;
  const picture = useDerivedValue(() =>
    recordFrame(
      { pieces, font, palette, orientation },
      squareSize,
      scene.get(),
      {
        slide: slide.get(),
        shake: shake.get(),
        held: held.get(),
      },
    ),
  );
  const side = -BLEED.side * squareSize;
  const bleed = { top: -BLEED.top * squareSize, left: side, right: side };

  return (
    <View aria-hidden style={[styles.layer, bleed]}>
      <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: "absolute", bottom: 0, pointerEvents: "none" },
});
