import { memo } from "react";
import { useTranslation } from "react-i18next";
import { type PointerEvent, StyleSheet, View } from "react-native";

import {
  type Color,
  colorOf,
  type Piece,
  type Position,
  roleOf,
  type Square,
  SQUARES,
} from "../../../models/Chess";
import { type MarkedSquares, marksOn } from "../logic/squareStates";

declare module "react-native" {
  interface ViewProps {
    /** In View's source and Flow types, but missing from its TypeScript ones. */
    onClick?: (event: PointerEvent) => void;
  }
}

const SEEN_BY = { w: SQUARES, b: [...SQUARES].reverse() };

interface SquareGridProps {
  position: Position;
  orientation: Color;
  marked: MarkedSquares;
  onActivate: (square: Square) => void;
}

/** The board for screen readers and keyboards: 64 labelled, unseen buttons. */
export function SquareGrid({
  position,
  orientation,
  marked,
  onActivate,
}: SquareGridProps) {
  const { t } = useTranslation();
  return SEEN_BY[orientation].map((square, place) => (
    <SquareButton
      key={square}
      square={square}
      place={place}
      piece={position[square]}
      states={marksOn(square, marked)
        .map((mark) => `, ${t(`board.state.${mark}`)}`)
        .join("")}
      onActivate={onActivate}
    />
  ));
}

interface SquareButtonProps {
  square: Square;
  place: number;
  piece: Piece | undefined;
  states: string;
  onActivate: (square: Square) => void;
}

const SquareButton = memo(function SquareButton({
  square,
  place,
  piece,
  states,
  onActivate,
}: SquareButtonProps) {
  const { t } = useTranslation();
  const content = piece
    ? t("board.piece", {
        color: t(`chess.color.${colorOf(piece)}`),
        role: t(`chess.role.${roleOf(piece)}`),
      })
    : t("board.empty");

  return (
    <View
      accessible
      focusable
      role="button"
      aria-label={`${square}, ${content}${states}`}
      testID={`square-${square}`}
      onClick={({ nativeEvent }) => {
        // Clicks by finger or mouse were already read by the board's gesture.
        if (!nativeEvent.pointerType) onActivate(square);
      }}
      style={[
        styles.square,
        {
          left: `${(place % 8) * 12.5}%`,
          top: `${Math.floor(place / 8) * 12.5}%`,
        },
      ]}
    />
  );
});

const styles = StyleSheet.create({
  square: { position: "absolute", width: "12.5%", height: "12.5%" },
});
