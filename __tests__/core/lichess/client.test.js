import { once } from "node:events";

import { DRILLS } from "../../../dev/fixtures/drills";
import { startProvider } from "../../../scripts/driver/provider";
import { createLichessClient } from "../../../src/core/lichess/client";

let provider;
let client;

beforeEach(async () => {
  provider = await startProvider([DRILLS.recapture]);
  client = createLichessClient({
    baseUrl: `${provider.url}/`,
    userAgent: "Rookgate/1.2.3",
  });
});
afterEach(() => {
  jest.useRealTimers();
  provider.close();
});

test("it asks both endpoints anonymously and reads the fields it needs", async () => {
  expect(await client.fetchNext("harder")).toEqual({
    id: "recapture",
    rating: 1234,
    pgn: "e4 d5",
    initialPly: 1,
    solution: ["b1c3", "d5e4", "c3e4"],
    themes: ["quietMove"],
  });
  expect(await client.fetchBatch("easiest", 7)).toHaveLength(7);

  const headers = {
    accept: "application/json",
    "user-agent": "Rookgate/1.2.3",
  };
  expect(
    provider.asks.map(({ request }) => [request.url, request.headers]),
  ).toMatchObject([
    ["/api/puzzle/next?difficulty=harder", headers],
    ["/api/puzzle/batch/mix?difficulty=easiest&nb=7", headers],
  ]);
});

test("it makes one request at a time, also after a failure", async () => {
  const log = [];
  provider.answer = (response) => {
    log.push("asked");
    setTimeout(() => {
      log.push("answered");
      response.writeHead(404).end();
    }, 30);
  };
  await Promise.allSettled([
    client.fetchNext("normal"),
    client.fetchBatch("normal", 2),
  ]);
  expect(log).toEqual(["asked", "answered", "asked", "answered"]);
});

test.each([
  [429, "busy"],
  [500, "busy"],
  [503, "busy"],
  [400, "refused"],
  [404, "refused"],
])("status %i is %s", async (status, failure) => {
  provider.answer = (response) => response.writeHead(status).end("<html>");
  await expect(client.fetchNext("normal")).rejects.toMatchObject({ failure });
});

test("it gives up after ten seconds, and no sooner", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  const failed = jest.fn();
  const asked = new Promise((resolve) => (provider.answer = resolve));
  const request = client.fetchNext("normal").catch(failed);
  await asked;
  await jest.advanceTimersByTimeAsync(9_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await request;
  expect(failed.mock.calls).toMatchObject([[{ failure: "offline" }]]);
});

test.each([
  [1_000_000, "recapture"],
  [1_000_001, undefined],
])("a streamed body of %i bytes yields %s", async (bytes, id) => {
  provider.answer = (response) => {
    response.write(JSON.stringify(DRILLS.recapture).padEnd(bytes));
    response.end();
  };
  expect((await client.fetchNext("normal"))?.id).toBe(id);
});

test("it hangs up on a body without end", async () => {
  let closed;
  provider.answer = (response) => {
    closed = once(response, "close");
    const pour = () => response.write(" ".repeat(100_000));
    response.on("drain", pour);
    pour();
  };
  expect(await client.fetchNext("normal")).toBeNull();
  await closed;
});
