import { useFont, useImage } from "@shopify/react-native-skia";
import { createContext, type PropsWithChildren, useMemo } from "react";

import { fontAssets } from "../../../app/fonts";
import pieceAtlas from "../../../generated/pieces.png";
import type { BoardArt } from "../drawing/brush";

export const BoardArtContext = createContext<BoardArt>({
  pieces: null,
  font: null,
});

/** Decodes the artwork once, at start, so that no puzzle waits for it. */
export function BoardArtProvider({ children }: PropsWithChildren) {
  const pieces = useImage(pieceAtlas);
  const font = useFont(fontAssets.BarlowNarrow, 12);
  const art = useMemo(() => ({ pieces, font }), [pieces, font]);
  return <BoardArtContext value={art}>{children}</BoardArtContext>;
}
