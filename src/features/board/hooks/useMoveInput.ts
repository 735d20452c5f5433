import { useLayoutEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import {
  type Color,
  colorOf,
  type Move,
  type Position,
  type Square,
} from "../../../models/Chess";
import type { Release, Selection } from "../logic/boardTypes";

export interface MoveRules {
  position: Position;
  /** Whose pieces can be picked up. */
  movable: Color | null;
  /** Null while they cannot be known yet; any move is then reported. */
  destinationsOf: ((from: Square) => Square[]) | null;
  onMove: (move: Move) => void;
}

export interface MoveInput {
  press: (square: Square) => void;
  /** The finger came up where it went down. */
  tap: (square: Square) => void;
  /** A drag ended; without a square it was called off. */
  drop: (release: Release, to: Square | null) => void;
  activate: (square: Square) => void;
}

function canPickUp({ position, movable }: MoveRules, square: Square): boolean {
  const piece = position[square];
  return piece !== undefined && colorOf(piece) === movable;
}

/** Turns presses, taps and drops into a selection and moves. */
export function useMoveInput(rules: MoveRules, setup: Position) {
  const { t } = useTranslation();
  const [picked, setPicked] = useState<Square | null>(null);
  const [release, setRelease] = useState<Release>();
  const [refusals, setRefusals] = useState(0);
  // A press and its tap can both arrive before React renders in between.
  const live = useRef({ rules, picked, pickedByThisPress: false });

  useLayoutEffect(() => {
    live.current.rules = rules;
  });
  useLayoutEffect(() => {
    live.current.picked = null;
    setPicked(null);
  }, [setup]);

  const input = useMemo((): MoveInput => {
    const now = live.current;
    const pick = (square: Square | null) => {
      now.picked = square;
      setPicked(square);
    };
    const tryMove = (move: Move) => {
      if (!canPickUp(now.rules, move.from)) return;
      if (now.rules.destinationsOf?.(move.from).includes(move.to) === false) {
        setRefusals((count) => count + 1);
        AccessibilityInfo.announceForAccessibility(
          t("board.illegal", { ...move }),
        );
      } else {
        now.rules.onMove(move);
      }
    };
    const press = (square: Square) => {
      now.pickedByThisPress =
        square !== now.picked &&
        canPickUp(now.rules, square) &&
        // An own piece can be a destination: the king castles onto its rook.
        !(
          now.picked && now.rules.destinationsOf?.(now.picked).includes(square)
        );
      if (now.pickedByThisPress) pick(square);
    };
    const tap = (to: Square) => {
      const from = now.picked;
      if (!from || now.pickedByThisPress) return;
      pick(null);
      if (from !== to) tryMove({ from, to });
    };
    return {
      press,
      tap,
      drop(released, to) {
        pick(null);
        setRelease(released);
        if (to) tryMove({ from: released.square, to });
      },
      activate(square) {
        press(square);
        tap(square);
      },
    };
  }, [t]);

  const { destinationsOf } = rules;
  const selected = picked && canPickUp(rules, picked) ? picked : null;
  const selection = useMemo(
    (): Selection => ({
      selected,
      destinations: (selected && destinationsOf?.(selected)) ?? [],
    }),
    [selected, destinationsOf],
  );

  return { selection, release, refusals, input };
}
