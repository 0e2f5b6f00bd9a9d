const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// SQLite is a WebAssembly module on the web.
config.resolver.assetExts.push("wasm");

config.transformerPath = require.resolve("./metro.transformer.js");

// These are written into the code, so what was compiled with other values must not be reused.
const { EXPO_PUBLIC_SENTRY_DSN = "", EXPO_PUBLIC_SERVER_URL = "" } =
    process.env;
config.cacheVersion += EXPO_PUBLIC_SENTRY_DSN + EXPO_PUBLIC_SERVER_URL;

module.exports = config;
