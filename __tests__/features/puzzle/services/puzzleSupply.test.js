import fc from "fast-check";

import { DRILLS } from "../../../../dev/fixtures/drills";
import {
  sendPuzzles,
  startProvider,
} from "../../../../scripts/driver/provider";
import { startRuntime } from "../../../../src/app/runtime";
import { cachedCountAtom } from "../../../../src/atoms/storedAtoms";
import { faultsAtom } from "../../../../src/atoms/troubleAtoms";
import { createLichessClient } from "../../../../src/core/lichess/client";
import { waitReasonAtom } from "../../../../src/features/puzzle/atoms/puzzleAtoms";
import { refillCache } from "../../../../src/features/puzzle/services/puzzleSupply";
import { openPuzzle } from "../../../../src/features/puzzle/services/sitting";
import { setDifficulty } from "../../../../src/features/settings/services/settingChanges";
import { MINUTE, TestPhone } from "../../../support/testPhone";

let provider;

beforeEach(async () => {
  provider = await startProvider();
  // Only the test moves the wall clock; timers and sockets stay real.
  jest.spyOn(Date, "now").mockReturnValue(Date.parse("2027-03-10T12:00Z"));
});
afterEach(() => {
  jest.restoreAllMocks();
  provider.close();
});

const start = (timeoutMs) =>
  TestPhone.start({
    source: createLichessClient({ baseUrl: provider.url, timeoutMs }),
  });

const drill = (id, puzzle, game) => ({
  game: { ...DRILLS.recapture.game, ...game },
  puzzle: { ...DRILLS.recapture.puzzle, id, ...puzzle },
});
const sending =
  (...puzzles) =>
  (response, ask) =>
    sendPuzzles(response, ask, puzzles);
const status = (code) => (response) => response.writeHead(code).end();
const asked = () =>
  provider.asks.map((ask) => `${ask.endpoint} ${ask.difficulty} ${ask.count}`);

test("it refills on start, after a use, on a change of level and on return", async () => {
  const phone = await start();
  await phone.run(openPuzzle, null);
  provider.answer = (response) => response.destroy();
  await phone.run(setDifficulty, "harder");
  provider.answer = null;
  phone.open("app.rookgate");
  await phone.settle();
  await phone.run(setDifficulty, "normal");
  expect(asked()).toEqual([
    "batch normal 10",
    "batch normal 1",
    "batch harder 10",
    "batch harder 10",
  ]);
  expect(
    phone.column(
      "select count(*) from puzzles where usedAt is null group by difficulty",
    ),
  ).toEqual([10, 10]);
});

test("a cached puzzle is on the board before any request is made", async () => {
  const phone = await start();
  phone.begin(openPuzzle, null);
  expect(phone.attempt.phase.name).toBe("solving");
  expect(provider.asks).toHaveLength(1);
  await phone.settle();
});

describe.each([
  ["429", status(429), "busy", 1],
  ["500", status(500), "busy", 1],
  ["404", status(404), "unusable", 4],
  ["a dropped connection", (response) => response.destroy(), "offline", 1],
  ["a hang before the body", () => {}, "offline", 1],
  [
    "a hang in the body",
    (response) => response.write('{"puzzles":['),
    "offline",
    1,
  ],
  [
    "a captive portal",
    (response) => response.end("<html>Sign in</html>"),
    "unusable",
    4,
  ],
  [
    "cut-off JSON",
    (response) => response.end(JSON.stringify(drill("a")).slice(0, -9)),
    "unusable",
    4,
  ],
  ["JSON of another shape", (response) => response.end("null"), "unusable", 4],
  [
    "a missing field",
    sending(drill("a", { solution: undefined })),
    "unusable",
    4,
  ],
  [
    "an illegal game",
    sending(drill("a", {}, { pgn: "e4 Ke2" })),
    "unusable",
    4,
  ],
  [
    "an illegal solution",
    sending(drill("a", { solution: ["a1a8"] })),
    "unusable",
    4,
  ],
  ["an empty batch", sending(), "unusable", 4],
  [
    "a 50 MB body",
    (response) => response.end(Buffer.alloc(50e6, " ")),
    "unusable",
    4,
  ],
])("after %s", (name, answer, reason, requests) => {
  const timeoutMs = name.includes("hang") ? 1500 : undefined;

  test(`an empty cache reports "${reason}" and the app stays locked`, async () => {
    provider.answer = answer;
    const phone = await start(timeoutMs);
    expect(provider.asks).toHaveLength(requests);
    await phone.ask();
    expect([
      phone.attempt,
      phone.get(waitReasonAtom),
      phone.get(faultsAtom),
    ]).toEqual([null, reason, []]);
    expect(phone.state.plan.apps).toMatchObject([{ blocked: "always" }]);
  });

  test("a filled cache still serves, and loses nothing", async () => {
    const phone = await start(timeoutMs);
    provider.answer = answer;
    await phone.ask();
    expect([phone.attempt.phase.name, phone.get(cachedCountAtom)]).toEqual([
      "solving",
      9,
    ]);
  });
});

