import { Image, StyleSheet, View } from "react-native";

import pieceAtlas from "../../../generated/pieces.png";
import type { Piece } from "../../../models/Chess";
import { ATLAS_COLUMNS, ATLAS_ROWS, atlasCell } from "../logic/atlas";

interface PieceImageProps {
  piece: Piece;
  size: number;
}

/** A piece off the board: a window onto the atlas, lighter than a canvas. */
export function PieceImage({ piece, size }: PieceImageProps) {
  const { x, y } = atlasCell(piece);
  return (
    <View aria-hidden style={[styles.window, { width: size, height: size }]}>
      <Image
        source={pieceAtlas}
        fadeDuration={0}
        resizeMethod="resize"
        style={{
          width: size * ATLAS_COLUMNS,
          height: size * ATLAS_ROWS,
          transform: [{ translateX: -x * size }, { translateY: -y * size }],
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: "hidden" },
});
