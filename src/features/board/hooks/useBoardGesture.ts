import { useMemo } from "react";
import {
  Gesture,
  type GestureTouchEvent,
  PointerType,
} from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Color, Piece, Square } from "../../../models/Chess";
import type { Point } from "../logic/boardTypes";
import { centerOf, distance, squareAt } from "../logic/geometry";
import type { BoardMotion } from "./useBoardMotion";
import type { MoveInput } from "./useMoveInput";

// Both in squares. A thumb that rolls over a border has still only tapped.
const LIFT_DISTANCE = 0.12;
const SMEAR_DISTANCE = 0.38;

interface Touch {
  square: Square;
  start: Point;
  /** The piece that this touch may drag. */
  piece: Piece | undefined;
  /** Tapping this piece would castle, so pulling at it must never be a tap. */
  isDestination: boolean;
  dragged: boolean;
}

/** Follows one finger on the UI thread. React hears of its start and end only. */
export function useBoardGesture(
  squareSize: number,
  orientation: Color,
  movable: Color | null,
  { scene, held }: BoardMotion,
  { press, tap, drop }: MoveInput,
) {
  const touch = useSharedValue<Touch | null>(null);

  return useMemo(() => {
    const fingerOf = ({ changedTouches }: GestureTouchEvent): Point => {
      "worklet";
      const { x, y } = changedTouches[0] ?? { x: -1, y: -1 };
      return { x: x / squareSize, y: y / squareSize };
    };

    const follow = (finger: Point) => {
      "worklet";
      const current = touch.get();
      if (!current) return;
      const { square, piece } = current;
      const travel = distance(current.start, finger);
      const leftSquare = squareAt(finger, orientation) !== square;
      if (
        travel > SMEAR_DISTANCE &&
        (leftSquare || (piece && current.isDestination))
      ) {
        touch.set({ ...current, dragged: true });
      }
      if (piece && (travel > LIFT_DISTANCE || held.get()?.lifted)) {
        held.set({ piece, square, finger, lifted: true });
      }
    };

    const letGo = (over: Square | null) => {
      "worklet";
      const dragged = held.get();
      touch.set(null);
      if (!dragged?.lifted) return;
      const { square, piece } = dragged;
      // A reply can capture the piece while it is being dragged.
      const to = scene.get().position[square] === piece && over ? over : square;
      const at = centerOf(to, orientation);
      held.set({ ...dragged, finger: at, lifted: false });
      scheduleOnRN(drop, { square, at }, to === square ? null : to);
    };

    return Gesture.Manual()
      .onTouchesDown((event) => {
        "worklet";
        const start = fingerOf(event);
        const square = squareAt(start, orientation);
        // Keys reach the squares as clicks.
        const isKey = event.pointerType === PointerType.KEY;
        if (!square || isKey || event.numberOfTouches > 1) {
          letGo(null);
          return;
        }
        const under = scene.get().position[square];
        const piece = movable && under?.startsWith(movable) ? under : undefined;
        const isDestination = scene.get().marked.destination.includes(square);
        touch.set({ square, start, piece, isDestination, dragged: false });
        scheduleOnRN(press, square);
      })
      .onTouchesMove((event) => {
        "worklet";
        follow(fingerOf(event));
      })
      .onTouchesUp((event, manager) => {
        "worklet";
        const finger = fingerOf(event);
        follow(finger);
        const ended = touch.get();
        if (ended?.dragged) {
          letGo(squareAt(finger, orientation));
        } else if (ended) {
          touch.set(null);
          if (held.get()?.lifted) held.set(null);
          scheduleOnRN(tap, ended.square);
        }
        if (event.numberOfTouches === 0) manager.end();
      })
      .onFinalize(() => {
        "worklet";
        letGo(null);
      });
  }, [squareSize, orientation, movable, scene, held, touch, press, tap, drop]);
}
