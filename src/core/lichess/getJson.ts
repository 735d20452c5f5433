import { PuzzleSourceError } from "../platform/puzzleSource";

const MAX_BODY_BYTES = 1_000_000;

/** Resolves with undefined when the body is oversized or is not JSON. */
export async function getJson(
  url: string,
  headers: Record<string, string>,
  timeoutMs: number,
): Promise<unknown> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    // On Android this is Expo's fetch, which streams like a browser's.
    const response = await fetch(url, {
      headers,
      credentials: "omit",
      signal: controller.signal,
    });
    if (response.status === 429 || response.status >= 500) {
      throw new PuzzleSourceError("busy");
    }
    if (!response.ok) throw new PuzzleSourceError("refused");
    return await readJson(response);
  } catch (error) {
    throw error instanceof PuzzleSourceError
      ? error
      : new PuzzleSourceError("offline", error);
  } finally {
    clearTimeout(timer);
    // Stops the download of a body that was not read to its end.
    controller.abort();
  }
}

async function readJson({ body, headers }: Response): Promise<unknown> {
  if (!body || Number(headers.get("Content-Length")) > MAX_BODY_BYTES) return;

  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = "";
  let bytes = 0;
  for (;;) {
    const chunk = await reader.read();
    if (chunk.done) break;
    bytes += chunk.value.byteLength;
    if (bytes > MAX_BODY_BYTES) return;
    text += decoder.decode(chunk.value, { stream: true });
  }

  try {
    return JSON.parse(text);
  } catch {
    return;
  }
}
