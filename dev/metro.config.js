const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const root = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [root];
config.resolver.nodeModulesPaths = [path.join(root, "node_modules")];
config.resolver.assetExts.push("wasm");

module.exports = config;
