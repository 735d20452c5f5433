import {
  createLichessClient,
  LICHESS_URL,
  REQUEST_TIMEOUT_MS,
} from "../../src/core/lichess/client";
import { readBatch } from "../../src/core/lichess/responses";
import {
  type PuzzleSource,
  PuzzleSourceError,
} from "../../src/core/platform/puzzleSource";
import type { Difficulty } from "../../src/models/Puzzle";
import { fixtureResponse } from "../fixtures/responses";
import type { Phone } from "./phone";

function createStandIn(phone: Phone): PuzzleSource {
  const fetchBatch = async (difficulty: Difficulty, count: number) => {
    const { airplaneMode, providerMode, served } = phone.state;
    if (airplaneMode) throw new PuzzleSourceError("offline");
    if (providerMode === "429") throw new PuzzleSourceError("busy");
    if (providerMode === "empty") return [];
    if (providerMode === "timeout") {
      await new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS));
      throw new PuzzleSourceError("offline");
    }

    const first = served[difficulty] ?? 0;
    phone.update({ served: { ...served, [difficulty]: first + count } });
    return readBatch({
      puzzles: Array.from({ length: count }, (_, index) =>
        fixtureResponse(difficulty, first + index),
      ),
    });
  };
  return {
    fetchBatch,
    fetchNext: async (difficulty) =>
      (await fetchBatch(difficulty, 1))[0] ?? null,
  };
}

/** Follows the control panel's airplane and provider modes. */
export function createPuzzleSource(phone: Phone): PuzzleSource {
  const standIn = createStandIn(phone);
  const client = createLichessClient({
    baseUrl: phone.lichessUrl ?? LICHESS_URL,
  });
  const current = () => {
    const { airplaneMode, providerMode } = phone.state;
    const wantsClient =
      providerMode === "live" ||
      (providerMode === "fixtures" && phone.lichessUrl);
    return wantsClient && !airplaneMode ? client : standIn;
  };
  return {
    fetchNext: (difficulty) => current().fetchNext(difficulty),
    fetchBatch: (difficulty, count) => current().fetchBatch(difficulty, count),
  };
}
