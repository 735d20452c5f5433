// A zone with daylight saving, so that no test passes only in UTC.
process.env.TZ = "Europe/Berlin";

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "node",
      roots: ["<rootDir>/__tests__"],
      testMatch: ["**/*.test.js", "!**/*.android.test.js"],
      testEnvironment: "<rootDir>/__tests__/support/environment.js",
    },
    {
      displayName: "android",
      preset: "jest-expo/android",
      roots: ["<rootDir>/__tests__"],
      testMatch: ["**/*.android.test.js"],
      setupFiles: ["<rootDir>/__tests__/support/nativeMocks.js"],
      transformIgnorePatterns: [
        "node_modules/(?!.*(react-native|expo|@react-navigation))",
      ],
    },
  ],
};
