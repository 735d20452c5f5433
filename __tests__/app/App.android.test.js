/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "../../src/app/App";
import { recordFrame } from "../../src/features/board/drawing/frame";
import { BROWSER, repeat, TestPhone } from "../support/testPhone";

const find = (testId) => screen.findByTestId(testId, {}, { timeout: 30_000 });
async function layOut(testId, height) {
  const view = await find(testId);
  const nativeEvent = { layout: { width: 412, height } };
  await act(async () => fireEvent(view, "layout", { nativeEvent }));
}

// The browser tests run react-native-web. This one runs React Native's own components.
test("a screen reader unlocks an app, and every tab renders", async () => {
  const phone = await TestPhone.create();
  phone.sendRequest({ kind: "unlock", packageName: BROWSER.packageName });
  render(
    <App services={{ ...phone.process.services, puzzleSource: repeat() }} />,
  );
  await layOut("puzzle-screen", 860);

  for (const label of [
    /^b1, white knight/,
    /^c3, empty/,
    /^c3, white knight/,
    /^e4, black pawn/,
  ]) {
    fireEvent(
      await screen.findByLabelText(label, {}, { timeout: 30_000 }),
      "click",
      { nativeEvent: {} },
    );
  }
  fireEvent.press(await find("unlock-confirm"));
  await find(`active-unlock-${BROWSER.packageName}`);
  expect([phone.state.front, phone.coveredApp()]).toEqual([
    BROWSER.packageName,
    null,
  ]);

  await act(async () => phone.open("app.rookgate"));
  // Paper's bar takes no touch until it has been laid out.
  await layOut("bottom-navigation-bar", 80);
  const tabs = {
    apps: "app-example.browser",
    stats: "stat-solved",
    settings: "cache-count",
  };
  for (const [tab, content] of Object.entries(tabs)) {
    fireEvent.press(await find(`tab-${tab}`));
    expect(await find(content)).toBeOnTheScreen();
  }
});

// A browser has one thread, so it would not notice a missing "worklet".
test("all that drawing a frame calls can run on the UI thread", () => {
  const reached = (worklet) =>
    Object.entries(worklet.__closure ?? {})
      .filter(([, value]) => typeof value === "function")
      .flatMap((entry) => [entry, ...reached(entry[1])]);
  const functions = reached(recordFrame);
  expect(functions.map(([name]) => name)).toContain("atlasCell");
  expect(functions.filter(([, value]) => !value.__workletHash)).toEqual([]);
});
