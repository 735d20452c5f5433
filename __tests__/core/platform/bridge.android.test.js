import planFixture from "../../../dev/fixtures/lock-plan-v1.json";
import { createLockService } from "../../../src/core/platform/android/lockService";
import NativeLock from "../../../src/core/platform/native/NativeLock";

jest.mock("../../../src/core/platform/native/NativeLock", () => ({
  publishPlan: jest.fn(),
  takeRequest: jest.fn(),
}));

test("a plan crosses the bridge as the JSON that Kotlin's tests read", async () => {
  await createLockService().publishPlan(planFixture);
  expect(JSON.parse(NativeLock.publishPlan.mock.calls[0][0])).toEqual(
    planFixture,
  );
});

test.each([
  [null, null],
  [{ kind: "permissions", packageName: "" }, { kind: "permissions" }],
  [
    { kind: "unlock", packageName: "a.b" },
    { kind: "unlock", packageName: "a.b" },
  ],
])("the native request %j is read as %j", async (native, request) => {
  NativeLock.takeRequest.mockResolvedValue(native);
  expect(await createLockService().takeRequest()).toEqual(request);
});
