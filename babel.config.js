module.exports = {
  presets: ["babel-preset-expo"],
  env: {
    // Leaves the Paper components that are never imported out of the bundle.
    production: { plugins: ["react-native-paper/babel"] },
  },
};
