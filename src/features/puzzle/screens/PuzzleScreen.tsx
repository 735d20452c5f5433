import { useAtomValue } from "jotai";
import { useState } from "react";
import {
  type LayoutRectangle,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TIGHT_FONT_SCALE } from "../../../app/spacing";
import { TapShield } from "../../../components/TapShield";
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
import { useEndedAttempt } from "../hooks/useEndedAttempt";
import { useReview } from "../hooks/useReview";
import { sideToMove } from "../logic/notation";
import { layOutPuzzle } from "../logic/screenLayout";

// With less, a sheet would cut the hint line in half.
const ROOM_FOR_SHEET_AND_HINT = 350;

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
  const ended = useEndedAttempt(attempt);
  const offered = useAtomValue(unlockChoiceAtom);
  const choice = ended && offered;
  // Under the unlock choice the board shows the final position.
  const { review, goToStep } = useReview(choice?.raised ? null : ended);
  const { header, board, panel } = layOutPuzzle({
    ...area,
    insets,
    // Larger text scrolls rather than shrinking the board further.
    fontScale: Math.min(fontScale, TIGHT_FONT_SCALE),
    pixelRatio: scale,
  });
  const sheetFrame = {
    left: panel.left,
    width: panel.width,
    maxHeight: area.height - panel.top,
  };
  const promoting = attempt?.phase.name === "promoting";
  const sheetUp = promoting || choice?.raised;
  const crowded = sheetUp && panel.height < ROOM_FOR_SHEET_AND_HINT;

  return (
    <>
      {/* Never flattened, or Android would move the canvas to a new parent. */}
      <View
        collapsable={false}
        aria-hidden={sheetUp}
        style={StyleSheet.absoluteFill}
      >
        <View style={[styles.part, header]}>
          <PuzzleHeader app={app} puzzle={attempt?.puzzle} />
        </View>
        <View style={[styles.part, styles.onTop, board]}>
          <View collapsable={false} aria-hidden={!attempt}>
            <PuzzleBoard size={board.width} attempt={attempt} review={review} />
          </View>
          {!attempt && <WaitingCard app={app} />}
        </View>
        <View style={[styles.part, panel, crowded && styles.unseen]}>
          <PuzzleNotes {...sitting} review={review} onStep={goToStep} />
          {!choice?.raised && <PuzzleActions app={app} ended={ended} />}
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
      <TapShield armed={promoting || choice?.raised === false} area={panel} />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  part: { position: "absolute" },
  // A dragged piece passes over the neighbours.
  onTop: { zIndex: 1 },
  unseen: { opacity: 0 },
});
