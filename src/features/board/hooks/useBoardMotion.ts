import { useLayoutEffect, useRef } from "react";
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";

import { useMotionSetting } from "../../../hooks/useMotionSetting";
import type { Color, Position } from "../../../models/Chess";
import type { Scene } from "../drawing/frame";
import type { HeldPiece, Release } from "../logic/boardTypes";
import type { MarkedSquares } from "../logic/squareStates";
import { isSamePosition, planTransition } from "../logic/transition";

const SLIDE_MS = 200;
const SHAKE_MS = 320;
// Lets the eye find the board before its first piece moves.
const SETUP_PAUSE_MS = 250;

export interface BoardMotion {
  scene: SharedValue<Scene>;
  slide: SharedValue<number>;
  shake: SharedValue<number>;
  held: SharedValue<HeldPiece | null>;
}

interface BoardState {
  setup: Position;
  position: Position;
  orientation: Color;
  marked: MarkedSquares;
  release: Release | undefined;
  /** Each increase shakes the board. */
  refusals: number;
}

/** Hands each change to the UI thread in one piece, so no frame shows half. */
export function useBoardMotion(state: BoardState): BoardMotion {
  const reduceMotion = useMotionSetting();
  const { position, marked } = state;
  const scene = useSharedValue<Scene>(() => ({
    position,
    marked,
    sprites: planTransition(state.setup, state.setup, state.orientation),
  }));
  const slide = useSharedValue(1);
  const shake = useSharedValue(1);
  const held = useSharedValue<HeldPiece | null>(null);
  const shown = useRef<BoardState>(null);

  useLayoutEffect(() => {
    const last = shown.current;
    shown.current = state;

    const isNew = state.setup !== last?.setup;
    const released = state.release !== last?.release;
    const refused = state.refusals > (last?.refusals ?? 0);
    const sprites =
      isNew || released || !isSamePosition(position, last.position)
        ? planTransition(
            isNew ? state.setup : last.position,
            position,
            state.orientation,
            released ? state.release : undefined,
          )
        : null;
    if (!sprites && !refused && marked === last?.marked) return;

    scheduleOnUI(() => {
      "worklet";
      scene.set({ position, marked, sprites: sprites ?? scene.get().sprites });
      if (isNew || (released && !held.get()?.lifted)) held.set(null);
      if (sprites) {
        const glide = withTiming(1, { duration: SLIDE_MS, reduceMotion });
        slide.set(0);
        slide.set(
          isNew ? withDelay(SETUP_PAUSE_MS, glide, reduceMotion) : glide,
        );
      }
      if (refused) {
        shake.set(0);
        shake.set(
          withTiming(1, {
            duration: SHAKE_MS,
            easing: Easing.linear,
            reduceMotion,
          }),
        );
      }
    });
  });

  return { scene, slide, shake, held };
}
