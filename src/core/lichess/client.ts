import { createQueue } from "../async/queue";
import type { PuzzleSource } from "../platform/puzzleSource";
import { getJson } from "./getJson";
import { readBatch, readPuzzle } from "./responses";

export const LICHESS_URL = "https://lichess.org";
export const REQUEST_TIMEOUT_MS = 10_000;

interface LichessOptions {
  baseUrl: string;
  userAgent?: string;
  timeoutMs?: number;
}

export function createLichessClient({
  baseUrl,
  userAgent,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: LichessOptions): PuzzleSource {
  const apiUrl = `${baseUrl.replace(/\/$/, "")}/api/puzzle`;
  const headers = {
    Accept: "application/json",
    ...(userAgent && { "User-Agent": userAgent }),
  };
  // Lichess asks its clients to make one request at a time.
  const enqueue = createQueue();
  const get = (path: string) =>
    enqueue(() => getJson(`${apiUrl}/${path}`, headers, timeoutMs));

  return {
    fetchNext: (difficulty) =>
      get(`next?difficulty=${difficulty}`).then(readPuzzle),
    fetchBatch: (difficulty, count) =>
      get(`batch/mix?difficulty=${difficulty}&nb=${count}`).then(readBatch),
  };
}
