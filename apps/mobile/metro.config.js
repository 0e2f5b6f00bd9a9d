const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// SQLite is a WebAssembly module on the web.
config.resolver.assetExts.push("wasm");

module.exports = config;
