import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import type { Color, Position } from "../../../models/Chess";
import { useBoardGesture } from "../hooks/useBoardGesture";
import { useBoardMotion } from "../hooks/useBoardMotion";
import { type MoveRules, useMoveInput } from "../hooks/useMoveInput";
import type { BoardMarks } from "../logic/boardTypes";
import { markedSquares } from "../logic/squareStates";
import { BoardCanvas } from "./BoardCanvas";
import { SquareGrid } from "./SquareGrid";

interface BoardProps extends MoveRules {
  size: number;
  /** The side at the bottom. */
  orientation: Color;
  /** A new one clears the board, which shows it and then slides to `position`. */
  setup: Position;
  marks: BoardMarks;
}

/** Knows no chess rules: it shows what it is given and reports a move. */
export function Board({
  size,
  orientation,
  setup,
  marks,
  ...rules
}: BoardProps) {
  const { position, movable } = rules;
  const squareSize = size / 8;
  const { selection, release, refusals, input } = useMoveInput(rules, setup);
  const marked = useMemo(
    () => markedSquares(marks, selection),
    [marks, selection],
  );
  const motion = useBoardMotion({
    setup,
    position,
    orientation,
    marked,
    release,
    refusals,
  });
  const gesture = useBoardGesture(
    squareSize,
    orientation,
    movable,
    motion,
    input,
  );

  return (
    <View style={{ width: size, height: size }} testID="board">
      <BoardCanvas
        squareSize={squareSize}
        orientation={orientation}
        {...motion}
      />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <SquareGrid
            position={position}
            orientation={orientation}
            marked={marked}
            onActivate={input.activate}
          />
        </View>
      </GestureDetector>
    </View>
  );
}
