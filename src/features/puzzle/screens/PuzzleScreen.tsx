import { useAtomValue } from "jotai";
import { useState } from "react";
import {
  type LayoutRectangle,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { unlockChoiceAtom } from "../../unlock/atoms/choiceAtoms";
import { UnlockSheet } from "../../unlock/components/UnlockSheet";
import { type Sitting, sittingAtom } from "../atoms/puzzleAtoms";
import { GiveUpPrompt } from "../components/GiveUpPrompt";
import { PromotionSheet } from "../components/PromotionSheet";
import { PuzzleActions } from "../components/PuzzleActions";
import { PuzzleBoard } from "../components/PuzzleBoard";
import { PuzzleHeader } from "../components/PuzzleHeader";
import { PuzzleNotes } from "../components/PuzzleNotes";
import { WaitingCard } from "../components/WaitingCard";
import { useReview } from "../hooks/useReview";
import { sideToMove } from "../logic/notation";
import { layOutPuzzle } from "../logic/screenLayout";

export function PuzzleScreen() {
  const sitting = useAtomValue(sittingAtom);
  const [area, setArea] = useState<LayoutRectangle>();
  return (
    <View
      style={styles.screen}
      onLayout={(event) => setArea(event.nativeEvent.layout)}
      testID="puzzle-screen"
    >
      {sitting && area && <PuzzleTable sitting={sitting} area={area} />}
    </View>
  );
}

interface PuzzleTableProps {
  sitting: Sitting;
  area: LayoutRectangle;
}

function PuzzleTable({ sitting, area }: PuzzleTableProps) {
  const { app, attempt } = sitting;
  const insets = useSafeAreaInsets();
  const { fontScale, scale } = useWindowDimensions();
  const choice = useAtomValue(unlockChoiceAtom);
  const { review, goToStep } = useReview(attempt);
  const { header, board, panel } = layOutPuzzle({
    ...area,
    insets,
    fontScale,
    pixelRatio: scale,
  });
  const sheetFrame = {
    left: panel.left,
    width: panel.width,
    maxHeight: area.height - panel.top,
  };
  const promoting = attempt?.phase.name === "promoting";

  return (
    <>
      <View
        aria-hidden={promoting || choice?.raised}
        style={StyleSheet.absoluteFill}
      >
        <View style={[styles.part, header]}>
          <PuzzleHeader app={app} puzzle={attempt?.puzzle} />
        </View>
        <View style={[styles.part, styles.onTop, board]}>
          <View aria-hidden={!attempt}>
            <PuzzleBoard size={board.width} attempt={attempt} review={review} />
          </View>
          {!attempt && <WaitingCard app={app} />}
        </View>
        <View style={[styles.part, panel]}>
          <PuzzleNotes {...sitting} review={review} onStep={goToStep} />
          {!choice?.raised && <PuzzleActions {...sitting} />}
        </View>
      </View>
      <GiveUpPrompt {...sitting} />
      {promoting && (
        <PromotionSheet
          color={sideToMove(attempt.puzzle.fen)}
          frame={sheetFrame}
        />
      )}
      {choice && (
        <UnlockSheet
          key={choice.attempt.puzzle.id}
          choice={choice}
          frame={sheetFrame}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  part: { position: "absolute" },
  // A dragged piece passes over the neighbours.
  onTop: { zIndex: 1 },
});
