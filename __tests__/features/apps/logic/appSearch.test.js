import {
  indexApps,
  searchApps,
} from "../../../../src/features/apps/logic/appSearch";

const index = (labels) =>
  indexApps(labels.map((label, at) => ({ label, packageName: `app${at}` })));
const labelsOf = (apps) => apps.map(({ label }) => label);

test.each([
  ["Café", " CAFE "],
  ["Cafe", "cafe\u0301"],
  ["Straße", "strasse"],
  ["İstanbul Kartı", "istanbul karti"],
  ["Łódź Bus", "lodz  bus"],
  ["Today’s\u00a0News", "today's news"],
  ["\u200eTalk\u00adBox", "talkbox"],
  ["Ταξίδι", "ΤΑΞΙΔΙ"],
  ["ＬＩＶＥ", "live"],
  ["a.*b", ".*"],
  ["snake_case", "_"],
])("%s is found by %j", (label, query) => {
  expect(labelsOf(searchApps(index([label, "Other"]), query))).toEqual([label]);
});

test("the order ignores case and accents", () => {
  expect(labelsOf(index(["Zoo", "Éco", "apple", "Feed"]))).toEqual([
    "apple",
    "Éco",
    "Feed",
    "Zoo",
  ]);
});
