import fc from "fast-check";

import { DRILLS } from "../../dev/fixtures/drills";
import { faultsAtom } from "../../src/atoms/troubleAtoms";
import {
  leavePuzzle,
  openExtraPuzzle,
  openPuzzleAfter,
  playOnAttempt,
} from "../../src/features/puzzle/services/sitting";
import { confirmUnlock } from "../../src/features/unlock/services/confirmUnlock";
import {
  relockApp,
  setAppLocked,
} from "../../src/features/unlock/services/lockChanges";
import { SQUARES } from "../../src/models/Chess";
import { GRANT_KINDS } from "../../src/models/UnlockGrant";
import { oneOf, step } from "../support/steps";
import {
  BROWSER,
  MINUTE,
  repeat,
  TestPhone,
  VIDEO,
} from "../support/testPhone";

const square = oneOf(SQUARES);
const app = oneOf([BROWSER, VIDEO]);
const rightMove = (phone) => (phone.attempt?.line.length ? "b7a6" : "g2h1n");

const anyStep = fc.oneof(
  step(12, "right move", (phone) => phone.move(rightMove(phone))),
  step(1, "wrong move", (phone) => phone.move("e7e6")),
  step(
    2,
    "two taps",
    (phone, from, to) => phone.move(from + to),
    square,
    square,
  ),
  step(1, "pawn to the last rank", (phone) => phone.move("g2h1")),
  step(
    2,
    "promote",
    (phone, promotion) =>
      phone.run(playOnAttempt, { type: "promote", promotion }),
    oneOf("qn"),
  ),
  step(1, "dismiss", (phone) => phone.run(playOnAttempt, { type: "takeBack" })),
  step(
    8,
    "timers",
    (_, ms) => jest.advanceTimersByTimeAsync(ms),
    oneOf([150, 390, 400]),
  ),
  step(
    1,
    "skip time",
    (phone, minutes) => phone.advanceClock(minutes * MINUTE),
    oneOf([2, 20]),
  ),
  step(1, "give up", (phone) => phone.run(leavePuzzle)),
  step(1, "next puzzle", (phone) =>
    phone.run(openPuzzleAfter, phone.attempt ?? null),
  ),
  step(1, "extra puzzle", (phone) => phone.run(openExtraPuzzle)),
  step(4, "request", (phone, which) => phone.ask(which), app),
  step(
    1,
    "re-lock",
    (phone, which) => phone.run(relockApp, which.packageName),
    app,
  ),
  step(1, "kill", (phone) => phone.restart()),
  step(
    5,
    "double-tap confirm",
    (phone, kind, keepSolving) => {
      phone.begin(confirmUnlock, { kind, keepSolving });
      return phone.confirm(kind, keepSolving);
    },
    oneOf(GRANT_KINDS),
    fc.boolean(),
  ),
);

// SQLite itself records each ending and each grant, whatever code caused it.
const WITNESS = `
  create table endings (id text);
  create trigger ending after update on attempts
    when old.result != 'inProgress' or new.result != 'inProgress'
    begin insert into endings values (new.id); end;
  create table unearned (id text);
  create trigger granting before insert on unlockGrants
    when new.puzzleId in (select puzzleId from unlockGrants) or not exists (
      select 1 from attempts where puzzleId = new.puzzleId and result = 'solved'
        and context = 'unlock' and packageName = new.packageName and movesCorrect = 2)
    begin insert into unearned values (new.puzzleId); end;`;

test("each attempt ends exactly once, and no grant exists without its own solve", async () => {
  jest.useFakeTimers();
  const seen = [];

  const property = fc.asyncProperty(
    fc.array(anyStep, { maxLength: 120, size: "max" }),
    async (steps) => {
      const phone = await TestPhone.start({ source: repeat(DRILLS.promotion) });
      phone.sqlite.exec(WITNESS);
      await phone.run(setAppLocked, VIDEO, true);

      for (const { apply } of steps) {
        await apply(phone);
        expect(phone.get(faultsAtom)).toEqual([]);
        const open = phone.column(
          "select puzzleId from attempts where result = 'inProgress'",
        );
        const playing = ["solving", "promoting", "replying"].includes(
          phone.attempt?.phase.name,
        );
        expect(open).toEqual(playing ? [phone.attempt.puzzle.id] : []);
      }

      await phone.restart();
      const ids = (table) =>
        phone.column(`select id from ${table} order by id`);
      expect(ids("endings")).toEqual(ids("attempts"));
      expect(ids("unearned")).toEqual([]);
      phone.expectTalliesToAgree();
      seen.push(
        ...phone.results(),
        ...phone.column("select kind from unlockGrants"),
      );
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 50 });

  expect(new Set(seen)).toEqual(
    new Set(["solved", "failed", "abandoned", ...GRANT_KINDS]),
  );
});
