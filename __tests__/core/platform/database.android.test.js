import { openPhoneDatabase } from "../../../src/core/platform/android/database";
import { revokeGrant } from "../../../src/core/storage/grants";

const mockExecute = jest.fn(() => ({}));
const mockPrepare = jest.fn(() => ({ executeSync: mockExecute }));
jest.mock("expo-sqlite", () => ({
  openDatabaseSync: () => ({ prepareSync: mockPrepare }),
}));

test("a query is prepared once, and bound anew each time", () => {
  const db = openPhoneDatabase();
  revokeGrant(db, "first.app", 0);
  revokeGrant(db, "second.app", 0);
  expect(mockPrepare).toHaveBeenCalledTimes(1);
  expect(mockExecute.mock.calls.map(([values]) => values[1])).toEqual([
    "first.app",
    "second.app",
  ]);
});
