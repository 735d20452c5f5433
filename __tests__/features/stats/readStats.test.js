import { readStored, writeStored } from "../../../src/atoms/storedAtoms";
import { openAttempt, saveProgress } from "../../../src/core/storage/attempts";
import { readStats } from "../../../src/features/stats/services/readStats";
import { repeat, TestPhone } from "../../support/testPhone";

let store;
let nextId = 0;

beforeEach(async () => {
  ({ store } = (await TestPhone.start({ source: repeat() })).runtime);
});
afterEach(() => global.setTimeZone("Europe/Berlin"));

function record(result, ...times) {
  writeStored(store, (db) => {
    for (const time of times.map(Date.parse)) {
      const id = `p${nextId++}`;
      openAttempt(db, id, null, time - 3_600_000);
      saveProgress(db, id, { result, movesCorrect: 1 }, time);
    }
  });
}

const statsAt = (time) =>
  readStored(store, (db) => readStats(db, Date.parse(time)));
const latestDays = (stats, count) =>
  stats.recentDays.slice(0, count).map((day) => day.solved);

test("the solve rate leaves abandoned attempts out", () => {
  const time = "2027-05-01T10:00";
  record("abandoned", time);
  expect(statsAt(time).solveRate).toBeNull();
  record("solved", time, time);
  record("failed", time);
  expect(statsAt(time)).toMatchObject({
    totals: { solved: 2, failed: 1, abandoned: 1 },
    solveRate: 67,
  });
});

test("a day ends at local midnight, and a solve counts when it ends", () => {
  record("solved", "2027-05-01T23:59:59.999", "2027-05-02T00:00");
  const stats = statsAt("2027-05-02T00:00");
  expect(latestDays(stats, 15)).toEqual([1, 1, ...Array(12).fill(0)]);
  expect(stats.streaks).toEqual({ current: 2, best: 2 });
});

test("a streak lasts through a today with no solve, and a failure does not extend it", () => {
  record("solved", ...[1, 2, 3, 5, 6].map((day) => `2027-05-0${day}T12:00`));
  record("failed", "2027-05-04T12:00", "2027-05-07T12:00");
  expect(statsAt("2027-05-07T23:59").streaks).toEqual({ current: 2, best: 3 });
  expect(statsAt("2027-05-08T00:00").streaks).toEqual({ current: 0, best: 3 });
});

test.each([
  ["23 hours", "Europe/Berlin", ["03-27", "03-28", "03-29"]],
  ["25 hours", "Europe/Berlin", ["10-30", "10-31", "11-01"]],
  ["no midnight", "America/Santiago", ["09-04", "09-05", "09-06"]],
])("a day with %s is one day", (_, zone, dates) => {
  global.setTimeZone(zone);
  record(
    "solved",
    ...dates.flatMap((date) => [`2027-${date}T00:10`, `2027-${date}T23:50`]),
  );
  const stats = statsAt(`2027-${dates[2]}T23:55`);
  expect(latestDays(stats, 4)).toEqual([2, 2, 2, 0]);
  expect(stats.streaks).toEqual({ current: 3, best: 3 });
});

test("after a change of time zone, days are those of the new zone", () => {
  record(
    "solved",
    "2027-05-01T06:00Z",
    "2027-05-01T18:10Z",
    "2027-05-01T18:20Z",
  );
  const seenFrom = (zone) => {
    global.setTimeZone(zone);
    const stats = statsAt("2027-05-01T19:00Z");
    return [latestDays(stats, 2), stats.streaks.current];
  };
  expect(seenFrom("Europe/Berlin")).toEqual([[3, 0], 1]);
  expect(seenFrom("Asia/Kathmandu")).toEqual([[1, 2], 2]);
  expect(seenFrom("America/Los_Angeles")).toEqual([[2, 1], 2]);
});