test("one bad puzzle does not spoil its batch, nor does an unknown field", async () => {
  provider.answer = sending(
    drill("first", { plays: 3, novelty: { deep: true } }),
    null,
    drill("illegal", { solution: ["a1a8"] }),
    drill("unrated", { rating: "high" }),
    drill("first"),
    drill("themeless", { themes: undefined }),
  );
  const phone = await start();
  expect(phone.column("select id from puzzles order by rowid")).toEqual([
    "first",
    "themeless",
  ]);
});

test("an overlong batch fills the cache to ten and no further", async () => {
  provider.answer = sending(
    ...Array.from({ length: 30 }, (_, id) => drill(`p${id}`)),
  );
  expect((await start()).get(cachedCountAtom)).toBe(10);
});

test("the same puzzle for ever is used once", async () => {
  provider.answer = sending(drill("same"));
  const phone = await start();
  expect(provider.asks).toHaveLength(5);
  await phone.run(openPuzzle, null);
  await phone.run(openPuzzle, null);
  expect([phone.attempt, phone.get(waitReasonAtom)]).toEqual([
    null,
    "unusable",
  ]);
  expect(provider.asks).toHaveLength(13);
});

test("a refused batch falls back to single puzzles", async () => {
  provider.answer = (response, ask) =>
    (ask.endpoint === "batch" ? status(403) : provider.serve)(response, ask);
  expect((await start()).get(cachedCountAtom)).toBe(10);
  expect(asked()).toEqual([
    "batch normal 10",
    ...Array(10).fill("next normal 1"),
  ]);
});

test("a waiting screen gets a puzzle that an earlier activity fetched", async () => {
  const phone = await TestPhone.create({ lichessUrl: provider.url });
  phone.startProcess();
  const { services } = phone.process;
  const firstAsk = new Promise(
    (resolve) => (provider.answer = (...request) => resolve(request)),
  );
  (await startRuntime(services)).stop();
  phone.sendRequest({ kind: "unlock", packageName: "example.browser" });
  phone.runtime = await startRuntime(services);

  const request = await firstAsk;
  provider.answer = async (response) => {
    while (phone.column("select id from puzzles").length < 10)
      await new Promise(setImmediate);
    response.destroy();
  };
  provider.serve(...request);
  await phone.settle();
  expect(phone.results()).toEqual(["inProgress"]);
});

test("an empty level never borrows from another", async () => {
  const phone = await start();
  provider.answer = status(429);
  await phone.run(setDifficulty, "hardest");
  await phone.ask();
  expect(phone.attempt).toBeNull();
});

test("an hour of 429 gets one request a minute, whoever asks", async () => {
  provider.answer = status(429);
  const phone = await start();
  const askers = [
    () => phone.run(refillCache),
    () => phone.ask(),
    () => phone.run(setDifficulty, "easier"),
    () => phone.restart(),
    () => phone.run(setDifficulty, "harder"),
  ];
  for (let step = 1; step <= 360; step++) {
    phone.advanceClock(10_000);
    await askers[step % askers.length]();
    expect(provider.asks).toHaveLength(1 + Math.floor(step / 6));
  }
});

test("a clock set back does not stretch the wait", async () => {
  provider.answer = status(500);
  const phone = await start();
  provider.answer = null;
  phone.advanceClock(-600 * MINUTE);
  await phone.run(refillCache);
  expect(phone.get(cachedCountAtom)).toBe(0);
  phone.advanceClock(MINUTE);
  await phone.run(refillCache);
  expect(phone.get(cachedCountAtom)).toBe(10);
});

test("a change of level during a refill labels each puzzle as it was fetched", async () => {
  const phone = await start();
  provider.answer = (response, ask) => {
    phone.begin(setDifficulty, "hardest");
    provider.serve(response, ask);
  };
  await phone.run(setDifficulty, "easiest");
  const levelsOf = (ratings) =>
    phone.column(`select difficulty from puzzles where rating ${ratings}`);
  expect(levelsOf("<= 1000")).toEqual(Array(10).fill("easiest"));
  expect(levelsOf(">= 1900")).toEqual(Array(10).fill("hardest"));
});

test.each([1, 2, 3])(
  "a puzzle every 20 s for an hour stays within the credits (seed %i)",
  async (seed) => {
    const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 12_000 });
    const pools = [];
    let minute = 0;
    let credits = 300;
    provider.answer = (response, ask) => {
      credits -= ask.endpoint === "next" ? 5 : ask.count;
      if (credits < 0) return status(429)(response);
      const pool = (pools[minute] ??= Array.from(
        { length: 150 },
        () => `p${draws.pop() % 10_000}`,
      ));
      const ids =
        ask.count === 1 ? [pool[draws.pop() % 150]] : pool.slice(0, ask.count);
      sendPuzzles(
        response,
        ask,
        ids.map((id) => drill(id)),
      );
    };

    const phone = await start();
    for (let use = 0; use < 180; use++) {
      minute = Math.floor(use / 3);
      await phone.run(openPuzzle, null);
      phone.advanceClock(20_000);
    }
    expect(phone.results()).toHaveLength(180);
    expect(phone.get(cachedCountAtom)).toBe(10);
    expect(credits).toBeGreaterThanOrEqual(0);
  },
);
