import type { IncomingMessage, ServerResponse } from "node:http";

import { fixtureResponse } from "../../dev/fixtures/responses";
import type { Difficulty } from "../../src/models/Puzzle";
import { listenOnLoopback } from "../browser";

interface Ask {
  endpoint: "next" | "batch";
  difficulty: Difficulty;
  count: number;
  request: IncomingMessage;
}

type Answer = (response: ServerResponse, ask: Ask) => void;

export function sendPuzzles(
  response: ServerResponse,
  ask: Ask,
  puzzles: unknown[],
): void {
  response.setHeader("Content-Type", "application/json");
  response.end(
    JSON.stringify(ask.endpoint === "batch" ? { puzzles } : puzzles[0]),
  );
}

/**
 * The puzzle API on loopback. It serves `first`, then the fixtures without end,
 * unless `answer` is set.
 */
export async function startProvider(first: unknown[] = []) {
  let served = 0;
  const provider = {
    queue: [...first],
    asks: [] as Ask[],
    answer: null as Answer | null,
    serve: (response: ServerResponse, ask: Ask) => {
      const next = () =>
        provider.queue.shift() ?? fixtureResponse(ask.difficulty, served++);
      sendPuzzles(response, ask, Array.from({ length: ask.count }, next));
    },
  };

  const server = await listenOnLoopback((request, response) => {
    const { pathname, searchParams } = new URL(
      request.url ?? "",
      "http://localhost",
    );
    const ask: Ask = {
      endpoint: pathname === "/api/puzzle/batch/mix" ? "batch" : "next",
      difficulty: searchParams.get("difficulty") as Difficulty,
      count: Number(searchParams.get("nb") ?? 1),
      request,
    };
    provider.asks.push(ask);
    response.setHeader("Access-Control-Allow-Origin", "*");
    (provider.answer ?? provider.serve)(response, ask);
  });
  return Object.assign(provider, server);
}
