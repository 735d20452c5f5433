import "@shopify/react-native-skia/jestSetup";
import "react-native-gesture-handler/jestSetup";

// Each library's own mock of its native part.
jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
