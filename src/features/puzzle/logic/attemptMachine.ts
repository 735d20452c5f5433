import type { AttemptProgress } from "../../../models/Attempt";
import type { Move, Promotion } from "../../../models/Chess";
import type { Puzzle } from "../../../models/Puzzle";
import { judgeMove } from "./judge";
import { parseUci } from "./notation";
import { replayLine } from "./replay";
import type { Ply } from "./rules";

type Phase =
  | { name: "solving" }
  | { name: "promoting"; move: Move }
  /** A move made during the wait is held, and judged after the reply. */
  | { name: "replying"; premove?: Move }
  | { name: "solved" }
  | { name: "failed"; wrong: Ply; best: Ply }
  | { name: "abandoned" };

export interface Attempt {
  puzzle: Puzzle;
  /** The correct moves and the replies so far. */
  line: Ply[];
  phase: Phase;
}

export type AttemptEvent =
  | { type: "move"; move: Move }
  | { type: "promote"; promotion: Promotion }
  /** Withdraws a move that has not been judged yet. */
  | { type: "takeBack" }
  | { type: "reply" }
  | { type: "giveUp" };

export function startAttempt(puzzle: Puzzle): Attempt {
  return { puzzle, line: [], phase: { name: "solving" } };
}

export function restoreSolvedAttempt(puzzle: Puzzle): Attempt {
  const line = replayLine(puzzle.fen, puzzle.solution);
  return { puzzle, line, phase: { name: "solved" } };
}

/** Returns the same object when the event changes nothing. */
export function advance(attempt: Attempt, event: AttemptEvent): Attempt {
  const { phase } = attempt;
  if (hasEnded(attempt)) return attempt;

  switch (event.type) {
    case "move":
      if (phase.name === "solving") return submit(attempt, event.move);
      return phase.name === "replying"
        ? { ...attempt, phase: { name: "replying", premove: event.move } }
        : attempt;
    case "promote":
      return phase.name === "promoting"
        ? submit(attempt, { ...phase.move, promotion: event.promotion })
        : attempt;
    case "takeBack":
      if (phase.name === "promoting") {
        return { ...attempt, phase: { name: "solving" } };
      }
      return phase.name === "replying" && phase.premove
        ? { ...attempt, phase: { name: "replying" } }
        : attempt;
    case "reply":
      return phase.name === "replying"
        ? playReply(attempt, phase.premove)
        : attempt;
    case "giveUp":
      return { ...attempt, phase: { name: "abandoned" } };
  }
}

function submit(attempt: Attempt, move: Move): Attempt {
  const remaining = remainingMoves(attempt);
  const judgement = judgeMove(latestPly(attempt).fen, move, remaining);
  switch (judgement.verdict) {
    case "illegal":
      return attempt;
    case "needsPromotion":
      return { ...attempt, phase: { name: "promoting", move } };
    case "wrong":
      return {
        ...attempt,
        phase: { name: "failed", wrong: judgement.ply, best: judgement.best },
      };
    case "correct":
      return {
        ...attempt,
        line: [...attempt.line, judgement.ply],
        phase: { name: remaining.length === 1 ? "solved" : "replying" },
      };
  }
}

function playReply(attempt: Attempt, premove?: Move): Attempt {
  const reply = remainingMoves(attempt).slice(0, 1);
  const replied: Attempt = {
    ...attempt,
    line: [...attempt.line, ...replayLine(latestPly(attempt).fen, reply)],
    phase: { name: "solving" },
  };
  return premove ? submit(replied, premove) : replied;
}

export function remainingMoves({ puzzle, line }: Attempt): string[] {
  return puzzle.solution.slice(line.length);
}

/** The opponent's move that sets the puzzle. */
export function openingPly(puzzle: Puzzle): Ply {
  const { lastMove, lastMoveSan, fen } = puzzle;
  return { move: parseUci(lastMove), san: lastMoveSan, fen };
}

export function latestPly({ puzzle, line }: Attempt): Ply {
  return line.at(-1) ?? openingPly(puzzle);
}

export function progressOf({ phase, line }: Attempt): AttemptProgress {
  const movesCorrect = Math.ceil(line.length / 2);
  switch (phase.name) {
    case "solved":
    case "failed":
    case "abandoned":
      return { result: phase.name, movesCorrect };
    default:
      return { result: "inProgress", movesCorrect };
  }
}

export function hasEnded(attempt: Attempt): boolean {
  return progressOf(attempt).result !== "inProgress";
}
