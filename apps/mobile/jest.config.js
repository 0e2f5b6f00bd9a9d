module.exports = {
    clearMocks: true,
    preset: "jest-expo",
    resolver: "react-native-reanimated/jest/resolver",
    roots: ["<rootDir>/test"],
    setupFiles: ["<rootDir>/test/support/setup.js"],
    testMatch: ["**/*.test.{ts,tsx}"],
    // With a cold cache, the first test to draw the app also compiles it.
    testTimeout: 300_000,
    // Beyond React Native's own packages, these ship only as ES modules.
    transformIgnorePatterns: [
        "/node_modules/(?!\\.pnpm|@?react-native|@?expo|@react-navigation|standard-navigation|@noble|@notifee|@scure|@sentry|@shopify|kysely|make-plural|msgpackr)",
        "/node_modules/@react-native/babel-preset/",
    ],
    // The query cache's last save waits up to a second, on a timer that cannot be cancelled.
    workerGracefulExitTimeout: 10_000,
};
